import type { SetlistItem, Song } from '@stuti/types';
import { isMinorKey } from '../music/key';
import { transposeKey } from '../music/transpose';
import type { SongMerge } from './plan-merges';
import { mapSectionOrder } from './section-matching';

const RELATIVE_MAJOR_SEMITONES = 3;

export type Arrangement = Pick<SetlistItem, 'keyOverride' | 'order'>;

/** Setlist items of `songId`, or of its merged duplicates, opened `before`, and now open `after`. */
export interface SongReplacement {
  songId: string;
  before: Song;
  after: Song;
}

/** @example convertToMode('Em', 'C') // 'G', the major key with the same chords */
export function convertToMode(key: string, modeKey: string): string {
  if (isMinorKey(key) === isMinorKey(modeKey)) return key;
  return isMinorKey(key)
    ? transposeKey(key.slice(0, -1), RELATIVE_MAJOR_SEMITONES)
    : transposeKey(`${key}m`, -RELATIVE_MAJOR_SEMITONES);
}

/** Keeps an item in the key, and on the stanzas, that its owner planned. */
export function adjustArrangement(
  item: Arrangement,
  { before, after }: SongReplacement,
): Arrangement {
  const order = mapSectionOrder(item.order, before.body, after.body);
  const plannedKey = item.keyOverride ?? before.originalKey;
  if (!plannedKey || !after.originalKey || before.originalKey === after.originalKey) {
    return { keyOverride: item.keyOverride, order };
  }
  return { keyOverride: convertToMode(plannedKey, after.originalKey), order };
}

export function listReplacements({ kept, duplicates, merged }: SongMerge): SongReplacement[] {
  return [kept, ...duplicates].map((song) => ({ songId: song.id, before: song, after: merged }));
}
