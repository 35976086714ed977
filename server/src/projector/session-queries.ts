import { createSessionCode, SESSION_LIFETIME_MS } from '@stuti/core/projector/session-code';
import type { ProjectorState } from '@stuti/types';
import type { Queryable } from '../database/pool';

export interface ProjectorSession {
  code: string;
  hostUserId: string;
  state: ProjectorState;
  /** Milliseconds since the epoch. */
  expiresAt: number;
}

const SESSION_COLUMNS = `code, host_user_id AS "hostUserId", state,
  (extract(epoch FROM expires_at) * 1000)::bigint AS "expiresAt"`;

export async function insertSession(
  database: Queryable,
  values: { hostUserId: string; setlistId: string | null; state: ProjectorState },
): Promise<ProjectorSession> {
  const { rows } = await database.query<ProjectorSession>(
    `INSERT INTO projector_sessions (code, host_user_id, setlist_id, state, expires_at)
     VALUES ($1, $2, $3, $4, now() + $5 * interval '1 millisecond')
     ON CONFLICT (code) DO NOTHING
     RETURNING ${SESSION_COLUMNS}`,
    [createSessionCode(), values.hostUserId, values.setlistId, values.state, SESSION_LIFETIME_MS],
  );
  // No row means that the random code is taken.
  return rows[0] ?? insertSession(database, values);
}

/** Returns the sessions among `codes` that have not expired. */
export async function findSessions(
  database: Queryable,
  codes: string[],
): Promise<ProjectorSession[]> {
  const { rows } = await database.query<ProjectorSession>(
    `SELECT ${SESSION_COLUMNS} FROM projector_sessions WHERE code = ANY($1) AND expires_at > now()`,
    [codes],
  );
  return rows;
}

export async function findLatestSessionCode(
  database: Queryable,
  hostUserId: string,
): Promise<string | undefined> {
  const { rows } = await database.query<{ code: string }>(
    'SELECT code FROM projector_sessions WHERE host_user_id = $1 ORDER BY expires_at DESC LIMIT 1',
    [hostUserId],
  );
  return rows[0]?.code;
}

/** Stores each session's state, unless the stored one has a higher sequence. */
export async function updateSessionStates(
  database: Queryable,
  sessions: ProjectorSession[],
): Promise<void> {
  await database.query({
    name: 'update-projector-states',
    text: `UPDATE projector_sessions AS stored SET state = incoming.state
           FROM unnest($1::text[], $2::jsonb[]) AS incoming (code, state)
           WHERE stored.code = incoming.code
             AND stored.state -> 'sequence' <= incoming.state -> 'sequence'`,
    values: [sessions.map(({ code }) => code), sessions.map(({ state }) => state)],
  });
}

export async function deleteSession(database: Queryable, code: string): Promise<void> {
  await database.query('DELETE FROM projector_sessions WHERE code = $1', [code]);
}
