import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { createConnectionError } from './connection-error';
import { createPool, type Database } from './pool';

// Relative to the project root, which is the working directory of every npm script.
const MIGRATIONS_DIRECTORY = 'server/migrations';

/** Connects to PostgreSQL and applies pending migrations. */
export async function openDatabase(databaseUrl: string, logger?: Logger): Promise<Database> {
  const database = createPool(databaseUrl, logger);
  const client = await database.connect().catch((error: Error) => {
    throw createConnectionError(error);
  });
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      // A second process that starts at the same time waits for the first one's migrations.
      advisoryLockMode: 'wait',
      log: (message) => logger?.debug(message),
    });
  } finally {
    client.release();
  }
  return database;
}
