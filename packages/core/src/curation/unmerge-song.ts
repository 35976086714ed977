import type { Song } from '@stuti/types';
import { mergeSongDrafts } from '../submissions/merge-drafts';
import { applySongDraft } from '../submissions/song-draft';
import { mergeSongs } from './merge-songs';

export interface MergeHistory {
  /** The kept song before its first merge. */
  original: Song;
  /** In the order in which they were merged. */
  duplicates: Song[];
}

/** Takes out of `current` what one duplicate added. Other merges and later edits stay. */
export function unmergeSong(
  current: Song,
  { original, duplicates }: MergeHistory,
  duplicateId: string,
): Song {
  const replayMerges = (songs: Song[]): Song =>
    songs.reduce((kept, duplicate) => mergeSongs(kept, duplicate), original);
  const unmerged = replayMerges(duplicates.filter(({ id }) => id !== duplicateId));
  const { draft } = mergeSongDrafts({ base: replayMerges(duplicates), edited: unmerged, current });
  const { books, source, rights, variantLines } = unmerged;
  return applySongDraft({ ...current, books, source, rights, variantLines }, draft);
}
