import pg from 'pg';
import type { Logger } from 'pino';

export type Database = pg.Pool;
/** A pool, or a client inside a transaction. */
export type Queryable = Pick<pg.PoolClient, 'query'>;

const CONNECTION_TIMEOUT_MS = 10_000;

// pg parses `date` as local midnight, which shifts the day when it is serialized as UTC.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);
// Counts and sequence values stay far below Number.MAX_SAFE_INTEGER.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(databaseUrl: string, logger?: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An 'error' event with no listener ends the process when PostgreSQL restarts.
  const logConnectionError = (error: Error): void =>
    logger?.warn({ reason: error.message }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export async function runTransaction<Result>(
  database: Database,
  operation: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await database.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Releasing with an error destroys a connection that could not roll back.
    await client.query('ROLLBACK').then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}
