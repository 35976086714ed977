import { mergeSongDrafts } from '@stuti/core/submissions/merge-drafts';
import { createSongDraft } from '@stuti/core/submissions/song-draft';
import { convertPastedText } from '@stuti/formats/convert-pasted-text';
import type { ReviewDetail, Song, SongDraft, Suggestion } from '@stuti/types';
import { toSongFormValues, type SongFormValues } from '@/features/song-form/song-form-values';

export interface EditValues extends SongFormValues {
  /** The version of the song that these values change. */
  targetSong: Song | null;
  /** Changes that conflict with a newer edit, shown so that the editor can carry them over. */
  conflict: { before: SongDraft; after: SongDraft } | null;
}

function createSuggestedDraft({ title, artist, year, language, lyrics }: Suggestion): SongDraft {
  return createSongDraft(
    {
      title,
      artists: artist ? [artist] : undefined,
      year: year ?? undefined,
      language: language ?? undefined,
    },
    createSongDraft(convertPastedText(lyrics)),
  );
}

export function createMergedValues(base: SongDraft, edited: SongDraft, current: Song): EditValues {
  const { draft, conflictingFields } = mergeSongDrafts({ base, edited, current });
  // With the sides swapped `edited` wins, so the two results differ only in the conflicts.
  const { draft: after } = mergeSongDrafts({ base, edited: current, current: edited });
  const conflict = conflictingFields.length > 0 ? { before: draft, after } : null;
  return { ...toSongFormValues(draft), targetSong: current, conflict };
}

export function createInitialValues({ submission, targetSong }: ReviewDetail): EditValues {
  if (submission.kind === 'contribution' && submission.baseDraft && targetSong) {
    return createMergedValues(submission.baseDraft, submission.songDraft, targetSong);
  }
  const draft =
    submission.kind === 'suggestion' ? createSuggestedDraft(submission) : submission.songDraft;
  return { ...toSongFormValues(draft), targetSong: null, conflict: null };
}
