import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { useDownloadManager } from '@/services/downloads/useDownloadManager';
import { DEFAULT_PREFERENCES, updatePreferences } from '@/services/preferences/preferences-store';
import { eraseAccountData } from '@/services/session/account-cleanup';
import { clearDeviceStorage, GUEST_ACCOUNT_ID } from '@/services/storage/account-storage';
import { EraseDialog } from './EraseDialog';

export function EraseDeviceRow(): ReactElement {
  const { t } = useTranslation('account');
  const router = useRouter();
  const downloadManager = useDownloadManager();
  const [isOpen, setIsOpen] = useState(false);

  async function eraseDevice(): Promise<void> {
    await eraseAccountData(GUEST_ACCOUNT_ID);
    await downloadManager.removeAllLanguages();
    await clearDeviceStorage();
    updatePreferences(DEFAULT_PREFERENCES);
    // Home opens the welcome screen, as on the first run.
    router.dismissTo('/');
  }

  return (
    <>
      <ListRow
        icon="delete-outline"
        title={t('erase.action')}
        isDestructive
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <EraseDialog
          title={t('erase.title')}
          message={t('erase.message')}
          erasedItems={[t('erase.activity'), t('erase.songs'), t('erase.settings')]}
          confirmLabel={t('erase.confirm')}
          onConfirm={eraseDevice}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
