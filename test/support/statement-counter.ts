import { mock } from 'node:test';
import pg from 'pg';

/** The number of SQL statements that this process sends while `operation` runs. */
export async function countStatements(operation: () => Promise<unknown>) {
  const query = mock.method(pg.Client.prototype, 'query');
  try {
    await operation();
    return query.mock.callCount();
  } finally {
    query.mock.restore();
  }
}
