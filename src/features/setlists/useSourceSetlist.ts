import type { Setlist, SetlistSource } from '@stuti/types';
import { useMemo } from 'react';
import { useSharedSetlist, type SharedSetlistQuery } from '@/features/community/useSharedSetlist';
import { useSetlist } from '@/services/sync/useSetlists';

interface SourceSetlist {
  /** The one route parameter that names the setlist. */
  source: SetlistSource;
  setlist: Pick<Setlist, 'id' | 'name' | 'items'> | undefined;
  isLoading: boolean;
  /** Null for one of the user's own setlists, which is read from the device. */
  sharedQuery: SharedSetlistQuery | null;
}

/** Loads the setlist that a route names: the user's own, a public one or a private link's. */
export function useSourceSetlist({ setlist: id, community, link }: SetlistSource): SourceSetlist {
  const { setlist, isLoaded } = useSetlist(id);
  const sharedQuery = useSharedSetlist({ community, link });
  const source = useMemo(() => {
    if (link) return { link };
    return community ? { community } : { setlist: id };
  }, [id, community, link]);

  if (!link && !community) return { source, setlist, isLoading: !isLoaded, sharedQuery: null };
  const { data, error } = sharedQuery;
  return {
    source,
    setlist: data ?? undefined,
    isLoading: data === undefined && !error,
    sharedQuery,
  };
}
