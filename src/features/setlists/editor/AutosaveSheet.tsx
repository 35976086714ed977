import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Sheet } from '@/components/Sheet';
import type { AutosavedText } from './useAutosavedText';

interface AutosaveSheetProps {
  title: string;
  fields: AutosavedText[];
  onClose: () => void;
  children: ReactNode;
}

/** A sheet whose fields save themselves. It asks before closing on text that could not be saved. */
export function AutosaveSheet({
  title,
  fields,
  onClose,
  children,
}: AutosaveSheetProps): ReactElement {
  const { t } = useTranslation(['setlists', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  const requestClose = fields.some(({ error }) => error) ? () => setIsConfirming(true) : onClose;

  return (
    <>
      <Sheet
        title={title}
        isOpen
        onClose={requestClose}
        footer={<Button label={t('common:actions.done')} onPress={requestClose} />}
      >
        {children}
      </Sheet>
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={onClose}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
