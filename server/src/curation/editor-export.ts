import type { Queryable } from '../database/pool';

/** The catalog changes that name an editor, for the export of their account. */
export async function exportEditorRecords(database: Queryable, userId: string): Promise<object> {
  const revisions = await database.query(
    `SELECT song_id AS "songId", kind, song_updated_at AS "createdAt"
     FROM song_revisions WHERE editor_id = $1 ORDER BY song_updated_at`,
    [userId],
  );
  const batches = await database.query(
    `SELECT id, name, status, permission, created_at AS "createdAt"
     FROM import_batches WHERE editor_id = $1 ORDER BY created_at`,
    [userId],
  );
  return { songRevisions: revisions.rows, importBatches: batches.rows };
}
