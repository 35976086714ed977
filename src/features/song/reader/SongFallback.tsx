import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback, type QueryStatus } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { isNotFoundError } from '@/services/api/api-error';
import { usePedalKeys } from '../stand/usePedalKeys';
import { SetlistBar } from './SetlistBar';
import type { SetlistPosition } from './useSetlistPosition';

interface SongFallbackProps {
  query: QueryStatus;
  position: SetlistPosition | null;
}

/** A song that is loading, unreachable, hidden or gone. A setlist can still move past it. */
export function SongFallback({ query, position }: SongFallbackProps): ReactElement {
  const { t } = useTranslation('song');
  usePedalKeys((direction) => position?.openAdjacentSong(direction));
  return (
    <Screen title={query.error ? t('title') : ''} footer={position && <SetlistBar {...position} />}>
      {isNotFoundError(query.error) ? (
        <EmptyState
          icon="music-off"
          title={t('missing.title')}
          message={t('missing.message')}
          action={{
            icon: 'search',
            label: t('missing.search'),
            onPress: () => router.navigate('/search'),
          }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
