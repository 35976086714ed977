import type { SetlistItem, Song } from '@stuti/types';
import { convertToMode } from '../music/transpose';
import type { SongMerge } from './plan-merges';
import { mapSectionOrder } from './section-matching';

export type Arrangement = Pick<SetlistItem, 'keyOverride' | 'order'>;

/** Setlist items of `songId`, or of its merged duplicates, opened `before`, and now open `after`. */
export interface SongReplacement {
  songId: string;
  before: Song;
  after: Song;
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
