import { createSmtpCodeDelivery } from '@stuti/server/accounts/smtp-code-delivery';
import { createServer } from '@stuti/server/create-server';
import type { ServerSettings } from '@stuti/server/dependencies';
import { listenOnPort } from '@stuti/server/http/listen';
import { createLogger } from '@stuti/server/operations/logger';
import { startMailbox } from '../../dev/mailbox/mailbox';
import { createTestDatabase } from './test-database';
import { TEST_MAIL_FROM, TEST_SERVER_SETTINGS } from './test-settings';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real server in this process, with a throwaway database and SMTP on loopback. */
export async function startTestServer(
  settings: Partial<ServerSettings> = {},
  logger = createLogger('error'),
) {
  const { database, databaseUrl, drop } = await createTestDatabase();
  const mailbox = await startMailbox();
  const dependencies = {
    database,
    logger,
    codeDelivery: createSmtpCodeDelivery(mailbox.smtpUrl, TEST_MAIL_FROM),
    settings: { ...TEST_SERVER_SETTINGS, ...settings },
  };
  const server = createServer(dependencies);
  const port = await listenOnPort(server.httpServer, 0, '127.0.0.1');
  return {
    url: `http://127.0.0.1:${port}`,
    database,
    databaseUrl,
    dependencies,
    mailbox,
    async close() {
      await server.close();
      await mailbox.close();
      await drop();
    },
  };
}
