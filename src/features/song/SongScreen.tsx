import { normalizeKey } from '@stuti/core/music/key';
import type { Song } from '@stuti/types';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useScreenAwake } from '@/services/device/useScreenAwake';
import { useSong } from '@/services/songs/useSong';
import { useSongCache } from '@/services/songs/useSongCache';
import { useHistoryActions } from '@/services/sync/useHistory';
import { SetlistSwipe } from './reader/SetlistSwipe';
import { SongFallback } from './reader/SongFallback';
import { SongReader } from './reader/SongReader';
import { useSetlistPosition, type SetlistParams } from './reader/useSetlistPosition';

type SongParams = SetlistParams & { id: string; key?: string };

/** Logs a loaded song to history and keeps it on the device. */
function useRecordOpening(requestedId: string, songId: string | undefined): void {
  const { recordSong } = useHistoryActions();
  const { markOpened } = useSongCache();
  // A song that stays mounted behind other screens must not be logged again for the next account.
  const recordOpening = useEffectEvent((loadedId: string) => {
    recordSong(loadedId);
    void markOpened(requestedId);
  });
  // Deferred, so that the lists behind this screen update after the song has been painted.
  const paintedSongId = useDeferredValue(songId, '');
  useEffect(() => {
    if (paintedSongId) recordOpening(paintedSongId);
  }, [paintedSongId]);
}

/** Signing in reloads the song. Keeping it meanwhile lets the action that asked for sign-in finish. */
function useRetainedSong(id: string, { data, isPending }: UseQueryResult<Song>): Song | undefined {
  const [retained, setRetained] = useState({ id, song: data });
  if (data && data !== retained.song) setRetained({ id, song: data });
  return isPending && retained.id === id ? retained.song : data;
}

export function SongScreen(): ReactElement {
  const params = useLocalSearchParams<SongParams>();
  const query = useSong(params.id);
  const song = useRetainedSong(params.id, query);
  const { position, isLoading } = useSetlistPosition(params);
  useRecordOpening(params.id, song?.id);
  useScreenAwake();

  const content =
    song && !isLoading ? (
      <SongReader
        key={position?.item.id ?? params.id}
        song={song}
        requestedId={params.id}
        linkKey={normalizeKey(String(params.key ?? '')) ?? undefined}
        position={position}
      />
    ) : (
      <SongFallback query={query} position={position} />
    );
  return position ? (
    <SetlistSwipe onSwipe={position.openAdjacentSong}>{content}</SetlistSwipe>
  ) : (
    content
  );
}
