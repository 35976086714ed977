import type { SongFilters, SongQuery } from '@stuti/types';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getNextPageNumber } from '@/components/paging';
import type { Catalog } from '@/services/catalog/catalog';
import { useCatalog } from '@/services/catalog/useCatalog';
import { useIsOnline } from '@/services/network/useIsOnline';
import { QUERY_KEYS } from '@/services/query-keys';
import { useSession } from '@/services/session/useSession';

type SongPage = Awaited<ReturnType<Catalog['listSongs']>>;
type SourcedFacets = Awaited<ReturnType<Catalog['getFacets']>>;

export type SongPages = InfiniteData<SongPage>;
export type SongPagesQuery = UseInfiniteQueryResult<SongPages>;

/** An offline result is partial and comes from one account's cache, so both are in the query key. */
function useCatalogKey(): unknown[] {
  return [QUERY_KEYS.catalog, useSession().accountId, useIsOnline()];
}

/** A change of `query` aborts the request in flight, and keeps the last results until new ones load. */
export function useSongPages(
  query: SongQuery,
  select?: (data: SongPages) => SongPages,
): SongPagesQuery {
  const catalog = useCatalog();
  return useInfiniteQuery({
    queryKey: [...useCatalogKey(), 'songs', query],
    queryFn: ({ pageParam, signal }) => catalog.listSongs({ ...query, page: pageParam }, signal),
    initialPageParam: query.page ?? 1,
    getNextPageParam: getNextPageNumber,
    select,
    placeholderData: keepPreviousData,
  });
}

export function useFacetListing(filters: SongFilters = {}): UseQueryResult<SourcedFacets> {
  const catalog = useCatalog();
  return useQuery({
    queryKey: [...useCatalogKey(), 'facets', filters],
    queryFn: ({ signal }) => catalog.getFacets(filters, signal),
    placeholderData: keepPreviousData,
  });
}
