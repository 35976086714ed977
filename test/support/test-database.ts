import { randomBytes } from 'node:crypto';
import { getDatabaseUrl } from '@stuti/server/database/database-url';
import { openDatabase } from '@stuti/server/database/open-database';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/database-admin';

/** Creates a migrated, throwaway database on the PostgreSQL server of `serverUrl`. */
export async function createTestDatabase(serverUrl = getDatabaseUrl()) {
  const databaseUrl = replaceDatabaseName(
    serverUrl,
    `stuti_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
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
