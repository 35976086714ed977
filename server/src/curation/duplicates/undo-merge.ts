import { unmergeSong, type MergeHistory } from '@stuti/core/curation/merge-history';
import type { Song } from '@stuti/types';
import type { Queryable } from '../../database/pool';
import { findStoredSong, findStoredSongs, getRevisionSong } from '../editor-song-queries';
import { getFingerprint, saveFingerprints } from '../fingerprint-queries';
import { saveSongRevisions } from '../write-song';
import { adjustSetlists } from './adjust-setlists';
import { saveDistinctPair } from './pair-queries';
import { getImportHash, unlinkDuplicates } from './save-merges';

export async function getMergeHistory(client: Queryable, keptId: string): Promise<MergeHistory> {
  const { rows } = await client.query<{ id: string; originalUpdatedAt: Date }>(
    `SELECT duplicate_id AS id, original_updated_at AS "originalUpdatedAt"
     FROM song_merges WHERE kept_id = $1 ORDER BY sequence`,
    [keptId],
  );
  const storedSongs = await findStoredSongs(
    client,
    rows.map(({ id }) => id),
  );
  return {
    original: await getRevisionSong(client, keptId, rows[0].originalUpdatedAt),
    duplicates: rows.map(({ id }) => storedSongs.get(id)!.song),
  };
}

/** Makes a merged song a song of its own again. `editorId` is null when an import is undone. */
export async function undoMerge(
  client: Queryable,
  keptId: string,
  duplicateId: string,
  editorId: string | null,
): Promise<void> {
  const kept = (await findStoredSong(client, keptId))!;
  const history = await getMergeHistory(client, keptId);
  const duplicate = history.duplicates.find(({ id }) => id === duplicateId)!;
  const unmerged = unmergeSong(kept.song, history, duplicateId);
  const write = { ...unmerged, importHash: getImportHash(kept, editorId) };
  await saveSongRevisions(client, [write], { kind: 'unmerge', editorId });
  await unlinkDuplicates(client, [duplicateId]);
  // Hiding the kept song hid these words too.
  if (kept.song.status === 'hidden') {
    await saveSongRevisions(client, [{ ...duplicate, status: 'hidden' }], {
      kind: 'hide',
      editorId,
    });
  }
  await saveFingerprints(client, [getFingerprint(duplicate)]);
  await adjustSetlists(client, [
    { songId: keptId, before: kept.song, after: unmerged },
    { songId: duplicateId, before: kept.song, after: duplicate },
  ]);
}

/** Undoes a merge, and records that the two songs are different. */
export async function separateDuplicate(
  client: Queryable,
  keptId: string,
  duplicateId: string,
  editorId: string,
): Promise<void> {
  await undoMerge(client, keptId, duplicateId, editorId);
  await saveDistinctPair(client, [keptId, duplicateId]);
}

/** Separates the songs merged after a revision, whose words going back to it would lose. */
export async function separateLaterDuplicates(
  client: Queryable,
  revisionSong: Song,
  editorId: string,
): Promise<void> {
  const { rows } = await client.query<{ id: string }>(
    `SELECT duplicate_id AS id FROM song_merges
     WHERE kept_id = $1 AND base_updated_at >= $2 ORDER BY sequence DESC`,
    [revisionSong.id, revisionSong.updatedAt],
  );
  for (const { id } of rows) await separateDuplicate(client, revisionSong.id, id, editorId);
}
