import './http/validation-locale';
import path from 'node:path';
import closeWithGrace from 'close-with-grace';
import { createSmtpCodeDelivery } from './accounts/smtp-code-delivery';
import { createServer } from './create-server';
import { openDatabase } from './database/open-database';
import { listenOnPort } from './http/listen';
import { getServerSettings, readServerEnvironment } from './operations/environment';
import { createLogger } from './operations/logger';
import { runCommand } from './operations/operator-error';

const SHUTDOWN_TIMEOUT_MS = 10_000;

await runCommand(async () => {
  const environment = readServerEnvironment(process.env);
  const logger = createLogger('info');
  const database = await openDatabase(environment.DATABASE_URL, logger);
  const server = createServer({
    database,
    logger,
    codeDelivery: createSmtpCodeDelivery(environment.SMTP_URL, environment.MAIL_FROM),
    settings: {
      ...getServerSettings(environment),
      webDirectory: path.resolve(environment.WEB_DIR),
    },
  });
  const port = await listenOnPort(server.httpServer, environment.PORT);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    if (err) logger.fatal({ err }, 'uncaught error');
    logger.info({ signal }, 'shutting down');
    await server.close();
    await database.end();
  });
  logger.info({ port }, 'listening');
});
