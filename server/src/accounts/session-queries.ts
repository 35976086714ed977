import type { Role } from '@stuti/types';
import type { Queryable } from '../database/pool';
import type { RefreshClaims } from './tokens';

/** Each refresh restarts this interval. */
export const SESSION_IDLE_LIFETIME = '180 days';

export interface Caller {
  userId: string;
  role: Role;
  sessionId: string;
}

export async function insertSession(database: Queryable, userId: string): Promise<string> {
  const { rows } = await database.query<{ id: string }>(
    'INSERT INTO auth_sessions (user_id, expires_at) VALUES ($1, now() + $2) RETURNING id',
    [userId, SESSION_IDLE_LIFETIME],
  );
  return rows[0].id;
}

export async function findSessionCaller(
  database: Queryable,
  sessionId: string,
): Promise<Caller | null> {
  const { rows } = await database.query<Caller>({
    name: 'find-session-caller',
    text: `SELECT users.id AS "userId", users.role, auth_sessions.id AS "sessionId"
           FROM auth_sessions JOIN users ON users.id = auth_sessions.user_id
           WHERE auth_sessions.id = $1`,
    values: [sessionId],
  });
  return rows[0] ?? null;
}

/**
 * Records the use of a refresh token and returns its user's id, or null for a retired token.
 * The token used last stays valid until a successor is used, so a lost reply can be retried.
 */
export async function recordRefresh(
  database: Queryable,
  { sessionId, generation, tokenId }: RefreshClaims,
): Promise<string | null> {
  const { rows } = await database.query<{ userId: string }>(
    `UPDATE auth_sessions
     SET used_generation = $2, used_token_id = $3, expires_at = now() + $4
     WHERE id = $1 AND expires_at > now() AND (used_generation < $2 OR used_token_id = $3)
     RETURNING user_id AS "userId"`,
    [sessionId, generation, tokenId, SESSION_IDLE_LIFETIME],
  );
  return rows[0]?.userId ?? null;
}

export async function deleteSession(database: Queryable, sessionId: string): Promise<void> {
  await database.query('DELETE FROM auth_sessions WHERE id = $1', [sessionId]);
}

export async function exportSessions(database: Queryable, userId: string): Promise<object> {
  const { rows } = await database.query(
    `SELECT created_at AS "createdAt", expires_at AS "expiresAt"
     FROM auth_sessions WHERE user_id = $1 ORDER BY created_at`,
    [userId],
  );
  return { signIns: rows };
}
