import { canWithdrawSubmission } from '@stuti/core/submissions/submission-rules';
import type { Submission } from '@stuti/types';
import { runTransaction, type Database } from '../database/pool';
import { createHttpError, createNotFoundError } from '../http/http-error';
import { lockSubmission } from './submission-queries';

/** The row stays, so it still counts towards the daily limit. */
export function withdrawSubmission(
  database: Database,
  id: string,
  userId: string,
): Promise<Submission> {
  return runTransaction(database, async (client) => {
    const submission = await lockSubmission(client, id);
    if (submission?.userId !== userId) throw createNotFoundError('Submission');
    if (!canWithdrawSubmission(submission)) throw createHttpError('already_reviewed');
    await client.query("UPDATE submissions SET status = 'withdrawn' WHERE id = $1", [id]);
    return { ...submission, status: 'withdrawn' };
  });
}
