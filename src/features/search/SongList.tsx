import type { SongResult } from '@stuti/types';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { ROW_GAP } from '@/components/list-layout';
import { PagedList } from '@/components/PagedList';
import { Text } from '@/components/Text';
import { useTheme } from '@/theme/theme-context';
import { CatalogSourceNotice } from './CatalogSourceNotice';
import type { SongPagesQuery } from './useCatalogQueries';

interface SongListProps {
  query: SongPagesQuery;
  renderSong: (song: SongResult) => ReactNode;
  /** Rendered beside the number of songs. */
  headerAction?: ReactNode;
  empty: ReactNode;
}

function getSongId(song: SongResult): string {
  return song.id;
}

export function SongList({ query, renderSong, headerAction, empty }: SongListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const firstPage = query.data?.pages[0];

  const header = firstPage && (
    <View className="pt-1">
      <CatalogSourceNotice source={firstPage.source} onRetry={query.refetch} />
      <View className="min-h-9 flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="flex-row items-center gap-2">
          <Text role="status" variant="small" color="muted">
            {firstPage.total > 0 && t('songCount', { count: firstPage.total })}
          </Text>
          {query.isPlaceholderData && <ActivityIndicator aria-hidden color={colors.primary} />}
        </View>
        {headerAction}
      </View>
    </View>
  );

  return (
    <PagedList
      // Different results start at the top, instead of at the last list's scroll offset.
      key={`${firstPage?.total}:${firstPage?.items[0]?.id}`}
      query={query}
      keyExtractor={getSongId}
      gap={ROW_GAP}
      header={header}
      empty={empty}
      renderItem={({ item }) => (
        <View className="grow rounded-card bg-card">{renderSong(item)}</View>
      )}
    />
  );
}
