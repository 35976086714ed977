import type { Song, SongAlias } from '@stuti/types';
import { convertToMode } from '../curation/adjust-setlist-item';
import { getSemitoneOffset } from '../music/transpose';

export type KeyedSong = Pick<Song, 'id' | 'originalKey'>;

export function createSongAlias({ id, originalKey }: KeyedSong, keptSong: KeyedSong): SongAlias {
  const keptKey = keptSong.originalKey;
  if (!originalKey || !keptKey) return { id, keyOffset: 0 };
  return { id, keyOffset: getSemitoneOffset(keptKey, convertToMode(originalKey, keptKey)) };
}
