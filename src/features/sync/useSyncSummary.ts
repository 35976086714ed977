import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/Icon';
import { useIsOnline } from '@/services/network/useIsOnline';
import { useSyncStatus } from '@/services/sync/useSyncStatus';

export function useSyncSummary(): { icon: IconName; label: string } {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const { pendingEditCount, refusedEditCount, syncError, hasSynced } = useSyncStatus();
  if (refusedEditCount > 0)
    return { icon: 'sync-problem', label: t('status.refused', { count: refusedEditCount }) };
  if (pendingEditCount > 0)
    return { icon: 'cloud-upload', label: t('status.pending', { count: pendingEditCount }) };
  if (syncError || !isOnline) return { icon: 'cloud-off', label: t('status.nothingPending') };
  return hasSynced
    ? { icon: 'cloud-done', label: t('status.synced') }
    : { icon: 'cloud-sync', label: t('status.syncing') };
}
