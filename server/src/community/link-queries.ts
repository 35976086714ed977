import { randomBytes } from 'node:crypto';
import type { SetlistLink } from '@stuti/types';
import type { Queryable } from '../database/pool';

const TOKEN_BYTE_COUNT = 16;

/** Returns null unless `ownerId` owns the setlist. */
export async function findOwnedLink(
  database: Queryable,
  setlistId: string,
  ownerId: string,
): Promise<SetlistLink | null> {
  const { rows } = await database.query<SetlistLink>(
    `SELECT token FROM setlists LEFT JOIN setlist_links ON setlist_id = setlists.id
     WHERE setlists.id = $1 AND owner_id = $2`,
    [setlistId, ownerId],
  );
  return rows[0] ?? null;
}

/** Returns null unless `ownerId` owns the setlist. */
export async function findOrCreateLink(
  database: Queryable,
  setlistId: string,
  ownerId: string,
): Promise<SetlistLink | null> {
  // Hexadecimal, because chat apps cut a trailing "-" or "_" off a link.
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
  const { rows } = await database.query<SetlistLink>(
    `INSERT INTO setlist_links (setlist_id, token)
     SELECT id, $3 FROM setlists WHERE id = $1 AND owner_id = $2 FOR KEY SHARE
     ON CONFLICT (setlist_id) DO UPDATE SET token = setlist_links.token
     RETURNING token`,
    [setlistId, ownerId, token],
  );
  return rows[0] ?? null;
}

export async function deleteLink(database: Queryable, setlistId: string): Promise<void> {
  await database.query('DELETE FROM setlist_links WHERE setlist_id = $1', [setlistId]);
}
