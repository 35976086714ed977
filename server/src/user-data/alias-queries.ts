import type { SongAlias } from '@stuti/types';
import type { Queryable } from '../database/pool';

/** The songs that were merged into `songId`, directly or through another song. */
export async function listSongAliases(queryable: Queryable, songId: string): Promise<SongAlias[]> {
  const { rows } = await queryable.query<SongAlias>(
    `WITH RECURSIVE aliases AS (
       SELECT id FROM songs WHERE merged_into_id = $1
       UNION
       SELECT songs.id FROM aliases JOIN songs ON merged_into_id = aliases.id
     )
     SELECT id FROM aliases ORDER BY id`,
    [songId],
  );
  return rows;
}
