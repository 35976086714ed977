import type { Logger } from 'pino';
import type { Database } from '../database/pool';

const CLEANUP_INTERVAL_MS = 10 * 60_000;

/** Deletes the expired rows of every table that has an `expires_at` column, and of rate_limits. */
export async function deleteExpiredRows(database: Database): Promise<void> {
  const { rows: tables } = await database.query<{ quotedName: string }>(
    `SELECT quote_ident(table_name) AS "quotedName" FROM information_schema.columns
     WHERE table_schema = current_schema() AND column_name = 'expires_at'`,
  );
  for (const { quotedName } of tables) {
    await database.query(`DELETE FROM ${quotedName} WHERE expires_at < now()`);
  }
  await database.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}

/** Returns a function that stops the schedule. */
export function scheduleCleanup(database: Database, logger: Logger): () => void {
  const timer = setInterval(() => {
    deleteExpiredRows(database).catch((error) => logger.warn({ err: error }, 'cleanup failed'));
  }, CLEANUP_INTERVAL_MS);
  return () => clearInterval(timer);
}
