import { useState, useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';

export function EndPresentationButton({ onEnd }: { onEnd: () => Promise<void> }): ReactElement {
  const { t } = useTranslation('projector');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [isEnding, startEnding] = useTransition();
  return (
    <>
      <Button
        variant="text"
        isDestructive
        icon="cancel-presentation"
        label={t('ending.action')}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        icon="cancel-presentation"
        title={t('ending.title')}
        message={t('ending.message')}
        confirmLabel={t('ending.confirm')}
        isDestructive
        isOpen={isDialogOpen}
        isLoading={isEnding}
        onConfirm={() => startEnding(onEnd)}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
