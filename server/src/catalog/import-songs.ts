import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { createSong } from '@stuti/core/catalog/create-song';
import type { Song, SongRecord, UpdateConflict } from '@stuti/types';
import { runTransaction, type Database, type Queryable } from '../database/pool';
import { lockCatalog, saveSongs, type SongWrite } from './save-songs';

const BATCH_SIZE = 500;

export type ImportOutcome = 'added' | 'updated' | 'unchanged';

/** Each record has one outcome. `hidden` counts those, of any outcome, that need a permission. */
export type ImportCounts = Record<ImportOutcome | 'hidden', number>;

export interface ImportedSong {
  id: string;
  outcome: ImportOutcome;
  needsPermission: boolean;
  /** The song as it was written. Absent when the outcome is "unchanged", and for a merged duplicate. */
  song?: Song;
  /** True when the outcome is "updated" and the replaced version was published. */
  wasPublished?: boolean;
  /** The changed record of a merged duplicate, which is left to the caller's merge step. */
  duplicateChange?: { keptId: string; duplicate: SongWrite };
  /** Why the merge step did not apply `duplicateChange`. */
  conflict?: UpdateConflict;
}

export interface ImportOptions {
  /** The recorded right to publish songs whose rights are unknown. */
  permission?: string;
  /** Called while the database writes a batch's songs, for work that can overlap with it. */
  onWrite?(songs: Song[]): void;
  /** Awaited inside each batch's transaction, after its songs are written. Gives the final outcomes. */
  afterBatch?(client: Queryable, songs: ImportedSong[]): Promise<ImportedSong[]>;
  /** Called after each committed batch, with the totals so far. */
  onProgress?(counts: ImportCounts): void;
}

interface BatchOptions extends Pick<ImportOptions, 'onWrite'> {
  /** Of several records with one id, the first is imported. This set carries that across batches. */
  seenIds?: Set<string>;
}

interface PreparedRecord {
  record: SongRecord;
  /** What is saved, unless the stored song has a permission of its own. */
  write: SongWrite;
}

/** What an import needs to know about a stored song. */
interface ImportState {
  id: string;
  status: Song['status'];
  permission: string | null;
  importHash: string | null;
  /** The digest of the song after its latest merge. */
  mergedHash: string | null;
  mergedIntoId: string | null;
  /** An editor changed or hid the song. */
  isCurated: boolean;
}

async function loadImportStates(
  client: Queryable,
  ids: string[],
): Promise<Map<string, ImportState>> {
  const { rows } = await client.query<ImportState>(
    `SELECT id, status, permission, import_hash AS "importHash",
       (SELECT result_hash FROM song_merges WHERE kept_id = id ORDER BY sequence DESC LIMIT 1)
         AS "mergedHash",
       merged_into_id AS "mergedIntoId",
       import_hash IS NULL
         OR (merged_into_id IS NULL AND (status = 'hidden') <> (rights = 'unknown')) AS "isCurated"
     FROM songs WHERE id = ANY ($1)`,
    [ids],
  );
  return new Map(rows.map((row) => [row.id, row]));
}

export function getSongDigest(song: Song): string {
  const content = JSON.stringify({ ...song, updatedAt: undefined });
  return createHash('sha1').update(content).digest('base64');
}

function createSongWrite(record: SongRecord, permission?: string): SongWrite {
  const song = createSong(record, { permission });
  return {
    ...song,
    permission: song.rights === 'permission' ? permission : null,
    importHash: getSongDigest(song),
  };
}

export function prepareRecord(record: SongRecord, permission?: string): PreparedRecord {
  return { record, write: createSongWrite(record, permission) };
}

function applyStoredPermission(
  { record, write }: PreparedRecord,
  permission?: string | null,
): SongWrite {
  return permission && permission !== write.permission
    ? createSongWrite(record, permission)
    : write;
}

/** Imports records inside the caller's transaction, and returns one result per record. */
export async function importSongBatch(
  client: Queryable,
  records: PreparedRecord[],
  { onWrite, seenIds = new Set() }: BatchOptions,
): Promise<ImportedSong[]> {
  const ids = records.map(({ write }) => write.id);
  await lockCatalog(client);
  const statesById = await loadImportStates(client, ids);
  const writes: SongWrite[] = [];
  const results = ids.map((id, index): ImportedSong => {
    const stored = statesById.get(id);
    if (stored?.isCurated || seenIds.has(id)) {
      return { id, outcome: 'unchanged', needsPermission: false };
    }
    seenIds.add(id);
    const write = applyStoredPermission(records[index], stored?.permission);
    const needsPermission = write.status === 'hidden';
    if (stored?.importHash === write.importHash || stored?.mergedHash === write.importHash) {
      return { id, outcome: 'unchanged', needsPermission };
    }
    if (stored?.mergedIntoId) {
      const duplicateChange = { keptId: stored.mergedIntoId, duplicate: write };
      return { id, outcome: 'unchanged', needsPermission: false, duplicateChange };
    }
    writes.push(write);
    const outcome = stored ? 'updated' : 'added';
    const wasPublished = stored?.status === 'published';
    return { id, outcome, needsPermission, song: write, wasPublished };
  });
  const notifyWrite = async (): Promise<void> => onWrite?.(writes);
  await Promise.all([saveSongs(client, writes), notifyWrite()]);
  return results;
}

async function* prepareBatches(
  records: Iterable<SongRecord> | AsyncIterable<SongRecord>,
  permission?: string,
): AsyncGenerator<PreparedRecord[]> {
  let batch: PreparedRecord[] = [];
  for await (const record of records) {
    batch.push(prepareRecord(record, permission));
    // Reading and preparing are synchronous, and would hold up the database's replies.
    await setImmediate();
    if (batch.length < BATCH_SIZE) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/** Imports valid records, one transaction per batch. Repeating an import writes nothing. */
export async function importSongs(
  database: Database,
  records: Iterable<SongRecord> | AsyncIterable<SongRecord>,
  { permission, onWrite, afterBatch, onProgress }: ImportOptions = {},
): Promise<ImportCounts> {
  const counts: ImportCounts = { added: 0, updated: 0, unchanged: 0, hidden: 0 };
  const seenIds = new Set<string>();
  // The stream prepares the next batch while PostgreSQL writes the current one.
  const batches = Readable.from(prepareBatches(records, permission), { highWaterMark: 1 });
  for await (const batch of batches) {
    const songs = await runTransaction(database, async (client) => {
      const importedSongs = await importSongBatch(client, batch, { onWrite, seenIds });
      return afterBatch ? afterBatch(client, importedSongs) : importedSongs;
    });
    for (const { outcome, needsPermission } of songs) {
      counts[outcome]++;
      if (needsPermission) counts.hidden++;
    }
    onProgress?.({ ...counts });
  }
  // Until autovacuum runs, statements would keep plans that were made for a small table.
  if (counts.added >= BATCH_SIZE)
    await database.query('ANALYZE songs (id, language, status, revision)');
  return counts;
}
