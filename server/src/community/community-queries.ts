import { getPageOffset, PAGE_SIZE } from '@stuti/core/api/paging';
import { HIDING_REPORT_COUNT } from '@stuti/core/community/community-rules';
import {
  createCommunitySetlist,
  createSharedSetlist,
  getPreviewSongIds,
  type AttributedSetlist,
} from '@stuti/core/community/setlist-views';
import type {
  CommunityQuery,
  CommunitySetlist,
  CommunitySort,
  Page,
  SharedSetlist,
} from '@stuti/types';
import type { Queryable } from '../database/pool';
import { SETLIST_COLUMNS } from '../user-data/setlist-queries';
import { loadPublishedSongs } from './setlist-song-queries';

/** `total` counts this far past the start of the page, so its cost does not grow with the table. */
const COUNT_LOOKAHEAD = 1000;

const IS_LISTED = `visibility = 'public' AND report_count < ${HIDING_REPORT_COUNT}`;
const LIST_FILTER = `${IS_LISTED} AND (cardinality($1::text[]) = 0 OR language = ANY($1))`;

const SORT_ORDERS: Record<CommunitySort, string> = {
  newest: 'published_at DESC, id',
  copied: 'copy_count DESC, published_at DESC, id',
};

export const ATTRIBUTED_SETLIST_COLUMNS = `${SETLIST_COLUMNS},
  (SELECT display_name FROM users WHERE users.id = setlists.owner_id) AS "ownerName"`;

export async function listCommunitySetlists(
  database: Queryable,
  { sort, lang, page }: Required<CommunityQuery>,
): Promise<Page<CommunitySetlist>> {
  const offset = getPageOffset(page);
  const [setlists, count] = await Promise.all([
    // The subquery selects the page first, so the items of skipped rows are never read.
    database.query<AttributedSetlist>(
      `SELECT ${ATTRIBUTED_SETLIST_COLUMNS} FROM (
         SELECT * FROM setlists WHERE ${LIST_FILTER} ORDER BY ${SORT_ORDERS[sort]} LIMIT $2 OFFSET $3
       ) setlists ORDER BY ${SORT_ORDERS[sort]}`,
      [lang, PAGE_SIZE, offset],
    ),
    database.query<{ total: number }>(
      `SELECT count(*) AS total FROM (SELECT FROM setlists WHERE ${LIST_FILTER} LIMIT $2) matches`,
      [lang, offset + COUNT_LOOKAHEAD],
    ),
  ]);
  const songs = await loadPublishedSongs(database, setlists.rows.flatMap(getPreviewSongIds));
  const items = setlists.rows.map((setlist) => createCommunitySetlist(setlist, songs));
  return { items, total: count.rows[0].total, page };
}

async function findSharedSetlist(
  database: Queryable,
  condition: string,
  value: string,
): Promise<SharedSetlist | null> {
  const { rows } = await database.query<AttributedSetlist>(
    `SELECT ${ATTRIBUTED_SETLIST_COLUMNS} FROM setlists WHERE ${condition}`,
    [value],
  );
  const [setlist] = rows;
  if (!setlist) return null;
  const songIds = setlist.items.map((item) => item.songId);
  return createSharedSetlist(setlist, await loadPublishedSongs(database, songIds));
}

export function findCommunitySetlist(
  database: Queryable,
  setlistId: string,
): Promise<SharedSetlist | null> {
  return findSharedSetlist(database, `id = $1 AND ${IS_LISTED}`, setlistId);
}

export function findLinkedSetlist(
  database: Queryable,
  token: string,
): Promise<SharedSetlist | null> {
  const condition = 'id = (SELECT setlist_id FROM setlist_links WHERE token = $1)';
  return findSharedSetlist(database, condition, token);
}
