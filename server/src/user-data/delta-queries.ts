import { SETLISTS_PER_RESPONSE } from '@stuti/core/sync/sync-limits';
import type { SyncDelta } from '@stuti/types';
import type { Queryable } from '../database/pool';
import { FAVORITE_COLUMNS } from './favorite-queries';
import { SETLIST_RECORD_COLUMNS } from './setlist-records';

const IS_IN_RANGE = 'revision > $2 AND revision <= bounds.cursor';

// One statement reads one snapshot, so the records and the cursor agree.
const DELTA_SQL = `
  WITH latest AS (
    SELECT coalesce(max(revision), 0) AS cursor FROM user_revisions WHERE user_id = $1
  ), bounds AS MATERIALIZED (
    SELECT least(latest.cursor, (
      SELECT revision FROM setlists WHERE owner_id = $1 AND revision > $2
      ORDER BY revision OFFSET ${SETLISTS_PER_RESPONSE - 1} LIMIT 1
    )) AS cursor FROM latest
  )
  SELECT greatest(bounds.cursor, $2) AS cursor, bounds.cursor < latest.cursor AS "hasMore",
    array_to_json(ARRAY(SELECT setlist FROM (
      SELECT ${SETLIST_RECORD_COLUMNS} FROM setlists WHERE owner_id = $1 AND ${IS_IN_RANGE}
    ) setlist)) AS setlists,
    ARRAY(
      SELECT setlist_id FROM setlist_tombstones WHERE user_id = $1 AND ${IS_IN_RANGE}
    ) AS "deletedSetlistIds",
    array_to_json(ARRAY(SELECT favorite FROM (
      SELECT ${FAVORITE_COLUMNS} FROM favorites WHERE user_id = $1 AND ${IS_IN_RANGE}
    ) favorite)) AS favorites,
    array_to_json(ARRAY(SELECT history FROM (
      SELECT kind, entries FROM history_lists WHERE user_id = $1 AND ${IS_IN_RANGE}
    ) history)) AS histories
  FROM bounds, latest`;

export async function loadDelta(
  queryable: Queryable,
  userId: string,
  cursor: number,
): Promise<SyncDelta> {
  const { rows } = await queryable.query<SyncDelta>({
    name: 'load-delta',
    text: DELTA_SQL,
    values: [userId, cursor],
  });
  return rows[0];
}
