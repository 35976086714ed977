import { lookUpTitle } from '@stuti/core/submissions/song-lookup';
import type { LookupQuery, LookupResult, Submission, User } from '@stuti/types';
import { getMemoryCatalog } from './memory-catalog';
import type { MemoryContext } from './memory-context';
import type { MemoryDatabase } from './memory-database';

/** Submissions by id, oldest first. */
export function createSubmissionTable(database: MemoryDatabase): Map<string, Submission> {
  const submissions = new Map<string, Submission>();
  database.userDeletionListeners.push((deletedUserId) => {
    for (const { id, userId } of submissions.values()) {
      if (userId === deletedUserId) submissions.delete(id);
    }
  });
  return submissions;
}

export function createPendingSubmission(
  user: User,
  fields: Pick<Submission, 'id' | 'kind'>,
): Submission {
  return {
    ...fields,
    userId: user.id,
    submitterName: user.displayName,
    status: 'pending',
    reason: null,
    songId: null,
    createdAt: new Date().toISOString(),
  } as Submission;
}

export async function listOwnSubmissions(context: MemoryContext): Promise<Submission[]> {
  const user = await context.requireMember();
  const submissions = context.database.getTables(createSubmissionTable);
  return [...submissions.values()].filter(({ userId }) => userId === user.id);
}

export async function exportMemorySubmissions(context: MemoryContext): Promise<object> {
  return { submissions: await listOwnSubmissions(context) };
}

export function lookUpMemorySong(
  database: MemoryDatabase,
  query: LookupQuery,
): Promise<LookupResult> {
  return lookUpTitle(query, getMemoryCatalog(database));
}
