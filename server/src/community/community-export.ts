import type { Queryable } from '../database/pool';

export async function exportCommunityRecords(database: Queryable, userId: string): Promise<object> {
  const reports = await database.query(
    `SELECT setlist_id AS "setlistId", reason, created_at AS "createdAt"
     FROM setlist_reports WHERE user_id = $1 ORDER BY created_at`,
    [userId],
  );
  const links = await database.query(
    `SELECT setlist_id AS "setlistId", token, setlist_links.created_at AS "createdAt"
     FROM setlist_links JOIN setlists ON setlists.id = setlist_id WHERE owner_id = $1`,
    [userId],
  );
  return { setlistReports: reports.rows, setlistLinks: links.rows };
}
