import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SongList } from '@/features/search/SongList';
import { SongRow } from '@/features/search/SongRow';
import { useSongPages } from '@/features/search/useCatalogQueries';
import { FilterBar } from './FilterBar';
import {
  createSongQuery,
  formatFilterParams,
  getAvailableSorts,
  parseFilters,
  toggleFilter,
  type SongFilter,
} from './song-filters';
import { SortButton } from './SortButton';
import { useFilterLabel } from './useFilterLabel';

function setFilters(filters: SongFilter[]): void {
  router.setParams(formatFilterParams(filters));
}

/** The URL holds the filters and the sort, so a list can be reloaded or shared. */
export function CategorySongsScreen(): ReactElement {
  const { t } = useTranslation(['browse', 'search']);
  const { getFullLabel } = useFilterLabel();
  const params = useLocalSearchParams();
  const filters = parseFilters(params);
  const hasFilters = filters.length > 0;
  const songQuery = createSongQuery(filters);
  const sorts = getAvailableSorts(songQuery);
  const sort = sorts.find((candidate) => candidate === params.sort) ?? sorts[0];
  const songPages = useSongPages({ ...songQuery, sort });

  return (
    <Screen
      title={hasFilters ? getFullLabel(filters[0]) : t('allSongs')}
      backHref="/browse"
      isScrollable={false}
      width="columns"
    >
      <FilterBar
        filters={filters}
        onToggle={(filter) => setFilters(toggleFilter(filters, filter))}
      />
      <SongList
        query={songPages}
        headerAction={
          <SortButton
            sorts={sorts}
            value={sort}
            onChange={(value) => router.setParams({ sort: value })}
          />
        }
        renderSong={(song) => (
          <SongRow
            song={song}
            bookName={songQuery.book}
            onPress={() => router.push(`/song/${song.id}`)}
          />
        )}
        empty={
          <EmptyState
            icon="filter-alt-off"
            title={t('search:empty.title')}
            message={hasFilters ? t('noMatches') : undefined}
            action={
              hasFilters ? { label: t('clearFilters'), onPress: () => setFilters([]) } : undefined
            }
          />
        }
      />
    </Screen>
  );
}
