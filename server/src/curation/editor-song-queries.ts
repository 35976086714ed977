import type {
  EditorSong,
  HiddenSong,
  HiddenSongQuery,
  Page,
  Song,
  SongRevision,
  SongSummary,
} from '@stuti/types';
import { findSong, SONG_COLUMNS, SONG_SUMMARY_COLUMNS } from '../catalog/song-queries';
import type { Database, Queryable } from '../database/pool';
import { queryPage } from '../database/query-page';
import { createNotFoundError } from '../http/http-error';

/** A row of `songs`, whether published, hidden or merged. */
export interface StoredSong {
  song: Song;
  permission: string | null;
  /** Null once an editor has saved the song. */
  importHash: string | null;
  mergedIntoId: string | null;
}

export async function findStoredSongs(
  client: Queryable,
  ids: string[],
): Promise<Map<string, StoredSong>> {
  const { rows } = await client.query<Song & Omit<StoredSong, 'song'>>(
    `SELECT ${SONG_COLUMNS}, permission, import_hash AS "importHash", merged_into_id AS "mergedIntoId"
     FROM songs WHERE id = ANY ($1)`,
    [ids],
  );
  return new Map(
    rows.map(({ permission, importHash, mergedIntoId, ...song }) => [
      song.id,
      { song, permission, importHash, mergedIntoId },
    ]),
  );
}

export async function findStoredSong(
  client: Queryable,
  id: string,
): Promise<StoredSong | undefined> {
  return (await findStoredSongs(client, [id])).get(id);
}

/** A merged id gives the kept song. */
export async function getEditorSong(client: Queryable, id: string): Promise<EditorSong> {
  const song = await findSong(client, id, { includeHidden: true });
  if (!song) throw createNotFoundError('Song');
  const storedSong = await findStoredSong(client, song.id);
  const { rows: mergedSongs } = await client.query<SongSummary>(
    `SELECT ${SONG_SUMMARY_COLUMNS} FROM song_merges JOIN songs ON songs.id = duplicate_id
     WHERE kept_id = $1 ORDER BY sequence`,
    [song.id],
  );
  return { song, permission: storedSong?.permission ?? null, mergedSongs };
}

export function listHiddenSongs(
  database: Database,
  { q, page }: Required<HiddenSongQuery>,
): Promise<Page<HiddenSong>> {
  const query = {
    columns: `${SONG_SUMMARY_COLUMNS}, rights`,
    source: `FROM songs
      WHERE status = 'hidden' AND merged_into_id IS NULL AND strpos(lower(title), lower($1)) > 0`,
    order: 'updated_at DESC, id',
    values: [q],
  };
  return queryPage(database, query, page);
}

export function listRevisions(
  database: Database,
  songId: string,
  page: number,
): Promise<Page<SongRevision>> {
  const query = {
    columns: `kind, nullif(users.display_name, '') AS "editorName", song,
      lag(song) OVER (ORDER BY song_updated_at) AS "previousSong"`,
    source: 'FROM song_revisions LEFT JOIN users ON users.id = editor_id WHERE song_id = $1',
    order: 'song_updated_at DESC',
    values: [songId],
  };
  return queryPage(database, query, page);
}

export async function getRevisionSong(
  client: Queryable,
  songId: string,
  updatedAt: string | Date,
): Promise<Song> {
  const { rows } = await client.query<{ song: Song }>(
    'SELECT song FROM song_revisions WHERE song_id = $1 AND song_updated_at = $2',
    [songId, updatedAt],
  );
  if (rows.length === 0) throw createNotFoundError('Revision');
  return rows[0].song;
}
