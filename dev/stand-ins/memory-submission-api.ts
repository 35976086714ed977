import {
  canWithdrawSubmission,
  createContributionContent,
  DAILY_LIMITS,
} from '@stuti/core/submissions/submission-rules';
import {
  contributionSchema,
  lookupQuerySchema,
  suggestionSchema,
} from '@stuti/core/submissions/submission-schemas';
import type { Contribution, Submission, SubmissionKind, Suggestion, User } from '@stuti/types';
import type { SubmissionApi } from '@/services/api/submission-api';
import { type MemoryContext } from './memory-context';
import { createApiError, createNotFoundError } from './memory-errors';
import { createMemoryId } from './memory-id';
import { getRequestedPage } from './memory-page';
import { findMemorySong } from './memory-songs';
import {
  createPendingSubmission,
  createSubmissionTable,
  listOwnSubmissions,
  lookUpMemorySong,
} from './memory-submissions';
import { parseInput } from './memory-validation';

const DAY_MS = 24 * 60 * 60 * 1000;

export function createMemorySubmissionApi(context: MemoryContext): SubmissionApi {
  const { database, requireMember } = context;
  const submissions = database.getTables(createSubmissionTable);

  function countRecentSubmissions(user: User, countedKind: SubmissionKind): number {
    return [...submissions.values()].filter(
      ({ userId, kind, createdAt }) =>
        userId === user.id && kind === countedKind && Date.parse(createdAt) > Date.now() - DAY_MS,
    ).length;
  }

  function createSubmission<Result extends Submission>(
    user: User,
    { id = createMemoryId(), ...content }: { id?: string; kind: Result['kind'] },
  ): Result {
    const { kind } = content;
    const { maxCount, errorCode } = DAILY_LIMITS[kind];
    if (!submissions.has(id) && countRecentSubmissions(user, kind) >= maxCount) {
      throw createApiError(errorCode);
    }
    const submission = submissions.get(id) ?? createPendingSubmission(user, { ...content, id });
    if (submission.userId !== user.id || submission.kind !== kind) {
      throw createApiError('invalid_input', 'id belongs to another record.');
    }
    submissions.set(id, submission as Result);
    return submission as Result;
  }

  return {
    lookUpSong: async (query) => lookUpMemorySong(database, parseInput(lookupQuerySchema, query)),

    async createSuggestion(body) {
      const user = await requireMember();
      const input = parseInput(suggestionSchema, body);
      return createSubmission<Suggestion>(user, { ...input, kind: 'suggestion' });
    },

    async createContribution(body) {
      const user = await requireMember();
      const input = parseInput(contributionSchema, body);
      const targetSong = findMemorySong(database, input.targetSongId ?? '');
      if (input.targetSongId && !targetSong) throw createNotFoundError('Song');
      const content = createContributionContent(input, targetSong);
      return createSubmission<Contribution>(user, {
        ...content,
        id: input.id,
        kind: 'contribution',
      });
    },

    async listSubmissions(page) {
      return getRequestedPage((await listOwnSubmissions(context)).reverse(), page);
    },

    async listSuggestions(page) {
      const ownSubmissions = (await listOwnSubmissions(context)).reverse();
      const suggestions = ownSubmissions.filter((submission) => submission.kind === 'suggestion');
      return getRequestedPage(suggestions, page);
    },

    async getContribution(contributionId) {
      const submission = (await listOwnSubmissions(context)).find(
        ({ id }) => id === contributionId,
      );
      if (submission?.kind !== 'contribution') throw createNotFoundError('Contribution');
      return submission;
    },

    async withdrawSubmission(id) {
      const user = await requireMember();
      const submission = submissions.get(id);
      if (submission?.userId !== user.id) throw createNotFoundError('Submission');
      if (!canWithdrawSubmission(submission)) throw createApiError('already_reviewed');
      const withdrawnSubmission: Submission = { ...submission, status: 'withdrawn' };
      submissions.set(id, withdrawnSubmission);
      return withdrawnSubmission;
    },
  };
}
