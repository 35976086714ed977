import { getDatabaseUrl } from '../database/database-url';
import { openDatabase } from '../database/open-database';
import type { Database } from '../database/pool';

export async function runWithDatabase<Result>(
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(getDatabaseUrl());
  try {
    return await operation(database);
  } finally {
    await database.end();
  }
}
