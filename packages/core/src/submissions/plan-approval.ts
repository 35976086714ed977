import type {
  Approval,
  Contribution,
  RightsStatement,
  Song,
  SongDraftInput,
  Submission,
  SubmissionStatus,
} from '@stuti/types';
import { createSong } from '../catalog/create-song';
import { mergeSongDrafts, type MergedDraft } from './merge-drafts';
import { applySongDraft, createSongDraft, listChangedFields } from './song-draft';

/** Stored with the song. It names nobody, because the song outlives the contributor's account. */
const PERMISSIONS: Record<RightsStatement | 'none', string> = {
  author: 'The contributor stated that they wrote the song.',
  permission: "The contributor stated that they have the owner's permission.",
  'public-domain': 'The contributor stated that the song is in the public domain.',
  none: 'An editor approved the song for publication.',
};

interface ApprovalContext {
  submission: Submission;
  approval: Approval;
  /** The song that a correction changes. */
  targetSong: Song | null;
  newSongId: string;
}

interface ApprovalPlan {
  status: SubmissionStatus;
  songId: string | null;
  /** The song to save, if any. */
  song?: Song & { permission?: string };
}

interface RebasedCorrection extends MergedDraft {
  /** The song has been edited since the version that the contributor started from. */
  isStale: boolean;
}

export function rebaseCorrection(correction: Contribution, current: Song): RebasedCorrection {
  const base = correction.baseDraft ?? current;
  return {
    ...mergeSongDrafts({ base, edited: correction.songDraft, current }),
    isStale: listChangedFields(base, current).length > 0,
  };
}

function createNewSong(
  id: string,
  draft: SongDraftInput,
  statement: RightsStatement | null,
): ApprovalPlan['song'] {
  const rights = statement === 'public-domain' ? statement : 'permission';
  return { ...createSong({ ...draft, id, rights }), permission: PERMISSIONS[statement ?? 'none'] };
}

function planCorrection(
  correction: Contribution,
  { songDraft, targetUpdatedAt }: Approval,
  song: Song,
): ApprovalPlan | null {
  const { draft, isStale, conflictingFields } = rebaseCorrection(correction, song);
  const isCurrentReviewed = targetUpdatedAt ? targetUpdatedAt === song.updatedAt : !isStale;
  if (!isCurrentReviewed || (conflictingFields.length > 0 && !songDraft)) return null;
  const approvedDraft = createSongDraft(songDraft ?? {}, draft);
  return { status: 'approved', songId: song.id, song: applySongDraft(song, approvedDraft) };
}

/** Decides what approving an open submission writes. Null when it could undo a newer edit. */
export function planApproval(context: ApprovalContext): ApprovalPlan | null {
  const { submission, approval, targetSong, newSongId: songId } = context;
  if (submission.kind === 'suggestion') {
    if (approval.songId) return { status: 'added', songId: approval.songId };
    if (!approval.songDraft) return { status: 'accepted', songId: null };
    return { status: 'added', songId, song: createNewSong(songId, approval.songDraft, null) };
  }
  if (targetSong) return planCorrection(submission, approval, targetSong);
  const draft = createSongDraft(approval.songDraft ?? {}, submission.songDraft);
  return {
    status: 'approved',
    songId,
    song: createNewSong(songId, draft, submission.rightsStatement),
  };
}
