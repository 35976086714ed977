import type { SlideState } from '@stuti/core/projector/projector-state';
import type { SongsById } from '@stuti/core/projector/running-order';
import type { Song } from '@stuti/types';

/** A state together with the songs that are needed to render it. */
export interface DisplayFrame {
  state: SlideState;
  song: Song;
  nextSong: Song | null;
}

/** Returns null until the state's song has loaded. */
export function createDisplayFrame(
  state: SlideState | null,
  songs: SongsById,
): DisplayFrame | null {
  const song = state && songs.get(state.songId);
  return song ? { state, song, nextSong: songs.get(state.nextSongId ?? '') ?? null } : null;
}
