import type { ContributionContent, ContributionInput, Song, Submission } from '@stuti/types';
import { createSongDraft } from './song-draft';

/** Counted over the last 24 hours, so the limit is the same in every time zone. */
export const DAILY_LIMITS = {
  suggestion: { maxCount: 10, errorCode: 'daily_limit' },
  contribution: { maxCount: 50, errorCode: 'contribution_limit' },
} as const;

/** Null while an editor can decide. An accepted suggestion stays open until its song is added. */
export function getReviewErrorCode({
  status,
}: Submission): 'already_reviewed' | 'submission_withdrawn' | null {
  if (status === 'pending' || status === 'accepted') return null;
  return status === 'withdrawn' ? 'submission_withdrawn' : 'already_reviewed';
}

/** True for a withdrawn submission too, so that a repeated request succeeds. */
export function canWithdrawSubmission({ status }: Submission): boolean {
  return status === 'pending' || status === 'withdrawn';
}

export function createContributionContent(
  input: ContributionInput,
  targetSong: Song | null,
): ContributionContent {
  const baseDraft = targetSong && createSongDraft(input.baseDraft ?? {}, targetSong);
  return {
    songDraft: createSongDraft(input.songDraft, baseDraft ?? undefined),
    targetSongId: targetSong?.id ?? null,
    baseDraft,
    rightsStatement: input.rightsStatement ?? null,
  };
}
