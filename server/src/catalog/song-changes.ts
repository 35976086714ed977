import type { SongChanges } from '@stuti/types';
import type { Queryable } from '../database/pool';

export const LATEST_REVISION_EXPRESSION = `greatest(
  (SELECT max(revision) FROM songs WHERE status = 'published'),
  (SELECT max(revision) FROM song_removals),
  0)`;

interface ChangeRequest {
  /** A select list over the table `songs`. */
  columns: string;
  cursor: number;
  limit: number;
  language?: string;
}

/** Reads the changes after `cursor`. One statement gives songs and removals the same snapshot. */
export async function listSongChanges<Item>(
  queryable: Queryable,
  { columns, cursor, limit, language }: ChangeRequest,
): Promise<SongChanges<Item>> {
  const pageClause =
    'revision > $1 AND ($3::text IS NULL OR language = $3) ORDER BY revision LIMIT $2';
  const { rows } = await queryable.query<{ revision: number; removedId: string | null }>(
    `WITH changes AS (
       (SELECT revision, id, NULL::uuid AS removed_id FROM songs WHERE status = 'published' AND ${pageClause})
       UNION ALL
       (SELECT revision, NULL, song_id FROM song_removals WHERE ${pageClause})
       ORDER BY revision LIMIT $2
     )
     SELECT changes.revision, changes.removed_id AS "removedId", ${columns}
     FROM changes LEFT JOIN songs ON songs.id = changes.id
     ORDER BY changes.revision`,
    [cursor, limit, language ?? null],
  );
  const changes: SongChanges<Item> = {
    songs: [],
    removedIds: [],
    cursor,
    hasMore: rows.length === limit,
  };
  for (const { revision, removedId, ...song } of rows) {
    if (removedId) changes.removedIds.push(removedId);
    else changes.songs.push(song as Item);
    changes.cursor = revision;
  }
  return changes;
}

export async function getLatestRevision(queryable: Queryable): Promise<number> {
  const { rows } = await queryable.query<{ revision: number }>({
    name: 'get-latest-revision',
    text: `SELECT ${LATEST_REVISION_EXPRESSION} AS revision`,
  });
  return rows[0].revision;
}
