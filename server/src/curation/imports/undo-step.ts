import { IMPORT_STEP_SIZE, UNDOABLE_STATUSES } from '@stuti/core/curation/import-entries';
import type { ImportEntryOutcome } from '@stuti/types';
import { lockCatalog, type SongWrite } from '../../catalog/save-songs';
import type { Queryable } from '../../database/pool';
import { undoMerge } from '../duplicates/undo-merge';
import { updateDuplicate } from '../duplicates/update-duplicates';
import { findStoredSong, type StoredSong } from '../editor-song-queries';
import { deleteFingerprint, getFingerprint } from '../fingerprint-queries';
import { saveSongRevisions } from '../write-song';
import { lockBatch, updateBatch } from './batch-queries';
import { restoreImportState, type PreviousSong } from './previous-songs';

interface ImportedEntry {
  batchId: string;
  index: number;
  outcome: ImportEntryOutcome;
  songId: string;
  importHash: string;
  previous: PreviousSong | null;
}

async function isSongUsed(client: Queryable, songId: string): Promise<boolean> {
  const { rows } = await client.query<{ isUsed: boolean }>(
    `SELECT EXISTS (SELECT FROM setlist_items WHERE song_id = $1)
       OR EXISTS (SELECT FROM favorites WHERE song_id = $1 AND is_favorite)
       OR EXISTS (SELECT FROM submissions WHERE song_id = $1) AS "isUsed"`,
    [songId],
  );
  return rows[0].isUsed;
}

/** Removed favorites are tombstones that devices still need, and they reference the song's row. */
async function isSongReferenced(client: Queryable, songId: string): Promise<boolean> {
  const { rows } = await client.query<{ isReferenced: boolean }>(
    `SELECT EXISTS (SELECT FROM song_merges WHERE kept_id = $1)
       OR EXISTS (SELECT FROM favorites WHERE song_id = $1) AS "isReferenced"`,
    [songId],
  );
  return rows[0].isReferenced;
}

/** A merge stays when an editor has built on it, or when people use the song that the batch made. */
async function isMergeNeeded(
  client: Queryable,
  entry: ImportedEntry,
  keptId: string,
): Promise<boolean> {
  const { rows } = await client.query<{ isEdited: boolean; isFromBatch: boolean }>(
    `SELECT EXISTS (
         SELECT FROM song_revisions
         WHERE song_id = kept_id AND song_updated_at > base_updated_at
           AND kind IN ('edit', 'correction', 'revert')
       ) AS "isEdited",
       EXISTS (
         SELECT FROM import_entries WHERE batch_id = $2 AND song_id = kept_id AND outcome = 'added'
       ) AS "isFromBatch"
     FROM song_merges WHERE duplicate_id = $1`,
    [entry.songId, entry.batchId],
  );
  return rows[0].isEdited || (rows[0].isFromBatch && (await isSongUsed(client, keptId)));
}

async function canUndoEntry(
  client: Queryable,
  entry: ImportedEntry,
  stored: StoredSong,
): Promise<boolean> {
  const { songId, previous } = entry;
  const isMerged = stored.mergedIntoId !== null;
  if (isMerged !== (entry.outcome === 'merged')) return false;
  if (stored.mergedIntoId && (await isMergeNeeded(client, entry, stored.mergedIntoId)))
    return false;
  if (previous?.song.status === 'published') return true;
  return !(await isSongUsed(client, songId)) && !(await isSongReferenced(client, songId));
}

function toSongWrite({ song, importHash }: StoredSong): SongWrite {
  return { ...song, importHash: importHash ?? undefined };
}

/** Gives a song that was already merged its previous version. The merge itself stays. */
async function restoreDuplicate(
  client: Queryable,
  { mergedIntoId }: StoredSong,
  previous: PreviousSong,
): Promise<boolean> {
  if (!mergedIntoId) return false;
  const conflict = await updateDuplicate(client, mergedIntoId, toSongWrite(previous));
  if (!conflict) await restoreImportState(client, previous);
  return !conflict;
}

/** Returns false, and writes nothing, when the song must be retained. */
async function undoEntry(
  client: Queryable,
  entry: ImportedEntry,
  stored: StoredSong,
): Promise<boolean> {
  const { songId, previous } = entry;
  if (stored.importHash !== entry.importHash) return false;
  if (previous?.mergedIntoId) return restoreDuplicate(client, stored, previous);
  if (!(await canUndoEntry(client, entry, stored))) return false;
  if (stored.mergedIntoId) await undoMerge(client, stored.mergedIntoId, songId, null);
  if (previous) {
    await saveSongRevisions(client, [toSongWrite(previous)], { kind: 'revert', editorId: null });
    await restoreImportState(client, previous);
  } else {
    await deleteFingerprint(client, getFingerprint(stored.song));
    await client.query('DELETE FROM songs WHERE id = $1', [songId]);
  }
  return true;
}

/** Undoes the latest songs of a batch. A song that has since been changed or used is retained. */
export async function runUndoStep(client: Queryable, batchId: string): Promise<void> {
  await lockCatalog(client);
  const { permission } = await lockBatch(client, batchId, UNDOABLE_STATUSES);
  const { rows: entries } = await client.query<ImportedEntry>(
    `SELECT batch_id AS "batchId", index, outcome, song_id AS "songId", import_hash AS "importHash",
       previous_song AS previous
     FROM import_entries
     WHERE batch_id = $1 AND import_hash IS NOT NULL AND outcome NOT IN ('undone', 'retained')
     ORDER BY index DESC LIMIT $2`,
    [batchId, IMPORT_STEP_SIZE],
  );
  for (const entry of entries) {
    const stored = await findStoredSong(client, entry.songId);
    const isRetained = stored && !(await undoEntry(client, entry, stored));
    await client.query(
      'UPDATE import_entries SET outcome = $3, song_id = $4 WHERE batch_id = $1 AND index = $2',
      [batchId, entry.index, isRetained ? 'retained' : 'undone', isRetained ? entry.songId : null],
    );
  }
  const status = entries.length < IMPORT_STEP_SIZE ? 'undone' : 'undoing';
  await updateBatch(client, batchId, { status, permission });
}
