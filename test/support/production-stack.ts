import { importSongs } from '@stuti/server/catalog/import-songs';
import type { SongRecord } from '@stuti/types';
import { startMailbox } from '../../dev/mailbox/mailbox';
import { startServerProcess } from './server-process';
import { createTestDatabase, type TestDatabase } from './test-database';

export type ProductionStack = Awaited<ReturnType<typeof startStackOnDatabase>>;

const IMPORT_OPTIONS = { permission: 'Test data' };

/** Starts the production build on a throwaway database that holds `songs`. */
export async function startProductionStack(songs: Iterable<SongRecord>, postgresUrl?: string) {
  const testDatabase = await createTestDatabase(postgresUrl);
  await importSongs(testDatabase.database, songs, IMPORT_OPTIONS);
  return startStackOnDatabase(testDatabase);
}

/** Starts the production build and a mailbox. Closing the stack drops the database. */
export async function startStackOnDatabase({ database, databaseUrl, drop }: TestDatabase) {
  const mailbox = await startMailbox();
  const { smtpUrl } = mailbox;
  let server = await startServerProcess({ databaseUrl, smtpUrl });
  return {
    url: server.url,
    database,
    databaseUrl,
    mailbox,
    addSongs: (records: Iterable<SongRecord>) => importSongs(database, records, IMPORT_OPTIONS),
    getServerPid: () => server.pid,
    killServer: () => server.stop('SIGKILL'),
    async restartServer() {
      await server.stop();
      server = await startServerProcess({ databaseUrl, smtpUrl, port: server.port });
    },
    async close() {
      await server.stop();
      await mailbox.close();
      await drop();
    },
  };
}
