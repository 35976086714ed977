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

export async function lockUserData(client: Queryable, userId: string): Promise<UserTransaction> {
  // A revision is at least the current time, so that writes made after restoring a backup still
  // pass the cursors that devices hold.
  const { rows } = await client.query<{ revision: number }>(
    `INSERT INTO user_revisions (user_id, revision)
     SELECT id, $2 FROM users WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (user_id) DO UPDATE SET revision = greatest(user_revisions.revision + 1, $2)
     RETURNING revision`,
    [userId, Date.now()],
  );
  if (rows.length === 0) throw createNotFoundError('User');
  return { client, userId, revision: rows[0].revision, now: Date.now() };
}
