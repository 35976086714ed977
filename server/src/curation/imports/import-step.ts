import {
  getEntryOutcome,
  IMPORT_STEP_SIZE,
  IMPORTABLE_STATUSES,
} from '@stuti/core/curation/import-entries';
import type { SongRecord } from '@stuti/types';
import { importSongBatch, prepareRecord } from '../../catalog/import-songs';
import { lockCatalog } from '../../catalog/save-songs';
import { findSong } from '../../catalog/song-queries';
import type { Queryable } from '../../database/pool';
import { createHttpError } from '../../http/http-error';
import { mergeImportedSongs } from '../duplicates/automatic-merges';
import { findStoredSongs } from '../editor-song-queries';
import { getBatch, lockBatch, updateBatch } from './batch-queries';
import { findPreviousSongs } from './previous-songs';

interface PendingEntry {
  index: number;
  language: string;
  record: Omit<SongRecord, 'language'>;
}

async function assertLanguagesKnown(client: Queryable, batchId: string): Promise<void> {
  const { languageQuestions } = await getBatch(client, batchId);
  if (languageQuestions.some(({ unansweredCount }) => unansweredCount > 0)) {
    throw createHttpError('language_required');
  }
}

async function listExportedIds(client: Queryable, batchId: string): Promise<Set<string>> {
  const { rows } = await client.query<{ id: string }>(
    'SELECT exported_id AS id FROM import_entries WHERE batch_id = $1 AND exported_id IS NOT NULL',
    [batchId],
  );
  return new Set(rows.map(({ id }) => id));
}

async function importEntries(
  client: Queryable,
  batchId: string,
  entries: PendingEntry[],
  permission: string | null,
): Promise<void> {
  const records = entries.map(({ record, language }) =>
    prepareRecord({ ...record, language }, permission ?? undefined),
  );
  const songIds = records.map(({ write }) => write.id);
  const previousSongs = await findPreviousSongs(client, songIds);
  const importedSongs = await importSongBatch(client, records, {});
  const exportedIds = await listExportedIds(client, batchId);
  const { songs, keptIds } = await mergeImportedSongs(client, importedSongs, exportedIds);
  const storedSongs = await findStoredSongs(client, songIds);
  const results = [];
  for (const [position, { id, outcome, conflict }] of songs.entries()) {
    const { song, importHash, mergedIntoId } = storedSongs.get(id)!;
    const keptSong = mergedIntoId
      ? await findSong(client, mergedIntoId, { includeHidden: true })
      : null;
    const isWritten = outcome !== 'unchanged';
    const writeOutcome = isWritten && keptIds.has(id) ? 'merged' : outcome;
    results.push({
      index: entries[position].index,
      id,
      outcome: conflict ? 'conflict' : getEntryOutcome(writeOutcome, keptSong ?? song),
      conflict,
      hash: isWritten ? importHash : null,
      previous: outcome === 'updated' ? previousSongs.get(id) : null,
    });
  }
  await client.query(
    `UPDATE import_entries SET record = NULL, outcome = result.outcome, song_id = result.id,
       conflict = result.conflict, previous_song = result.previous, import_hash = result.hash
     FROM json_to_recordset($2)
       AS result (index integer, id uuid, outcome text, conflict text, hash text, previous json)
     WHERE batch_id = $1 AND import_entries.index = result.index`,
    [batchId, JSON.stringify(results)],
  );
}

/** Imports the next songs of a batch. The first step fixes the permission for all of them. */
export async function runImportStep(
  client: Queryable,
  batchId: string,
  newPermission?: string,
): Promise<void> {
  await lockCatalog(client);
  const batch = await lockBatch(client, batchId, IMPORTABLE_STATUSES);
  const isFirstStep = batch.status === 'preview';
  if (isFirstStep) await assertLanguagesKnown(client, batchId);
  const permission = isFirstStep ? newPermission || null : batch.permission;
  const { rows } = await client.query<PendingEntry>(
    `SELECT index, language, record FROM import_entries
     WHERE batch_id = $1 AND record IS NOT NULL ORDER BY index LIMIT $2`,
    [batchId, IMPORT_STEP_SIZE],
  );
  await importEntries(client, batchId, rows, permission);
  const status = rows.length < IMPORT_STEP_SIZE ? 'imported' : 'importing';
  await updateBatch(client, batchId, { status, permission });
}
