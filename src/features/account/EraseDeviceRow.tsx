import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_PREFERENCES, updatePreferences } from '@/services/preferences/preferences-store';
import { eraseAccountData } from '@/services/session/account-cleanup';
import { clearDeviceStorage, GUEST_ACCOUNT_ID } from '@/services/storage/account-storage';
import { DestructiveActionRow } from './DestructiveActionRow';

export function EraseDeviceRow(): ReactElement {
  const { t } = useTranslation('account');
  const router = useRouter();

  async function eraseDevice(): Promise<void> {
    await eraseAccountData(GUEST_ACCOUNT_ID);
    await clearDeviceStorage();
    updatePreferences(DEFAULT_PREFERENCES);
    // Home opens the welcome screen, as on the first run.
    router.dismissTo('/');
  }

  return (
    <DestructiveActionRow
      label={t('erase.action')}
      title={t('erase.title')}
      message={t('erase.message')}
      erasedItems={[t('erase.activity'), t('erase.songs'), t('erase.settings')]}
      confirmLabel={t('erase.confirm')}
      onConfirm={eraseDevice}
    />
  );
}
