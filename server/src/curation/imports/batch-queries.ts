import type { ImportBatch, ImportBatchDetail, ImportStatus, Page } from '@stuti/types';
import type { Database, Queryable } from '../../database/pool';
import { queryPage } from '../../database/query-page';
import { createHttpError, createNotFoundError } from '../../http/http-error';

interface LockedBatch {
  status: ImportStatus;
  permission: string | null;
  entryCount: number;
}

const BATCH_COLUMNS = `
  id, name, status, permission, created_at AS "createdAt", file_count AS "fileCount",
  song_count AS "songCount",
  (SELECT nullif(display_name, '') FROM users WHERE users.id = editor_id) AS "editorName"`;

const OUTCOME_COUNTS = `
  SELECT coalesce(json_object_agg(outcome, count), '{}') FROM (
    SELECT outcome, count(*) FROM import_entries
    WHERE batch_id = $1 AND outcome IS NOT NULL GROUP BY outcome
  ) AS counts`;

const LANGUAGE_QUESTIONS = `
  SELECT coalesce(json_agg(question), '[]') FROM (
    SELECT candidates, count(*) AS "songCount", count(*) - count(language) AS "unansweredCount",
      CASE WHEN count(language) = count(*) AND min(language) = max(language) THEN min(language) END
        AS language
    FROM import_entries WHERE batch_id = $1 AND candidates IS NOT NULL
    GROUP BY candidates ORDER BY min(index)
  ) AS question`;

export async function createBatch(
  database: Queryable,
  name: string,
  editorId: string,
): Promise<string> {
  const { rows } = await database.query<{ id: string }>(
    'INSERT INTO import_batches (name, editor_id) VALUES ($1, $2) RETURNING id',
    [name, editorId],
  );
  return rows[0].id;
}

export function listBatches(database: Database, page: number): Promise<Page<ImportBatch>> {
  const query = { columns: BATCH_COLUMNS, source: 'FROM import_batches', order: 'created_at DESC' };
  return queryPage(database, query, page);
}

export async function getBatch(database: Queryable, batchId: string): Promise<ImportBatchDetail> {
  const { rows } = await database.query<ImportBatchDetail>(
    `SELECT ${BATCH_COLUMNS}, problem_count AS "problemCount",
       unknown_rights_count AS "unknownRightsCount", (${OUTCOME_COUNTS}) AS "outcomeCounts",
       (${LANGUAGE_QUESTIONS}) AS "languageQuestions"
     FROM import_batches WHERE id = $1`,
    [batchId],
  );
  if (rows.length === 0) throw createNotFoundError('Import');
  return rows[0];
}

/** Locks a batch until the transaction ends, and refuses a status outside `allowedStatuses`. */
export async function lockBatch(
  client: Queryable,
  batchId: string,
  allowedStatuses: readonly ImportStatus[],
): Promise<LockedBatch> {
  const { rows } = await client.query<LockedBatch>(
    `SELECT status, permission, song_count + problem_count AS "entryCount"
     FROM import_batches WHERE id = $1 FOR UPDATE`,
    [batchId],
  );
  if (rows.length === 0) throw createNotFoundError('Import');
  if (!allowedStatuses.includes(rows[0].status)) throw createHttpError('wrong_import_status');
  return rows[0];
}

export async function updateBatch(
  client: Queryable,
  batchId: string,
  { status, permission }: Pick<LockedBatch, 'status' | 'permission'>,
): Promise<void> {
  await client.query(
    'UPDATE import_batches SET status = $2, permission = $3, expires_at = NULL WHERE id = $1',
    [batchId, status, permission],
  );
}

export async function deleteBatch(client: Queryable, batchId: string): Promise<void> {
  await lockBatch(client, batchId, ['preview']);
  await client.query('DELETE FROM import_batches WHERE id = $1', [batchId]);
}
