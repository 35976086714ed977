import { MAX_QUERY_LENGTH } from '@stuti/core/catalog/song-query-schema';
import type { LookupResult } from '@stuti/types';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDebouncedValue } from '@/components/useDebouncedValue';
import { QUERY_KEYS } from '@/services/query-keys';
import { useServices } from '@/services/services';

const MIN_TITLE_LENGTH = 2;
const EMPTY_RESULT: LookupResult = { artist: null, year: null, matches: [] };

interface SongLookup {
  result: LookupResult;
  /** Looks the current text up at once. A failed lookup finds nothing. */
  fetchResult(): Promise<LookupResult>;
}

/** Looks a song up in the catalog after each pause in typing. */
export function useSongLookup(title: string, artist: string): SongLookup {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const typedInput = useMemo(() => ({ title, artist }), [title, artist]);
  const [debouncedInput, flushInput] = useDebouncedValue(typedInput);

  function getQueryOptions(input: typeof typedInput): {
    queryKey: unknown[];
    queryFn: () => Promise<LookupResult>;
  } {
    const { length } = input.title.trim();
    const isSearchable = length >= MIN_TITLE_LENGTH && length <= MAX_QUERY_LENGTH;
    return {
      queryKey: [QUERY_KEYS.catalog, 'lookup', input],
      queryFn: async () => (isSearchable ? api.submissions.lookUpSong(input) : EMPTY_RESULT),
    };
  }

  const { data } = useQuery({
    ...getQueryOptions(debouncedInput),
    placeholderData: keepPreviousData,
  });
  return {
    result: data ?? EMPTY_RESULT,
    fetchResult() {
      flushInput();
      return queryClient.fetchQuery(getQueryOptions(typedInput)).catch(() => EMPTY_RESULT);
    },
  };
}
