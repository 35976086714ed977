import { importSongs } from '@stuti/server/catalog/import-songs';
import type { SongRecord } from '@stuti/types';
import { startMailbox } from '../../dev/mailbox/mailbox';
import { startServerProcess } from './server-process';
import { createTestDatabase } from './test-database';

export type ProductionStack = Awaited<ReturnType<typeof startProductionStack>>;

/** Starts the production build on a throwaway database that holds `songs`. */
export async function startProductionStack(songs: Iterable<SongRecord>, postgresUrl?: string) {
  const { database, databaseUrl, drop } = await createTestDatabase(postgresUrl);
  const addSongs = (records: Iterable<SongRecord>) =>
    importSongs(database, records, { permission: 'Test data' });
  await addSongs(songs);
  const mailbox = await startMailbox();
  const { smtpUrl } = mailbox;
  let server = await startServerProcess({ databaseUrl, smtpUrl });
  return {
    url: server.url,
    database,
    databaseUrl,
    mailbox,
    addSongs,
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
