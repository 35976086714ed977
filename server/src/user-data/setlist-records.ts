import type { SetlistRecord } from '@stuti/core/sync/user-data';
import type { Queryable } from '../database/pool';
import { createHttpError } from '../http/http-error';
import type { UserTransaction } from './revisions';
import { SETLIST_COLUMNS } from './setlist-queries';

export const SETLIST_RECORD_COLUMNS = `${SETLIST_COLUMNS},
  field_times AS "fieldTimes", removed_item_ids AS "removedItemIds"`;

/** Loads setlists of any owner, with their merge metadata. */
export async function loadSetlistRecords(
  queryable: Queryable,
  ids: string[],
): Promise<SetlistRecord[]> {
  if (ids.length === 0) return [];
  const { rows } = await queryable.query<SetlistRecord>(
    `SELECT ${SETLIST_RECORD_COLUMNS} FROM setlists WHERE id = ANY($1)`,
    [ids],
  );
  return rows;
}

export async function loadDeletedSetlistIds(
  { client, userId }: UserTransaction,
  ids: string[],
): Promise<string[]> {
  if (ids.length === 0) return [];
  const { rows } = await client.query<{ id: string }>(
    'SELECT setlist_id AS id FROM setlist_tombstones WHERE user_id = $1 AND setlist_id = ANY($2)',
    [userId, ids],
  );
  return rows.map(({ id }) => id);
}

// copy_count and report_count are left out, because other users' requests write them.
const UPSERT_SETLISTS_SQL = `
  INSERT INTO setlists (id, owner_id, name, service_date, notes, shares_notes, visibility, language,
    field_times, removed_item_ids, revision, published_at, updated_at)
  SELECT id, $1, name, "serviceDate", notes, "sharesNotes", visibility, language,
    coalesce("fieldTimes", '{}'), coalesce("removedItemIds", '{}'), $2,
    CASE WHEN visibility = 'public' THEN now() END, "updatedAt"
  FROM json_to_recordset($3) AS setlist (id uuid, name text, "serviceDate" date, notes text,
    "sharesNotes" boolean, visibility text, language text, "fieldTimes" jsonb,
    "removedItemIds" uuid[], "updatedAt" timestamptz)
  ON CONFLICT (id) DO UPDATE SET
    name = excluded.name, service_date = excluded.service_date, notes = excluded.notes,
    shares_notes = excluded.shares_notes, visibility = excluded.visibility,
    language = excluded.language, field_times = excluded.field_times,
    removed_item_ids = excluded.removed_item_ids, revision = excluded.revision,
    published_at = coalesce(setlists.published_at, excluded.published_at),
    updated_at = excluded.updated_at
  WHERE setlists.owner_id = excluded.owner_id`;

const REPLACE_ITEMS_SQL = `
  WITH item AS (
    SELECT * FROM json_to_recordset($2) AS item ("setlistId" uuid, id uuid, "songId" uuid,
      "sortKey" text, position integer, "keyOverride" text, note text, "order" text[])
  ), removal AS (
    DELETE FROM setlist_items
    WHERE setlist_id = ANY($1) AND (setlist_id, id) NOT IN (SELECT "setlistId", id FROM item)
  )
  INSERT INTO setlist_items
    (setlist_id, id, song_id, sort_key, position, key_override, note, section_order)
  SELECT * FROM item
  ON CONFLICT (setlist_id, id) DO UPDATE SET
    sort_key = excluded.sort_key, position = excluded.position,
    key_override = excluded.key_override, note = excluded.note,
    section_order = excluded.section_order
  WHERE setlist_items IS DISTINCT FROM excluded`;

export async function saveSetlistRecords(
  { client, userId, revision }: UserTransaction,
  setlists: SetlistRecord[],
): Promise<void> {
  if (setlists.length === 0) return;
  const setlistRows = setlists.map((setlist) => ({ ...setlist, items: undefined }));
  const { rowCount } = await client.query(UPSERT_SETLISTS_SQL, [
    userId,
    revision,
    JSON.stringify(setlistRows),
  ]);
  // Another user created a setlist with the same id after this transaction looked for it.
  if (rowCount !== setlists.length) throw createHttpError('setlist_id_taken');
  const itemRows = setlists.flatMap(({ id, items }) =>
    items.map((item) => ({ ...item, setlistId: id })),
  );
  await client.query(REPLACE_ITEMS_SQL, [setlists.map(({ id }) => id), JSON.stringify(itemRows)]);
}

export async function deleteSetlistRecords(
  { client, userId, revision }: UserTransaction,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  await client.query(
    `WITH deletion AS (DELETE FROM setlists WHERE owner_id = $1 AND id = ANY($3::uuid[]))
     INSERT INTO setlist_tombstones (user_id, setlist_id, revision) SELECT $1, unnest($3::uuid[]), $2`,
    [userId, revision, ids],
  );
}
