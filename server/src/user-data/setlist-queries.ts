import { SETLIST_PAGE_SIZE } from '@stuti/core/setlists/setlist-limits';
import { getVisibleSetlist } from '@stuti/core/setlists/setlist-privacy';
import type { Page, Setlist, SyncedSetlist } from '@stuti/types';
import type { Database, Queryable } from '../database/pool';
import { queryPage } from '../database/query-page';
import { formatTimestampSql } from '../database/timestamp-sql';

/** A select list over `setlists` that yields a whole setlist, so any number takes one statement. */
export const SETLIST_COLUMNS = `
  setlists.id, setlists.owner_id AS "ownerId", setlists.name, setlists.service_date AS "serviceDate",
  setlists.notes, setlists.shares_notes AS "sharesNotes", setlists.visibility, setlists.language,
  setlists.copied_from_id AS "copiedFromId", setlists.copy_count AS "copyCount",
  setlists.report_count AS "reportCount",
  ${formatTimestampSql('setlists.updated_at')} AS "updatedAt",
  array_to_json(ARRAY(
    SELECT item FROM (
      SELECT id, song_id AS "songId", position, sort_key AS "sortKey",
        key_override AS "keyOverride", note, section_order AS "order"
      FROM setlist_items WHERE setlist_id = setlists.id
    ) item ORDER BY position
  )) AS items`;

const OWNED_SETLISTS = 'FROM setlists WHERE owner_id = $1';
const LATEST_EDIT_FIRST = 'updated_at DESC, id';

export async function findSetlist(queryable: Queryable, id: string): Promise<SyncedSetlist | null> {
  const { rows } = await queryable.query<SyncedSetlist>(
    `SELECT ${SETLIST_COLUMNS} FROM setlists WHERE id = $1`,
    [id],
  );
  return rows[0] ?? null;
}

export async function findVisibleSetlist(
  queryable: Queryable,
  id: string,
  viewerId: string | null,
): Promise<Setlist | null> {
  const setlist = await findSetlist(queryable, id);
  return setlist && getVisibleSetlist(setlist, viewerId);
}

export async function listSetlists(queryable: Queryable, ownerId: string): Promise<Setlist[]> {
  const { rows } = await queryable.query<Setlist>(
    `SELECT ${SETLIST_COLUMNS} ${OWNED_SETLISTS} ORDER BY ${LATEST_EDIT_FIRST}`,
    [ownerId],
  );
  return rows;
}

export function listSetlistPage(
  database: Database,
  ownerId: string,
  page: number,
): Promise<Page<Setlist>> {
  const query = {
    columns: SETLIST_COLUMNS,
    source: OWNED_SETLISTS,
    order: LATEST_EDIT_FIRST,
    values: [ownerId],
    pageSize: SETLIST_PAGE_SIZE,
  };
  return queryPage(database, query, page);
}
