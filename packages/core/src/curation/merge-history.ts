import type { Song, UpdateConflict } from '@stuti/types';
import { isWithinSongLimits } from '../catalog/song-record-schema';
import { mergeSongDrafts } from '../submissions/merge-drafts';
import { applySongDraft } from '../submissions/song-draft';
import { findDoubt } from './find-doubt';
import { mergeSongs } from './merge-songs';
import { SongProfile } from './song-profile';
import { pruneVariantLines } from './variant-lines';

export interface MergeHistory {
  /** The kept song before its first merge. */
  original: Song;
  /** In the order in which they were merged. */
  duplicates: Song[];
}

interface DuplicateUpdate {
  kept: Song;
  /** An editor has saved `kept`. */
  isEdited: boolean;
  history: MergeHistory;
  /** The new version of one of `history.duplicates`. */
  duplicate: Song;
}

function replayMerges(original: Song, duplicates: Song[]): Song {
  return duplicates.reduce((kept, duplicate) => mergeSongs(kept, duplicate), original);
}

/** `current` as if `newDuplicates` had been merged into it. Later edits win every conflict. */
function replaceDuplicates(
  current: Song,
  { original, duplicates }: MergeHistory,
  newDuplicates: Song[],
): { song: Song; hasConflict: boolean } {
  const base = replayMerges(original, duplicates);
  const edited = replayMerges(original, newDuplicates);
  const { draft, conflictingFields } = mergeSongDrafts({ base, edited, current });
  const { books, source, rights } = edited;
  const variantLines = pruneVariantLines({ ...edited, body: draft.body }, edited.body);
  const song = applySongDraft({ ...current, books, source, rights, variantLines }, draft);
  return { song, hasConflict: conflictingFields.length > 0 };
}

/** Takes out of `current` what one duplicate added. Other merges and later edits stay. */
export function unmergeSong(current: Song, history: MergeHistory, duplicateId: string): Song {
  const otherDuplicates = history.duplicates.filter(({ id }) => id !== duplicateId);
  return replaceDuplicates(current, history, otherDuplicates).song;
}

/** The kept song with a duplicate's new version in place of its old one, or the reason against it. */
export function planDuplicateUpdate({
  kept,
  isEdited,
  history,
  duplicate,
}: DuplicateUpdate): { song: Song } | { conflict: UpdateConflict } {
  if (duplicate.rights === 'unknown') return { conflict: 'rights' };
  const { original, duplicates } = history;
  const newDuplicates = duplicates.map((song) => (song.id === duplicate.id ? duplicate : song));
  const { song, hasConflict } = replaceDuplicates(kept, history, newDuplicates);
  if (hasConflict || (isEdited && song.body !== kept.body)) return { conflict: 'edited' };
  if (!isWithinSongLimits(song)) return { conflict: 'size' };

  // `kept` holds the duplicate's old words, so the comparison is with the song before that merge.
  const earlierSong = replayMerges(original, duplicates.slice(0, newDuplicates.indexOf(duplicate)));
  const doubt = findDoubt(new SongProfile(earlierSong), new SongProfile(duplicate));
  return doubt ? { conflict: doubt } : { song };
}
