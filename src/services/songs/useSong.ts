import type { Song } from '@stuti/types';
import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { isNotFoundError } from '../api/api-error';
import { useSongCache } from './useSongCache';

export function useSong(id: string): UseQueryResult<Song> {
  return useQuery(useSongCache().getQueryOptions(id));
}

/** A hidden or deleted song maps to null. A song that has not loaded has no entry. */
export function useSongs(ids: string[]): Map<string, Song | null> {
  const { getQueryOptions } = useSongCache();
  // Callers pass a new array on every render, so the ids are compared by value.
  const serializedIds = JSON.stringify([...new Set(ids)]);
  const uniqueIds = useMemo<string[]>(() => JSON.parse(serializedIds), [serializedIds]);
  const combineResults = useCallback(
    (results: UseQueryResult<Song>[]) => {
      const songs = new Map<string, Song | null>();
      results.forEach(({ data, error }, index) => {
        if (data) songs.set(uniqueIds[index], data);
        else if (isNotFoundError(error)) songs.set(uniqueIds[index], null);
      });
      return songs;
    },
    [uniqueIds],
  );
  return useQueries({ queries: uniqueIds.map(getQueryOptions), combine: combineResults });
}
