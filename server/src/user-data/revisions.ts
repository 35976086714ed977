import { getMinimumRevision } from '@stuti/core/sync/revisions';
import type { Queryable } from '../database/pool';
import { createNotFoundError } from '../http/http-error';

/** A transaction that holds the lock on one user's data. Rows that it writes get `revision`. */
export interface UserTransaction {
  client: Queryable;
  userId: string;
  revision: number;
  /** Read after the lock was taken, so no stored edit is later. */
  now: number;
}

export async function lockUserData(
  client: Queryable,
  userId: string,
  lostCursor?: number,
): Promise<UserTransaction> {
  const { rows } = await client.query<{ revision: number }>(
    `INSERT INTO user_revisions (user_id, revision)
     SELECT id, $2 FROM users WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (user_id) DO UPDATE SET revision = greatest(user_revisions.revision + 1, $2)
     RETURNING revision`,
    [userId, getMinimumRevision(Date.now(), lostCursor)],
  );
  if (rows.length === 0) throw createNotFoundError('User');
  return { client, userId, revision: rows[0].revision, now: Date.now() };
}

/** Whether the user's revisions have skipped `cursor` or not reached it, as after a restore. */
export async function isCursorLost(
  queryable: Queryable,
  userId: string,
  cursor: number,
): Promise<boolean> {
  if (cursor === 0) return false;
  const { rows } = await queryable.query<{ isLost: boolean }>({
    name: 'check-cursor',
    text: `SELECT $2 > coalesce(
             (SELECT previous_revision FROM revision_log WHERE user_id = $1 AND revision > $2
              ORDER BY revision LIMIT 1),
             (SELECT revision FROM user_revisions WHERE user_id = $1),
             0
           ) AS "isLost"`,
    values: [userId, cursor],
  });
  return rows[0].isLost;
}
