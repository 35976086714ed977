import { createSongAlias, type KeyedSong } from '@stuti/core/sync/song-alias';
import type { SongAlias } from '@stuti/types';
import type { Queryable } from '../database/pool';

/** The songs that were merged into `song`, directly or through another song. */
export async function listSongAliases(queryable: Queryable, song: KeyedSong): Promise<SongAlias[]> {
  const { rows } = await queryable.query<KeyedSong>(
    `WITH RECURSIVE aliases AS (
       SELECT id, original_key FROM songs WHERE merged_into_id = $1
       UNION
       SELECT songs.id, songs.original_key FROM aliases JOIN songs ON merged_into_id = aliases.id
     )
     SELECT id, original_key AS "originalKey" FROM aliases ORDER BY id`,
    [song.id],
  );
  return rows.map((row) => createSongAlias(row, song));
}
