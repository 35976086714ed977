import {
  countEntries,
  MAX_IMPORT_ENTRY_COUNT,
  type NewImportEntry,
} from '@stuti/core/curation/import-entries';
import {
  HIDDEN_OUTCOMES,
  type ImportEntry,
  type ImportEntryDetail,
  type ImportEntryFilter,
  type ImportEntryQuery,
  type LanguageAnswer,
  type Page,
} from '@stuti/types';
import pg from 'pg';
import type { Database, Queryable } from '../../database/pool';
import { queryPage } from '../../database/query-page';
import { createHttpError, createNotFoundError } from '../../http/http-error';
import { lockBatch } from './batch-queries';

const ENTRY_COLUMNS = `
  index, path, format, title, language, candidates, has_unknown_rights AS "hasUnknownRights",
  problem, outcome, conflict, song_id AS "songId"`;

const FILTER_CONDITIONS: Record<ImportEntryFilter, string> = {
  all: 'true',
  problems: 'problem IS NOT NULL',
  ambiguous: 'candidates IS NOT NULL',
  hidden: `outcome IN (${HIDDEN_OUTCOMES.map(pg.escapeLiteral).join(', ')})`,
  conflict: "outcome = 'conflict'",
  merged: "outcome = 'merged'",
  retained: "outcome = 'retained'",
};

/** A problem can quote a NUL or half a surrogate pair from its file, and PostgreSQL stores neither. */
function replaceInvalidText(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replace(/[\0\p{Cs}]/gu, '\ufffd') : value;
}

export async function addEntries(
  client: Queryable,
  batchId: string,
  entries: NewImportEntry[],
  fileCount: number,
): Promise<void> {
  const { entryCount } = await lockBatch(client, batchId, ['preview']);
  if (entryCount + entries.length > MAX_IMPORT_ENTRY_COUNT)
    throw createHttpError('import_too_large');
  const rows = entries.map((entry, offset) => ({ ...entry, index: entryCount + offset }));
  await client.query(
    `INSERT INTO import_entries (
       batch_id, index, path, format, exported_id, title, language,
       candidates, has_unknown_rights, problem, record
     )
     SELECT $1, * FROM json_to_recordset($2) AS entry (
       index integer, path text, format text, "exportedId" uuid, title text, language text,
       candidates text[], "hasUnknownRights" boolean, problem json, record json
     )`,
    [batchId, JSON.stringify(rows, replaceInvalidText)],
  );
  const { songCount, problemCount, unknownRightsCount } = countEntries(entries);
  await client.query(
    `UPDATE import_batches SET file_count = file_count + $2, song_count = song_count + $3,
       problem_count = problem_count + $4, unknown_rights_count = unknown_rights_count + $5
     WHERE id = $1`,
    [batchId, fileCount, songCount, problemCount, unknownRightsCount],
  );
}

export function listEntries(
  database: Database,
  batchId: string,
  { filter, page }: Required<ImportEntryQuery>,
): Promise<Page<ImportEntry>> {
  const source = `FROM import_entries WHERE batch_id = $1 AND ${FILTER_CONDITIONS[filter]}`;
  return queryPage(
    database,
    { columns: ENTRY_COLUMNS, source, order: 'index', values: [batchId] },
    page,
  );
}

export async function getEntry(
  database: Queryable,
  batchId: string,
  index: number,
): Promise<ImportEntryDetail> {
  const { rows } = await database.query<ImportEntryDetail>(
    `SELECT ${ENTRY_COLUMNS}, record FROM import_entries WHERE batch_id = $1 AND index = $2`,
    [batchId, index],
  );
  if (rows.length === 0) throw createNotFoundError('Entry');
  return rows[0];
}

export async function setEntryLanguage(
  client: Queryable,
  batchId: string,
  { language, candidates, entryIndex }: LanguageAnswer,
): Promise<void> {
  await lockBatch(client, batchId, ['preview']);
  await client.query(
    `UPDATE import_entries SET language = $2
     WHERE batch_id = $1 AND record IS NOT NULL AND (candidates = $3 OR index = $4)`,
    [batchId, language, candidates, entryIndex],
  );
}
