import { randomUUID } from 'node:crypto';
import { DAILY_LIMITS } from '@stuti/core/submissions/submission-rules';
import type {
  ContributionContent,
  Submission,
  SubmissionKind,
  SuggestionContent,
} from '@stuti/types';
import { runTransaction, type Database, type Queryable } from '../database/pool';
import { createHttpError } from '../http/http-error';
import { findSubmission } from './submission-queries';

interface NewSubmission {
  id?: string;
  userId: string;
  kind: SubmissionKind;
  content: SuggestionContent | ContributionContent;
}

async function countRecentSubmissions(
  client: Queryable,
  userId: string,
  kind: SubmissionKind,
): Promise<number> {
  const { rows } = await client.query<{ count: number }>(
    `SELECT count(*) FROM submissions
     WHERE user_id = $1 AND kind = $2 AND created_at > now() - interval '24 hours'`,
    [userId, kind],
  );
  return rows[0].count;
}

/** A repeated `id` returns the existing record, even once the daily limit is reached. */
export function createSubmission(
  database: Database,
  { id = randomUUID(), userId, kind, content }: NewSubmission,
): Promise<Submission> {
  return runTransaction(database, async (client) => {
    // A member's simultaneous requests run one after another, so each counts those before it.
    await client.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
    await client.query(
      `INSERT INTO submissions (id, user_id, kind, content) VALUES ($1, $2, $3, $4)
       ON CONFLICT (id) DO NOTHING`,
      [id, userId, kind, content],
    );
    const { maxCount, errorCode } = DAILY_LIMITS[kind];
    const recentCount = await countRecentSubmissions(client, userId, kind);
    if (recentCount > maxCount) throw createHttpError(errorCode);
    const submission = await findSubmission(client, id);
    if (submission?.userId !== userId || submission.kind !== kind) {
      throw createHttpError('invalid_input', 'id belongs to another record.');
    }
    return submission;
  });
}
