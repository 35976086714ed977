import { planDuplicateUpdate } from '@stuti/core/curation/merge-history';
import type { UpdateConflict } from '@stuti/types';
import { getSongDigest, type ImportedSong } from '../../catalog/import-songs';
import { saveSongs, type SongWrite } from '../../catalog/save-songs';
import type { Queryable } from '../../database/pool';
import { findStoredSong } from '../editor-song-queries';
import { getFingerprint, saveFingerprints } from '../fingerprint-queries';
import { saveSongRevisions } from '../write-song';
import { adjustSetlists } from './adjust-setlists';
import { getImportHash } from './save-merges';
import { getMergeHistory } from './undo-merge';

function saveDuplicate(client: Queryable, duplicate: SongWrite): Promise<void> {
  return saveSongs(client, [{ ...duplicate, status: 'hidden' }]);
}

/** Saves a new version of a merged duplicate, and updates the kept song. A conflict writes nothing. */
export async function updateDuplicate(
  client: Queryable,
  keptId: string,
  duplicate: SongWrite,
): Promise<UpdateConflict | null> {
  const kept = (await findStoredSong(client, keptId))!;
  // Only an editor's action merges away a song that has duplicates of its own.
  if (kept.mergedIntoId) return 'edited';
  const history = await getMergeHistory(client, keptId);
  const isEdited = kept.importHash === null;
  const plan = planDuplicateUpdate({ kept: kept.song, isEdited, history, duplicate });
  if ('conflict' in plan) return plan.conflict;

  const permission = kept.permission ?? duplicate.permission;
  const write = { ...plan.song, permission, importHash: getImportHash(kept, null) };
  await saveSongRevisions(client, [write], { kind: 'merge', editorId: null });
  await saveDuplicate(client, duplicate);
  await client.query('UPDATE song_merges SET result_hash = $2 WHERE kept_id = $1', [
    keptId,
    getSongDigest(plan.song),
  ]);
  await saveFingerprints(client, [{ ...getFingerprint(duplicate), songId: keptId }]);
  await adjustSetlists(client, [{ songId: keptId, before: kept.song, after: plan.song }]);
  return null;
}

/** Applies the changed files of merged duplicates, and returns the batch with their outcomes. */
export async function updateImportedDuplicates(
  client: Queryable,
  importedSongs: ImportedSong[],
): Promise<ImportedSong[]> {
  const writtenIds = new Set(importedSongs.flatMap(({ song }) => song?.id ?? []));
  const results = [...importedSongs];
  for (const [index, importedSong] of importedSongs.entries()) {
    if (!importedSong.duplicateChange) continue;
    const { keptId, duplicate } = importedSong.duplicateChange;
    let conflict: UpdateConflict | null = null;
    // The import merges the duplicates of an updated song again, from their stored versions.
    if (writtenIds.has(keptId) && duplicate.status === 'published')
      await saveDuplicate(client, duplicate);
    else conflict = await updateDuplicate(client, keptId, duplicate);
    results[index] = conflict
      ? { ...importedSong, conflict }
      : { ...importedSong, outcome: 'updated' };
  }
  return results;
}
