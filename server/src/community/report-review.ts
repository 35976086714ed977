import { HIDING_REPORT_COUNT } from '@stuti/core/community/community-rules';
import { createSharedSetlist, type AttributedSetlist } from '@stuti/core/community/setlist-views';
import type { ReportedSetlist } from '@stuti/types';
import { runTransaction, type Database, type Queryable } from '../database/pool';
import { createNotFoundError } from '../http/http-error';
import { markSetlistChanged, updateSetlist } from '../user-data/setlist-writes';
import { ATTRIBUTED_SETLIST_COLUMNS } from './community-queries';
import { loadPublishedSongs } from './setlist-song-queries';

const MAX_LISTED_COUNT = 100;
const AWAITS_REVIEW = `visibility = 'public' AND report_count >= ${HIDING_REPORT_COUNT}`;

/** The public setlists that reports have hidden, oldest first. */
export async function listReportedSetlists(database: Queryable): Promise<ReportedSetlist[]> {
  const { rows } = await database.query<AttributedSetlist & { reasons: string[] }>(
    `SELECT ${ATTRIBUTED_SETLIST_COLUMNS}, ARRAY(
       SELECT reason FROM setlist_reports
       WHERE setlist_id = setlists.id AND NOT is_dismissed AND reason <> '' ORDER BY created_at
     ) AS reasons
     FROM setlists WHERE ${AWAITS_REVIEW} ORDER BY published_at LIMIT $1`,
    [MAX_LISTED_COUNT],
  );
  const songIds = rows.flatMap((setlist) => setlist.items.map((item) => item.songId));
  const songs = await loadPublishedSongs(database, songIds);
  return rows.map((setlist) => ({
    ...createSharedSetlist(setlist, songs),
    reportCount: setlist.reportCount,
    reasons: setlist.reasons,
  }));
}

/** Dismisses the reports, so the setlist is listed again. Throws 404 unless it awaits review. */
export async function restoreReportedSetlist(
  database: Queryable,
  setlistId: string,
): Promise<void> {
  const { rowCount } = await database.query(
    `WITH restored AS (
       UPDATE setlists SET report_count = 0 WHERE id = $1 AND ${AWAITS_REVIEW} RETURNING id
     ), dismissed AS (
       UPDATE setlist_reports SET is_dismissed = true WHERE setlist_id IN (SELECT id FROM restored)
     )
     SELECT id FROM restored`,
    [setlistId],
  );
  if (!rowCount) throw createNotFoundError('Reported setlist');
  await markSetlistChanged(database, setlistId);
}

/**
 * Makes the setlist private. Its reports stay open, so publishing it again returns it to the
 * review queue and not to the community. Throws 404 unless it awaits review.
 */
export async function unpublishReportedSetlist(
  database: Database,
  setlistId: string,
): Promise<void> {
  await runTransaction(database, async (client) => {
    const { rows } = await client.query<{ ownerId: string }>(
      `SELECT owner_id AS "ownerId" FROM setlists WHERE id = $1 AND ${AWAITS_REVIEW}`,
      [setlistId],
    );
    if (rows.length === 0) throw createNotFoundError('Reported setlist');
    await updateSetlist(client, rows[0].ownerId, setlistId, { visibility: 'private' });
  });
}
