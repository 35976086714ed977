import type {
  ContributionContent,
  ContributionInput,
  Song,
  Submission,
  SubmissionKind,
} from '@stuti/types';
import { createSongDraft } from './song-draft';

/** Counted over the last 24 hours, so the limit is the same in every time zone. */
export const DAILY_LIMITS: Record<SubmissionKind, number> = { suggestion: 10, contribution: 50 };

/** The status, code and message of each error that is particular to submissions. */
export const SUBMISSION_ERRORS = {
  dailyLimit: {
    suggestion: [
      429,
      'daily_limit',
      `A member may send ${DAILY_LIMITS.suggestion} suggestions a day.`,
    ],
    contribution: [
      429,
      'contribution_limit',
      `A member may send ${DAILY_LIMITS.contribution} contributions a day.`,
    ],
  },
  idInUse: [400, 'invalid_input', 'id belongs to another record.'],
  alreadyReviewed: [409, 'already_reviewed', 'The submission has already been reviewed.'],
  staleCorrection: [
    409,
    'stale_correction',
    'The song has changed. Send its current updatedAt as targetUpdatedAt, with a songDraft if the edits conflict.',
  ],
} as const;

/** An accepted suggestion stays open until its song is added. */
export function isOpenSubmission({ status }: Submission): boolean {
  return status === 'pending' || status === 'accepted';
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
