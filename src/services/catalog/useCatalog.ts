import type { FacetListing, Page, SongFilters, SongQuery, SongResult } from '@stuti/types';
import { useMemo } from 'react';
import { useServices } from '../services';

export type CatalogSource = 'server' | 'download' | 'cache';

export interface Catalog {
  listSongs(
    query: SongQuery,
    signal?: AbortSignal,
  ): Promise<Page<SongResult> & { source: CatalogSource }>;
  getFacets(
    filters?: SongFilters,
    signal?: AbortSignal,
  ): Promise<FacetListing & { source: CatalogSource }>;
}

export function useCatalog(): Catalog {
  const { catalog } = useServices().api;
  return useMemo(
    () => ({
      listSongs: async (query, signal) => ({
        ...(await catalog.listSongs(query, signal)),
        source: 'server',
      }),
      getFacets: async (filters, signal) => ({
        ...(await catalog.getFacets(filters, signal)),
        source: 'server',
      }),
    }),
    [catalog],
  );
}
