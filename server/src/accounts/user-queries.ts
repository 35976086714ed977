import type { Profile, Role, User } from '@stuti/types';
import type { Queryable } from '../database/pool';
import { SESSION_IDLE_LIFETIME } from './session-queries';

const USER_COLUMNS = `
  id, email, display_name AS "displayName", role, ui_language AS "uiLanguage",
  preferred_languages AS "preferredLanguages", accidental_pref AS "accidentalPref",
  created_at AS "createdAt"`;

type UserRow = Omit<User, 'createdAt'> & { createdAt: Date };

function convertUserRow(row: UserRow): User {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

function getProfileValues(profile: Partial<Profile>): unknown[] {
  return [
    profile.displayName,
    profile.uiLanguage,
    profile.preferredLanguages,
    profile.accidentalPref,
  ];
}

export async function findUser(database: Queryable, userId: string): Promise<User | undefined> {
  const { rows } = await database.query<UserRow>(
    `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`,
    [userId],
  );
  return rows.map(convertUserRow).at(0);
}

export async function findOrCreateUser(
  database: Queryable,
  email: string,
  initialProfile: Partial<Profile> = {},
): Promise<User> {
  // DO NOTHING would return no row for an existing user.
  const { rows } = await database.query<UserRow>(
    `INSERT INTO users (email, display_name, ui_language, preferred_languages, accidental_pref)
     VALUES ($1, coalesce($2, ''), coalesce($3, 'en'), coalesce($4::text[], '{}'), $5)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING ${USER_COLUMNS}`,
    [email, ...getProfileValues(initialProfile)],
  );
  return convertUserRow(rows[0]);
}

export async function updateProfile(
  database: Queryable,
  userId: string,
  changes: Partial<Profile>,
): Promise<User | undefined> {
  const { rows } = await database.query<UserRow>(
    `UPDATE users SET
       display_name = coalesce($2, display_name),
       ui_language = coalesce($3, ui_language),
       preferred_languages = coalesce($4, preferred_languages),
       accidental_pref = CASE WHEN $6 THEN $5 ELSE accidental_pref END
     WHERE id = $1
     RETURNING ${USER_COLUMNS}`,
    [userId, ...getProfileValues(changes), changes.accidentalPref !== undefined],
  );
  return rows.map(convertUserRow).at(0);
}

/** Returns false when no user has `email`. */
export async function setUserRole(
  database: Queryable,
  email: string,
  role: Role,
): Promise<boolean> {
  const { rowCount } = await database.query('UPDATE users SET role = $2 WHERE email = $1', [
    email,
    role,
  ]);
  return rowCount === 1;
}

/** Foreign keys remove the user's sessions and data. The tombstone outlasts every session. */
export async function deleteUser(database: Queryable, userId: string): Promise<void> {
  await database.query(
    `WITH deletion AS (DELETE FROM users WHERE id = $1 RETURNING id)
     INSERT INTO account_tombstones (user_id_hash, expires_at)
     SELECT sha256(uuid_send(id)), now() + $2 FROM deletion`,
    [userId, SESSION_IDLE_LIFETIME],
  );
}

/** False for a user that is only unknown, such as one that a restored backup lacks. */
export async function isUserDeleted(database: Queryable, userId: string): Promise<boolean> {
  const { rowCount } = await database.query(
    'SELECT FROM account_tombstones WHERE user_id_hash = sha256(uuid_send($1))',
    [userId],
  );
  return rowCount === 1;
}
