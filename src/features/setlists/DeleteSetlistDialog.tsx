import type { Setlist } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { showSnackbar } from '@/components/snackbar-store';
import { useSetlistActions } from '@/services/sync/useSetlistActions';

interface DeleteSetlistDialogProps {
  setlist: Setlist;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteSetlistDialog({
  setlist,
  onClose,
  onDeleted,
}: DeleteSetlistDialogProps): ReactElement {
  const { t } = useTranslation(['setlists', 'common']);
  const { createSetlist, deleteSetlist } = useSetlistActions();

  function confirmDeletion(): void {
    onClose();
    onDeleted?.();
    deleteSetlist(setlist.id);
    // A deleted id never returns, so undo restores the content as a new private setlist.
    const restoreSetlist = (): void => void createSetlist({ ...setlist, visibility: 'private' });
    showSnackbar(t('delete.done'), { label: t('common:actions.undo'), onPress: restoreSetlist });
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      icon="delete-outline"
      title={t('delete.title', { name: setlist.name })}
      message={t('delete.message')}
      confirmLabel={t('common:actions.delete')}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
