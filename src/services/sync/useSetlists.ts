import type { SyncedSetlist } from '@stuti/types';
import { useIsUserDataLoaded, useSyncState } from './useSyncEngine';

/** The user's own setlists, in no particular order. */
export function useSetlists(): { setlists: SyncedSetlist[]; isLoaded: boolean } {
  const setlists = useSyncState(({ data }) => [...data.setlists.values()]);
  return { setlists, isLoaded: useIsUserDataLoaded() };
}

export function useSetlist(id: string | undefined): {
  setlist: SyncedSetlist | undefined;
  isLoaded: boolean;
} {
  const setlist = useSyncState(({ data }) => data.setlists.get(id ?? ''));
  return { setlist, isLoaded: useIsUserDataLoaded() };
}
