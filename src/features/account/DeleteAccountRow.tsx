import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { showSnackbar } from '@/components/snackbar-store';
import { useServices } from '@/services/services';
import { EraseDialog } from './EraseDialog';
import { useMemberAction } from './useMemberAction';

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation('account');
  const { api, session } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const openDialog = useMemberAction(() => setIsOpen(true), { needsServer: true });

  async function deleteAccount(): Promise<void> {
    await api.account.deleteAccount();
    await session.signOut();
    showSnackbar(t('deletion.done'));
  }

  return (
    <>
      <ListRow
        icon="delete-outline"
        title={t('deletion.action')}
        isDestructive
        onPress={openDialog}
      />
      {isOpen && (
        <EraseDialog
          title={t('deletion.title')}
          message={t('deletion.message')}
          erasedItems={[t('deletion.profile'), t('deletion.setlists'), t('deletion.activity')]}
          footnote={t('deletion.kept')}
          confirmLabel={t('deletion.confirm')}
          onConfirm={deleteAccount}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
