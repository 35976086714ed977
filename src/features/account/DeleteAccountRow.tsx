import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showSnackbar } from '@/components/snackbar-store';
import { useServices } from '@/services/services';
import { DestructiveActionRow } from './DestructiveActionRow';

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation('account');
  const { api, session } = useServices();

  async function deleteAccount(): Promise<void> {
    await api.account.deleteAccount();
    await session.signOut();
    showSnackbar(t('deletion.done'));
  }

  return (
    <DestructiveActionRow
      label={t('deletion.action')}
      title={t('deletion.title')}
      message={t('deletion.message')}
      erasedItems={[t('deletion.profile'), t('deletion.setlists'), t('deletion.activity')]}
      footnote={t('deletion.kept')}
      confirmLabel={t('deletion.confirm')}
      onConfirm={deleteAccount}
    />
  );
}
