import { normalizeKey } from '@stuti/core/music/key';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useScreenAwake } from '@/services/device/useScreenAwake';
import { useSong } from '@/services/songs/useSong';
import { useSongCache } from '@/services/songs/useSongCache';
import { useHistoryActions } from '@/services/sync/useHistory';
import { SetlistSwipe } from './reader/SetlistSwipe';
import { SongFallback } from './reader/SongFallback';
import { SongReader } from './reader/SongReader';
import { useSetlistPosition } from './reader/useSetlistPosition';

type SongParams = { id: string; key?: string; setlist?: string; item?: string };

/** Logs a loaded song to history and keeps it on the device. */
function useRecordOpening(requestedId: string, songId: string | undefined): void {
  const { recordSong } = useHistoryActions();
  const { markOpened } = useSongCache();
  // A song that stays mounted behind other screens must not be logged again for the next account.
  const recordOpening = useEffectEvent((loadedId: string) => {
    recordSong(loadedId);
    void markOpened(requestedId);
  });
  useEffect(() => {
    if (songId) recordOpening(songId);
  }, [songId]);
}

export function SongScreen(): ReactElement {
  const params = useLocalSearchParams<SongParams>();
  const query = useSong(params.id);
  const { position, isLoading } = useSetlistPosition(params.setlist, params.item);
  useRecordOpening(params.id, query.data?.id);
  useScreenAwake();

  const content =
    query.data && !isLoading ? (
      <SongReader
        key={position?.item.id ?? params.id}
        song={query.data}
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
