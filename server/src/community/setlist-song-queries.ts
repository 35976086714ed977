import type { SongLookup } from '@stuti/core/community/setlist-views';
import type { SongSummary } from '@stuti/types';
import { SONG_SUMMARY_COLUMNS } from '../catalog/song-queries';
import type { Queryable } from '../database/pool';

/** A merged song's id maps to the song that was kept. Hidden songs are left out. */
export async function loadPublishedSongs(
  database: Queryable,
  songIds: string[],
): Promise<SongLookup> {
  const { rows } = await database.query<SongSummary & { requestedId: string }>(
    `WITH RECURSIVE merge_chain (requested_id, song_id, next_id) AS (
       SELECT id, id, merged_into_id FROM songs WHERE id = ANY($1)
       UNION
       SELECT requested_id, songs.id, songs.merged_into_id
       FROM merge_chain JOIN songs ON songs.id = next_id
     )
     SELECT requested_id AS "requestedId", ${SONG_SUMMARY_COLUMNS}
     FROM merge_chain JOIN songs ON songs.id = song_id
     WHERE next_id IS NULL AND songs.status = 'published'`,
    [songIds],
  );
  return new Map(rows.map(({ requestedId, ...song }) => [requestedId, song]));
}
