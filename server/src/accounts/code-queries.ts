import { CODE_LIFETIME_MINUTES, MAX_CODE_ATTEMPTS } from '@stuti/core/accounts/sign-in-rules';
import { runTransaction, type Database, type Queryable } from '../database/pool';

/** Earlier codes stay valid, because mails can arrive late and out of order. */
export async function insertCode(
  database: Queryable,
  emailHash: string,
  codeHash: string,
): Promise<void> {
  await database.query(
    `INSERT INTO sign_in_codes (email_hash, code_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(mins => $3))`,
    [emailHash, codeHash, CODE_LIFETIME_MINUTES],
  );
}

export async function deleteCodes(database: Queryable, emailHash: string): Promise<void> {
  await database.query('DELETE FROM sign_in_codes WHERE email_hash = $1', [emailHash]);
}

/** Counts an attempt against every valid code of the email. A match deletes them all. */
export function consumeCode(
  database: Database,
  emailHash: string,
  codeHash: string,
): Promise<boolean> {
  return runTransaction(database, async (client) => {
    // Simultaneous attempts run one after another, across server processes too.
    await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [emailHash]);
    const { rows } = await client.query<{ isMatch: boolean }>(
      `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
       WHERE email_hash = $1 AND expires_at > now() AND attempt_count < $3
       RETURNING code_hash = $2 AS "isMatch"`,
      [emailHash, codeHash, MAX_CODE_ATTEMPTS],
    );
    const isMatch = rows.some((row) => row.isMatch);
    if (isMatch) await deleteCodes(client, emailHash);
    return isMatch;
  });
}
