import { normalizeKey } from '@stuti/core/music/key';
import { createSetlistPlan, createSongPlan } from '@stuti/core/projector/presentation';
import type { SetlistSource } from '@stuti/types';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useSourceSetlist } from '@/features/setlists/useSourceSetlist';
import { Presenter } from './Presenter';
import { usePresenterRecord } from './usePresenterRecord';

type PresenterParams = SetlistSource & { item?: string; song?: string; key?: string };

export function PresenterScreen(): ReactElement {
  const { t } = useTranslation('projector');
  const router = useRouter();
  const params = useLocalSearchParams<PresenterParams>();
  const { song: songId, key = '' } = params;
  const { setlist: currentSetlist, source, isLoading, sharedQuery } = useSourceSetlist(params);
  // A service goes on when the owner stops sharing its setlist.
  const [lastSharedSetlist, setLastSharedSetlist] = useState(sharedQuery?.data);
  if (sharedQuery?.data && sharedQuery.data !== lastSharedSetlist)
    setLastSharedSetlist(sharedQuery.data);
  const setlist = currentSetlist ?? lastSharedSetlist;
  const record = usePresenterRecord();
  const plan = useMemo(() => {
    if (songId) return createSongPlan(songId, normalizeKey(key));
    return setlist && createSetlistPlan(setlist, source);
  }, [songId, key, setlist, source]);

  function renderFallback(): ReactElement {
    if (record === undefined || isLoading) return <Skeleton />;
    if (sharedQuery?.error) return <QueryFallback query={sharedQuery} />;
    return (
      <EmptyState
        icon="present-to-all"
        title={t('presenter.emptyTitle')}
        message={t('presenter.emptyMessage')}
        action={{
          label: t('presenter.findSong'),
          icon: 'search',
          onPress: () => router.replace('/search'),
        }}
      />
    );
  }

  if (record !== undefined && plan && plan.entries.length > 0) {
    return <Presenter key={plan.id} plan={plan} record={record} startItemId={params.item} />;
  }
  return <Screen title={t('presenter.title')}>{renderFallback()}</Screen>;
}
