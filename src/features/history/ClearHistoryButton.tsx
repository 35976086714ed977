import type { HistoryKind } from '@stuti/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useHistoryActions } from '@/services/sync/useHistory';

export function ClearHistoryButton({ kind }: { kind: HistoryKind }): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { clearHistory } = useHistoryActions();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmClearing(): void {
    setIsConfirming(false);
    clearHistory(kind);
  }

  return (
    <>
      <Button
        variant="text"
        label={t('history.clear')}
        onPress={() => setIsConfirming(true)}
        className="shrink"
      />
      <ConfirmDialog
        isOpen={isConfirming}
        icon="delete-sweep"
        title={t(`history.clearTitle.${kind}`)}
        message={t('history.clearDetail')}
        confirmLabel={t('common:actions.clear')}
        isDestructive
        onConfirm={confirmClearing}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
