import type { SongsById } from '@stuti/core/projector/running-order';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useSongs } from '@/services/songs/useSong';
import { useSongCache } from '@/services/songs/useSongCache';

const RETRY_INTERVAL_MS = 2000;

/** Like `useSongs`, but retries failed loads by itself, because a display is unattended. */
export function useSongsWithRetry(ids: string[]): SongsById {
  const songs = useSongs(ids);
  const queryClient = useQueryClient();
  const { getQueryOptions } = useSongCache();

  const retryFailedSongs = useEffectEvent(() => {
    for (const id of ids) if (!songs.has(id)) void queryClient.prefetchQuery(getQueryOptions(id));
  });

  useEffect(() => {
    const timer = setInterval(() => retryFailedSongs(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return songs;
}
