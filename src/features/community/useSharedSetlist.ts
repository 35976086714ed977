import type { SharedSetlist } from '@stuti/types';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { hasErrorStatus } from '@/services/api/api-error';
import { useServices } from '@/services/services';
import { COMMUNITY_QUERY_KEY } from './community-query-keys';

/** A band keeps the page open at rehearsal, while the leader changes keys. */
const REFRESH_INTERVAL_MS = 20_000;

type SetlistAddress = { id: string } | { token: string };

/** The data is null when the setlist is gone or no longer shared, which replaces a cached copy. */
export function useSharedSetlist(address: SetlistAddress): UseQueryResult<SharedSetlist | null> {
  const { community } = useServices().api;

  async function fetchSetlist(): Promise<SharedSetlist | null> {
    try {
      return await ('id' in address
        ? community.getSetlist(address.id)
        : community.getLinkedSetlist(address.token));
    } catch (error) {
      if (hasErrorStatus(error, 404)) return null;
      throw error;
    }
  }

  return useQuery({
    queryKey: [COMMUNITY_QUERY_KEY, 'setlist', address],
    queryFn: fetchSetlist,
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
