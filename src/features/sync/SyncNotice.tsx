import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useIsOnline } from '@/services/network/useIsOnline';
import { useSession } from '@/services/session/useSession';
import { useSyncStatus } from '@/services/sync/useSyncStatus';
import { SessionExpiredBanner } from '../account/SessionExpiredBanner';

/** The most serious obstacle to syncing, if there is one. */
export function SyncNotice({
  hasDetailsLink = true,
}: {
  hasDetailsLink?: boolean;
}): ReactElement | null {
  const { t } = useTranslation(['sync', 'common']);
  const { isExpired } = useSession();
  const isOnline = useIsOnline();
  const { pendingEditCount, refusedEditCount, syncError, hasStorageError, syncNow } =
    useSyncStatus();
  const retry = { label: t('common:actions.retry'), onPress: syncNow };
  const viewDetails = { label: t('view'), onPress: () => router.push('/sync') };

  if (hasStorageError) return <Banner tone="error" message={t('status.storage')} action={retry} />;
  if (hasDetailsLink && refusedEditCount > 0) {
    const message = t('status.refused', { count: refusedEditCount });
    return <Banner tone="error" message={message} action={viewDetails} />;
  }
  if (!isOnline && hasDetailsLink && pendingEditCount > 0) {
    const message = t('status.pending', { count: pendingEditCount });
    return <Banner icon="cloud-off" message={message} action={viewDetails} />;
  }
  if (!isOnline) return <Banner icon="cloud-off" message={t('status.offline')} />;
  if (isExpired) return <SessionExpiredBanner />;
  return syncError ? <Banner tone="error" message={t('status.failed')} action={retry} /> : null;
}
