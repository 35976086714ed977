import { createAdapter } from '@socket.io/postgres-adapter';
import type { PoolClient } from 'pg';
import type { Logger } from 'pino';
import type { Database } from '../database/pool';

interface ClusterAdapter {
  adapter: ReturnType<typeof createAdapter>;
  releaseConnection(): void;
}

/**
 * Socket.IO's PostgreSQL adapter, with its LISTEN connection managed here. The adapter itself does
 * not release a connection that PostgreSQL dropped, or one that was still opening at shutdown.
 * Either would hold a pool slot indefinitely and make `database.end()` hang.
 */
export function createClusterAdapter(database: Database, logger: Logger): ClusterAdapter {
  let listenClient: PoolClient | undefined;
  let isClosed = false;

  async function connectListenClient(): Promise<PoolClient> {
    // A rejection would make the adapter schedule another attempt, so this never settles.
    if (isClosed) return new Promise(() => {});
    const client = await database.connect();
    const releaseToPool = client.release;
    client.release = () => {
      client.release = () => {};
      // `true` destroys the connection, which would otherwise keep listening inside the pool.
      releaseToPool(true);
    };
    client.once('end', () => client.release());
    if (isClosed) client.release();
    listenClient = client;
    return client;
  }

  const pool = { query: database.query.bind(database), connect: connectListenClient };
  return {
    adapter: createAdapter(pool as Database, {
      errorHandler: (error) => logger.warn({ err: error }, 'projector notification failed'),
    }),
    releaseConnection() {
      isClosed = true;
      listenClient?.release();
    },
  };
}
