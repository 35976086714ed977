import type { SongMerge } from '@stuti/core/curation/plan-merges';
import type { Song } from '@stuti/types';
import { getSongDigest } from '../../catalog/import-songs';
import type { SongWrite } from '../../catalog/save-songs';
import type { Queryable } from '../../database/pool';
import { findStoredSongs, type StoredSong } from '../editor-song-queries';
import { saveSongRevisions } from '../write-song';
import { inheritPairs } from './pair-queries';

/** A change by a rule keeps the digest, so the song still follows the file that it came from. */
export function getImportHash(stored: StoredSong, editorId: string | null): string | undefined {
  return editorId ? undefined : (stored.importHash ?? undefined);
}

async function linkDuplicates(
  client: Queryable,
  merges: SongMerge[],
  storedSongs: Map<string, StoredSong>,
): Promise<void> {
  const links = merges.flatMap(({ kept, duplicates, merged }) =>
    duplicates.map(({ id }) => ({
      id,
      keptId: kept.id,
      updatedAt: storedSongs.get(kept.id)!.song.updatedAt,
      hash: getSongDigest(merged),
    })),
  );
  await client.query(
    `INSERT INTO song_merges
       (duplicate_id, kept_id, base_updated_at, result_hash, original_updated_at)
     SELECT *, coalesce(
       (SELECT min(original_updated_at) FROM song_merges WHERE kept_id = "keptId"), "updatedAt"
     )
     FROM json_to_recordset($1) AS link (id uuid, "keptId" uuid, "updatedAt" timestamptz, hash text)`,
    [JSON.stringify(links)],
  );
  const duplicateIds = links.map(({ id }) => id);
  await client.query(
    `UPDATE songs
     SET status = 'hidden', merged_into_id = (SELECT kept_id FROM song_merges WHERE duplicate_id = id)
     WHERE id = ANY ($1)`,
    [duplicateIds],
  );
  await inheritPairs(client, duplicateIds);
}

/** Publishes merged songs again, and leaves the kept songs as they are. */
export async function unlinkDuplicates(client: Queryable, duplicateIds: string[]): Promise<void> {
  await client.query('DELETE FROM song_merges WHERE duplicate_id = ANY ($1)', [duplicateIds]);
  await client.query(
    "UPDATE songs SET status = 'published', merged_into_id = NULL WHERE id = ANY ($1)",
    [duplicateIds],
  );
}

/** `editorId` is null for automatic merges. */
export async function saveMerges(
  client: Queryable,
  merges: SongMerge[],
  editorId: string | null,
): Promise<void> {
  if (merges.length === 0) return;
  const songs = merges.flatMap(({ kept, duplicates }) => [kept, ...duplicates]);
  const storedSongs = await findStoredSongs(
    client,
    songs.map(({ id }) => id),
  );
  const getPermission = ({ id }: Song): string | null => storedSongs.get(id)!.permission;
  const writes = merges.map(({ kept, duplicates, merged }): SongWrite => ({
    ...merged,
    permission: [kept, ...duplicates].map(getPermission).find(Boolean),
    importHash: getImportHash(storedSongs.get(kept.id)!, editorId),
  }));
  await saveSongRevisions(client, writes, { kind: 'merge', editorId });
  await linkDuplicates(client, merges, storedSongs);
}
