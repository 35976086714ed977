import { runTransaction, type Database, type Queryable } from '../database/pool';
import { createHttpError, createNotFoundError } from '../http/http-error';
import { findVisibleSetlist } from '../user-data/setlist-queries';
import { markSetlistChanged } from '../user-data/setlist-writes';

interface Report {
  setlistId: string;
  userId: string;
  reason: string;
}

async function insertReport(
  client: Queryable,
  { setlistId, userId, reason }: Report,
): Promise<void> {
  // Simultaneous reports run one after another, so each one counts those before it.
  await client.query('SELECT FROM setlists WHERE id = $1 FOR NO KEY UPDATE', [setlistId]);
  const earlierReports = await client.query(
    'SELECT FROM setlist_reports WHERE setlist_id = $1 AND user_id = $2',
    [setlistId, userId],
  );
  if (earlierReports.rowCount) return;

  const setlist = await findVisibleSetlist(client, setlistId, userId);
  if (!setlist) throw createNotFoundError('Setlist');
  if (setlist.ownerId === userId) {
    throw createHttpError('invalid_input', 'An owner cannot report their own setlist.');
  }
  await client.query(
    'INSERT INTO setlist_reports (setlist_id, user_id, reason) VALUES ($1, $2, $3)',
    [setlistId, userId, reason],
  );
  // Counted from the rows, so deleting an account and reporting again adds nothing.
  await client.query(
    `UPDATE setlists SET report_count = (
       SELECT count(*) FROM setlist_reports WHERE setlist_id = $1 AND NOT is_dismissed
     ) WHERE id = $1`,
    [setlistId],
  );
}

/** A member's second report of a setlist succeeds and changes nothing. */
export async function reportSetlist(database: Database, report: Report): Promise<void> {
  await runTransaction(database, (client) => insertReport(client, report));
  await markSetlistChanged(database, report.setlistId);
}
