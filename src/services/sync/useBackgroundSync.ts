import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useSavedLinks } from '../links/useSavedLinks';
import { useSession } from '../session/useSession';
import { usePinnedSongs } from '../songs/usePinnedSongs';
import { useFavorites } from './useFavorites';
import { useSetlists } from './useSetlists';
import { useSyncEngine, useSyncState } from './useSyncEngine';

const POLL_INTERVAL_MS = 60_000;
const RETRY_INTERVAL_MS = 15_000;
const EDIT_DEBOUNCE_MS = 500;

/** Syncs on start, sign-in, foreground and reconnect, and at intervals while the app is open. */
function useScheduledSync(): void {
  const { accountId, isRestored, isExpired } = useSession();
  const { syncNow } = useSyncEngine();
  const hasFailed = useSyncState(({ syncError }) => syncError !== null);
  useQuery({
    queryKey: ['sync', accountId, isExpired],
    queryFn: syncNow,
    enabled: isRestored,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    refetchInterval: hasFailed && !isExpired ? RETRY_INTERVAL_MS : POLL_INTERVAL_MS,
    gcTime: 0,
  });
}

function useSyncAfterEdits(): void {
  const { user } = useSession();
  const { syncNow } = useSyncEngine();
  const lastEditId = useSyncState(({ pendingEdits }) => user && pendingEdits.at(-1)?.id);
  useEffect(() => {
    if (!lastEditId) return;
    const timer = setTimeout(syncNow, EDIT_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [lastEditId, syncNow]);
}

function usePinnedUserSongs(): void {
  const { songIds: favoriteSongIds } = useFavorites();
  const { setlists, isLoaded } = useSetlists();
  const { links } = useSavedLinks();
  const songIds = useMemo(() => {
    const allSetlists = [...setlists, ...links.map(({ setlist }) => setlist)];
    const setlistSongIds = allSetlists.flatMap(({ items }) => items.map(({ songId }) => songId));
    return [...new Set([...favoriteSongIds, ...setlistSongIds])].sort();
  }, [favoriteSongIds, setlists, links]);
  usePinnedSongs(isLoaded ? songIds : null);
}

/** Keeps the user's data, and the songs that it refers to, current on the device. Call it once. */
export function useBackgroundSync(): void {
  useScheduledSync();
  useSyncAfterEdits();
  usePinnedUserSongs();
}
