import type { Page, Submission, SubmissionKind, SubmissionStatus } from '@stuti/types';
import type { Database, Queryable } from '../database/pool';
import { queryPage } from '../database/query-page';
import { formatTimestampSql } from '../database/timestamp-sql';

/** Yields a Submission from the table `submissions`. */
const SUBMISSION_COLUMN = `content || jsonb_build_object(
  'id', id, 'kind', kind, 'userId', user_id, 'status', status, 'reason', reason, 'songId', song_id,
  'submitterName', (SELECT display_name FROM users WHERE users.id = user_id),
  'createdAt', ${formatTimestampSql('created_at')}
) AS submission`;

interface SubmissionFilter {
  userId?: string;
  kind?: SubmissionKind;
  status?: SubmissionStatus;
}

const FILTER_CONDITION = `($1::uuid IS NULL OR user_id = $1)
  AND ($2::text IS NULL OR kind = $2) AND ($3::text IS NULL OR status = $3)`;

export async function findSubmission(database: Queryable, id: string): Promise<Submission | null> {
  const { rows } = await database.query<{ submission: Submission }>(
    `SELECT ${SUBMISSION_COLUMN} FROM submissions WHERE id = $1`,
    [id],
  );
  return rows[0]?.submission ?? null;
}

/** Of two simultaneous status changes, the second waits here and then reads the first one's status. */
export async function lockSubmission(client: Queryable, id: string): Promise<Submission | null> {
  await client.query('SELECT FROM submissions WHERE id = $1 FOR UPDATE', [id]);
  return findSubmission(client, id);
}

export async function listSubmissions(
  database: Database,
  { userId, kind, status }: SubmissionFilter,
  { page, direction }: { page: number; direction: 'ASC' | 'DESC' },
): Promise<Page<Submission>> {
  const query = {
    columns: SUBMISSION_COLUMN,
    source: `FROM submissions WHERE ${FILTER_CONDITION}`,
    order: `created_at ${direction}`,
    values: [userId, kind, status],
  };
  const { items, total } = await queryPage<{ submission: Submission }>(database, query, page);
  return { items: items.map((row) => row.submission), total, page };
}

export async function exportSubmissions(database: Queryable, userId: string): Promise<object> {
  const { rows } = await database.query<{ submission: Submission }>(
    `SELECT ${SUBMISSION_COLUMN} FROM submissions
     WHERE user_id = $1 ORDER BY created_at`,
    [userId],
  );
  return { submissions: rows.map((row) => row.submission) };
}
