import { skipToken, useQuery } from '@tanstack/react-query';
import { useSession } from '../session/useSession';
import { useSongCache } from './useSongCache';

const RETRY_INTERVAL_MS = 30_000;

/** Keeps these songs on the device, and retries until all are stored. Pass null while they load. */
export function usePinnedSongs(songIds: string[] | null): void {
  const { accountId } = useSession();
  const { setPinnedSongIds } = useSongCache();
  useQuery({
    queryKey: ['pinned-songs', accountId, songIds],
    queryFn: songIds ? () => setPinnedSongIds(songIds).then(() => songIds.length) : skipToken,
    refetchInterval: (query) => query.state.status === 'error' && RETRY_INTERVAL_MS,
    gcTime: 0,
  });
}
