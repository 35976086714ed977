import { normalizeKey } from '@stuti/core/music/key';
import { createSetlistPlan, createSongPlan } from '@stuti/core/projector/presentation';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useSetlist } from '@/services/sync/useSetlists';
import { Presenter } from './Presenter';
import { usePresenterRecord } from './usePresenterRecord';

export function PresenterScreen(): ReactElement {
  const { t } = useTranslation('projector');
  const router = useRouter();
  const {
    song: songId,
    key = '',
    setlist: setlistId,
    item: startItemId,
  } = useLocalSearchParams<{ song?: string; key?: string; setlist?: string; item?: string }>();
  const { setlist, isLoaded } = useSetlist(setlistId);
  const record = usePresenterRecord();
  const plan = useMemo(
    () =>
      songId ? createSongPlan(songId, normalizeKey(key)) : setlist && createSetlistPlan(setlist),
    [songId, key, setlist],
  );

  if (record !== undefined && plan && plan.entries.length > 0) {
    return <Presenter key={plan.id} plan={plan} record={record} startItemId={startItemId} />;
  }
  return (
    <Screen title={t('presenter.title')}>
      {record === undefined || !isLoaded ? (
        <Skeleton />
      ) : (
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
      )}
    </Screen>
  );
}
