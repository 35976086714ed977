import { lockCatalog } from '../catalog/save-songs';
import { runTransaction, type Database, type Queryable } from '../database/pool';

/** Runs a transaction during which no other transaction writes songs. */
export function runCatalogTransaction<Result>(
  database: Database,
  operation: (client: Queryable) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (client) => {
    await lockCatalog(client);
    return operation(client);
  });
}
