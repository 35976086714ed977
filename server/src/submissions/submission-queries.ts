import { SUBMISSION_PAGE_SIZE } from '@stuti/core/submissions/submission-rules';
import type { Page, Submission, SubmissionKind, SubmissionStatus } from '@stuti/types';
import type { Queryable } from '../database/pool';

/** Yields a Submission from the table `submissions`. */
const SUBMISSION_EXPRESSION = `content || jsonb_build_object(
  'id', id, 'kind', kind, 'userId', user_id, 'status', status, 'reason', reason, 'songId', song_id,
  'submitterName', (SELECT display_name FROM users WHERE users.id = user_id),
  'createdAt', to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
)`;

interface SubmissionFilter {
  userId?: string;
  kind?: SubmissionKind;
  status?: SubmissionStatus;
}

const FILTER_CONDITION = `($1::uuid IS NULL OR user_id = $1)
  AND ($2::text IS NULL OR kind = $2) AND ($3::text IS NULL OR status = $3)`;

export async function findSubmission(database: Queryable, id: string): Promise<Submission | null> {
  const { rows } = await database.query<{ submission: Submission }>(
    `SELECT ${SUBMISSION_EXPRESSION} AS submission FROM submissions WHERE id = $1`,
    [id],
  );
  return rows[0]?.submission ?? null;
}

export async function listSubmissions(
  database: Queryable,
  { userId, kind, status }: SubmissionFilter,
  { page, direction }: { page: number; direction: 'ASC' | 'DESC' },
): Promise<Page<Submission>> {
  const { rows } = await database.query<Omit<Page<Submission>, 'page'>>(
    `SELECT (SELECT count(*) FROM submissions WHERE ${FILTER_CONDITION}) AS total, to_jsonb(ARRAY(
       SELECT ${SUBMISSION_EXPRESSION} FROM submissions WHERE ${FILTER_CONDITION}
       ORDER BY created_at ${direction} LIMIT $4 OFFSET $5
     )) AS items`,
    [userId, kind, status, SUBMISSION_PAGE_SIZE, (page - 1) * SUBMISSION_PAGE_SIZE],
  );
  return { ...rows[0], page };
}

export async function exportSubmissions(database: Queryable, userId: string): Promise<object> {
  const { rows } = await database.query<{ submission: Submission }>(
    `SELECT ${SUBMISSION_EXPRESSION} AS submission FROM submissions
     WHERE user_id = $1 ORDER BY created_at`,
    [userId],
  );
  return { submissions: rows.map((row) => row.submission) };
}
