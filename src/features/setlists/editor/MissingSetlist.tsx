import { useQuery } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { RetryBanner } from '@/components/RetryBanner';
import { Skeleton } from '@/components/Skeleton';
import { useIsUserDataLoaded, useSyncState } from '@/services/sync/useSyncEngine';
import { useSyncStatus } from '@/services/sync/useSyncStatus';

/** A setlist that the device lacks is deleted, not downloaded yet, or someone else's. */
export function MissingSetlist({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('setlists');
  const { syncNow, syncError } = useSyncStatus();
  const isLoaded = useIsUserDataLoaded();
  const isDeleted = useSyncState(({ data }) => data.deletedSetlistIds.has(id));
  const { data: isSynced, refetch } = useQuery({
    queryKey: ['missing-setlist', id],
    queryFn: syncNow,
    enabled: isLoaded && !isDeleted,
    gcTime: 0,
  });

  if (isDeleted) {
    const action = { label: t('title'), onPress: () => router.dismissTo('/setlists') };
    return <EmptyState icon="delete-outline" title={t('editor.deleted')} action={action} />;
  }
  if (isSynced) return <Redirect href={`/community/${id}`} />;
  return isSynced === false ? <RetryBanner error={syncError} onRetry={refetch} /> : <Skeleton />;
}
