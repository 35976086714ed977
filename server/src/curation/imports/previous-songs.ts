import type { Queryable } from '../../database/pool';
import { findStoredSongs, type StoredSong } from '../editor-song-queries';

/** What an undo needs to restore a song that an import updated. */
export interface PreviousSong extends StoredSong {
  /** The revision that the song's duplicates were merged into, if it has any. */
  originalUpdatedAt?: string;
}

export async function findPreviousSongs(
  client: Queryable,
  ids: string[],
): Promise<Map<string, PreviousSong>> {
  const songs: Map<string, PreviousSong> = await findStoredSongs(client, ids);
  const { rows } = await client.query<{ id: string; updatedAt: Date }>(
    'SELECT kept_id AS id, original_updated_at AS "updatedAt" FROM song_merges WHERE kept_id = ANY ($1)',
    [ids],
  );
  for (const { id, updatedAt } of rows) songs.get(id)!.originalUpdatedAt = updatedAt.toISOString();
  return songs;
}

/** Restores the permission and the merge history, which saving the previous version leaves alone. */
export async function restoreImportState(
  client: Queryable,
  { song, permission, originalUpdatedAt }: PreviousSong,
): Promise<void> {
  await client.query('UPDATE songs SET permission = $2 WHERE id = $1', [song.id, permission]);
  if (!originalUpdatedAt) return;
  await client.query('UPDATE song_merges SET original_updated_at = $2 WHERE kept_id = $1', [
    song.id,
    originalUpdatedAt,
  ]);
}
