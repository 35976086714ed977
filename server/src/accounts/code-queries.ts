import { CODE_LIFETIME_MINUTES, MAX_CODE_ATTEMPTS } from '@stuti/core/accounts/sign-in-rules';
import { runTransaction, type Database, type Queryable } from '../database/pool';

/** The attempts at a code that all addresses other than the requesting one share. */
export const MAX_FOREIGN_CODE_ATTEMPTS = 3;

/** The email that a request names, and the network address that it comes from. */
export interface Requester {
  emailHash: string;
  addressHash: string;
}

/** Earlier codes stay valid, because mails can arrive late and out of order. */
export async function insertCode(
  database: Queryable,
  { emailHash, addressHash }: Requester,
  codeHash: string,
): Promise<void> {
  await database.query(
    `INSERT INTO sign_in_codes (email_hash, address_hash, code_hash, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(mins => $4))`,
    [emailHash, addressHash, codeHash, CODE_LIFETIME_MINUTES],
  );
}

export async function deleteCodes(database: Queryable, emailHash: string): Promise<void> {
  await database.query('DELETE FROM sign_in_codes WHERE email_hash = $1', [emailHash]);
}

/**
 * Counts an attempt against every valid code of the email. A match deletes them all. The address
 * that requested a code has its own attempts, so a stranger's guesses cannot exhaust them.
 */
export function consumeCode(
  database: Database,
  { emailHash, addressHash }: Requester,
  codeHash: string,
): Promise<boolean> {
  return runTransaction(database, async (client) => {
    // Simultaneous attempts run one after another, across server processes too.
    await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [emailHash]);
    const { rows } = await client.query<{ isMatch: boolean }>(
      `UPDATE sign_in_codes SET attempt_count = attempt_count + (address_hash = $2)::int,
         foreign_attempt_count = foreign_attempt_count + (address_hash <> $2)::int
       WHERE email_hash = $1 AND expires_at > now()
         AND CASE WHEN address_hash = $2 THEN attempt_count < $4 ELSE foreign_attempt_count < $5 END
       RETURNING code_hash = $3 AS "isMatch"`,
      [emailHash, addressHash, codeHash, MAX_CODE_ATTEMPTS, MAX_FOREIGN_CODE_ATTEMPTS],
    );
    const isMatch = rows.some((row) => row.isMatch);
    if (isMatch) await deleteCodes(client, emailHash);
    return isMatch;
  });
}
