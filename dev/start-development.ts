import { fork } from 'node:child_process';
import { createSmtpCodeDelivery } from '@stuti/server/accounts/smtp-code-delivery';
import { createServer } from '@stuti/server/create-server';
import { getDatabaseUrl } from '@stuti/server/database/database-url';
import { openDatabase } from '@stuti/server/database/open-database';
import { listenOnPort } from '@stuti/server/http/listen';
import { getServerSettings, readServerEnvironment } from '@stuti/server/operations/environment';
import { createLogger } from '@stuti/server/operations/logger';
import { runCommand } from '@stuti/server/operations/operator-error';
import { createDatabaseIfMissing } from './database-admin';
import { loadSongs } from './load-songs';
import { startMailbox } from './mailbox/mailbox';
import { createMailboxPageServer } from './mailbox/mailbox-page';
import { DEV_LOGINS } from './sample-accounts';
import { seedAccounts } from './seed-accounts';

const APP_PORT = process.env.APP_PORT ?? '8081';
const MAILBOX_PORT = Number(process.env.MAILBOX_PORT ?? 8025);

/** Expo and this process end together. */
function startExpo(serverPort: number): void {
  const expo = fork(require.resolve('expo/bin/cli'), ['start', '--web', '--port', APP_PORT], {
    cwd: 'dev',
    execArgv: [],
    env: { ...process.env, EXPO_PUBLIC_SERVER_PORT: String(serverPort) },
  });
  expo.on('exit', (exitCode) => process.exit(exitCode));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
}

async function startDevelopment(): Promise<void> {
  const mailbox = await startMailbox(({ recipient, subject }) =>
    console.log(`Mail to ${recipient}: ${subject}`),
  );
  const environment = readServerEnvironment({
    PUBLIC_URL: `http://localhost:${APP_PORT}`,
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'Stuti <stuti@stuti.test>',
    TOKEN_SECRET: 'development-token-secret-never-for-production',
    ...process.env,
    DATABASE_URL: getDatabaseUrl(),
  });
  const logger = createLogger('warn');

  await createDatabaseIfMissing(environment.DATABASE_URL);
  const database = await openDatabase(environment.DATABASE_URL, logger);
  await loadSongs(database);
  await seedAccounts(database);

  const { httpServer } = createServer({
    database,
    logger,
    codeDelivery: createSmtpCodeDelivery(environment.SMTP_URL, environment.MAIL_FROM),
    settings: getServerSettings(environment),
  });
  const serverPort = await listenOnPort(httpServer, environment.PORT);
  const mailboxPort = await listenOnPort(
    createMailboxPageServer(mailbox.messages),
    MAILBOX_PORT,
    '127.0.0.1',
  );

  console.log(`
Stuti is running.
  App      http://localhost:${APP_PORT} (on a phone, scan Expo's QR code)
  API      http://localhost:${serverPort}/api
  Mailbox  http://127.0.0.1:${mailboxPort} (sign-in codes)
  Logins   ${DEV_LOGINS.map(({ email }) => email).join(', ')}
`);
  startExpo(serverPort);
}

void runCommand(startDevelopment);
