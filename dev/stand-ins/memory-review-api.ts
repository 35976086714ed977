import { planApproval } from '@stuti/core/submissions/plan-approval';
import { createReviewPage, getSubmissionFilter } from '@stuti/core/submissions/review-page';
import { getReviewErrorCode } from '@stuti/core/submissions/submission-rules';
import {
  approvalSchema,
  rejectionSchema,
  reviewQuerySchema,
} from '@stuti/core/submissions/submission-schemas';
import type { Song, SongSummary, Submission } from '@stuti/types';
import type { ReviewApi } from '@/services/api/review-api';
import {
  listMemoryReportedSetlists,
  restoreMemoryReportedSetlist,
  unpublishMemoryReportedSetlist,
} from './memory-community';
import { type MemoryContext } from './memory-context';
import { createApiError, createNotFoundError } from './memory-errors';
import { createMemoryId } from './memory-id';
import { findMemoryLikelyDuplicates } from './memory-likely-duplicates';
import { getRequestedPage } from './memory-page';
import { writeMemorySong } from './memory-song-revisions';
import { findMemorySong } from './memory-songs';
import { createSubmissionTable, lookUpMemorySong } from './memory-submissions';
import { parseInput } from './memory-validation';

export function createMemoryReviewApi({ database, requireEditor }: MemoryContext): ReviewApi {
  const submissions = database.getTables(createSubmissionTable);

  function getSubmission(id: string): Submission {
    const submission = submissions.get(id);
    if (!submission) throw createNotFoundError('Submission');
    return submission;
  }

  function getOpenSubmission(id: string): Submission {
    const submission = getSubmission(id);
    const errorCode = getReviewErrorCode(submission);
    if (errorCode) throw createApiError(errorCode);
    return submission;
  }

  function saveDecision(submission: Submission, decision: object): Submission {
    submissions.set(submission.id, { ...submission, ...decision });
    return getSubmission(submission.id);
  }

  function findTargetSong(submission: Submission): Song | null {
    if (submission.kind === 'suggestion') return null;
    return findMemorySong(database, submission.targetSongId ?? '', { includeHidden: true });
  }

  async function findDuplicates(submission: Submission): Promise<SongSummary[]> {
    if (submission.kind === 'contribution') {
      return findMemoryLikelyDuplicates(database, submission.songDraft);
    }
    return (await lookUpMemorySong(database, { title: submission.title })).matches;
  }

  return {
    async listItems(input = {}) {
      await requireEditor();
      const query = parseInput(reviewQuerySchema, input);
      const filter = getSubmissionFilter(query.filter);
      const matches = [...submissions.values()].filter(
        ({ status, kind }) => status === filter?.status && kind === (filter.kind ?? kind),
      );
      const setlists = listMemoryReportedSetlists(database);
      return createReviewPage(query, getRequestedPage(matches, query.page), setlists);
    },

    async getDetail(id) {
      await requireEditor();
      const submission = getSubmission(id);
      const targetSong = findTargetSong(submission);
      return {
        submission,
        targetSong,
        duplicates: targetSong ? [] : await findDuplicates(submission),
      };
    },

    async approveSubmission(id, body = {}) {
      const { id: editorId } = await requireEditor();
      const approval = parseInput(approvalSchema, body);
      const submission = getOpenSubmission(id);
      if (approval.songId && !findMemorySong(database, approval.songId)) {
        throw createNotFoundError('Song');
      }
      const targetSong = findTargetSong(submission);
      const plan = planApproval({ submission, approval, targetSong, newSongId: createMemoryId() });
      if (!plan) throw createApiError('stale_correction');
      const { song, ...decision } = plan;
      const kind = targetSong ? 'correction' : 'contribution';
      if (song) writeMemorySong(database, song, { kind, editorId });
      return saveDecision(submission, decision);
    },

    async rejectSubmission(id, reasonText) {
      await requireEditor();
      const { reason } = parseInput(rejectionSchema, { reason: reasonText });
      return saveDecision(getOpenSubmission(id), { status: 'rejected', reason });
    },

    async restoreSetlist(id) {
      await requireEditor();
      restoreMemoryReportedSetlist(database, id);
    },

    async unpublishSetlist(id) {
      await requireEditor();
      unpublishMemoryReportedSetlist(database, id);
    },
  };
}
