import { createServer } from '@stuti/server/create-server';
import { listenOnPort } from '@stuti/server/http/listen';
import { createLogger } from '@stuti/server/operations/logger';
import { onTestFinished } from 'vitest';
import { dropDatabase } from '../../dev/database-admin';
import { copyTestDatabase, createTestDatabase, type TestDatabase } from '../support/test-database';
import { TEST_SERVER_SETTINGS } from '../support/test-settings';

async function startServer(testDatabase: TestDatabase) {
  const { httpServer, close } = createServer({
    database: testDatabase.database,
    logger: createLogger('error'),
    codeDelivery: { sendSignInCode: async () => {} },
    settings: TEST_SERVER_SETTINGS,
  });
  const port = await listenOnPort(httpServer, 0, '127.0.0.1');
  return { ...testDatabase, url: `http://127.0.0.1:${port}`, close };
}

/** The real server for one test. A backup is a copy of its whole PostgreSQL database. */
export async function startRestorableServer() {
  let server = await startServer(await createTestDatabase());

  async function removeServer() {
    await server.close();
    await server.drop();
  }

  /** Returns the function that restores the backup. Both restart the server on a new port. */
  async function takeBackup() {
    const backupUrl = server.databaseUrl;
    onTestFinished(() => dropDatabase(backupUrl));
    await server.close();
    await server.database.end();
    server = await startServer(await copyTestDatabase(backupUrl));
    return async function restoreBackup() {
      await removeServer();
      server = await startServer(await copyTestDatabase(backupUrl));
    };
  }

  onTestFinished(removeServer);
  return { getServer: () => server, takeBackup };
}
