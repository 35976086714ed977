import { randomBytes } from 'node:crypto';
import { getDatabaseUrl } from '@stuti/server/database/database-url';
import { openDatabase } from '@stuti/server/database/open-database';
import type { Database } from '@stuti/server/database/pool';
import {
  copyDatabase,
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/database-admin';

export type TestDatabase = Awaited<ReturnType<typeof openTestDatabase>>;

function createTestDatabaseUrl(serverUrl: string) {
  return replaceDatabaseName(serverUrl, `stuti_test_${randomBytes(6).toString('hex')}`);
}

async function openTestDatabase(databaseUrl: string) {
  const database = await openDatabase(databaseUrl);
  return {
    databaseUrl,
    database,
    async drop() {
      await database.end();
      await dropDatabase(databaseUrl);
    },
  };
}

/** Creates a migrated, throwaway database on the PostgreSQL server of `serverUrl`. */
export async function createTestDatabase(serverUrl = getDatabaseUrl()) {
  const databaseUrl = createTestDatabaseUrl(serverUrl);
  await createDatabaseIfMissing(databaseUrl);
  return openTestDatabase(databaseUrl);
}

/** Creates a throwaway copy of the database at `templateUrl`. */
export async function copyTestDatabase(templateUrl: string) {
  const databaseUrl = createTestDatabaseUrl(templateUrl);
  await copyDatabase(templateUrl, databaseUrl);
  return openTestDatabase(databaseUrl);
}

/** Counts the statements that wait for a lock. */
export async function countBlockedStatements(database: Database) {
  const { rowCount } = await database.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount;
}
