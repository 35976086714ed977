import type { SetlistSource, SharedSetlist } from '@stuti/types';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { QueryStatus } from '@/components/QueryFallback';
import { isNotFoundError } from '@/services/api/api-error';
import type { CommunityApi } from '@/services/api/community-api';
import { useSavedLinks } from '@/services/links/useSavedLinks';
import { QUERY_KEYS } from '@/services/query-keys';
import { useServices } from '@/services/services';

/** A band keeps the page open at rehearsal, while the leader changes keys. */
const REFRESH_INTERVAL_MS = 20_000;

export type SharedSetlistParams = Pick<SetlistSource, 'community' | 'link'>;

export interface SharedSetlistQuery extends QueryStatus {
  /** Null when the setlist is gone or no longer shared. */
  data: SharedSetlist | null | undefined;
}

async function fetchSetlist(
  api: CommunityApi,
  { community = '', link }: SharedSetlistParams,
): Promise<SharedSetlist | null> {
  try {
    return await (link ? api.getLinkedSetlist(link) : api.getSetlist(community));
  } catch (error) {
    if (isNotFoundError(error)) return null;
    throw error;
  }
}

/** A private link is rendered from the device's copy until the server responds. */
export function useSharedSetlist({ community, link }: SharedSetlistParams): SharedSetlistQuery {
  const { api } = useServices();
  const { links, saveLink, removeLink } = useSavedLinks();
  const { data, error, refetch } = useQuery({
    queryKey: [QUERY_KEYS.community, 'setlist', { community, link }],
    queryFn: community || link ? () => fetchSetlist(api.community, { community, link }) : skipToken,
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  const updateSavedLink = useEffectEvent((token: string, setlist: SharedSetlist | null) =>
    setlist ? saveLink(token, setlist) : removeLink(token),
  );
  useEffect(() => {
    if (link && data !== undefined) updateSavedLink(link, data);
  }, [link, data]);

  const savedSetlist = links.find(({ token }) => token === link)?.setlist;
  return { data: data === undefined ? savedSetlist : data, error, refetch };
}
