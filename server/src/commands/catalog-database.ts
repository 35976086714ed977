import { getDatabaseUrl } from '../database/database-url';
import { openDatabase } from '../database/open-database';
import type { Database } from '../database/pool';

export async function runWithDatabase(
  operation: (database: Database) => Promise<void>,
): Promise<void> {
  const database = await openDatabase(getDatabaseUrl());
  try {
    await operation(database);
  } finally {
    await database.end();
  }
}
