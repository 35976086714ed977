import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { createSmtpCodeDelivery } from './accounts/smtp-code-delivery';
import { createServer } from './create-server';
import { openDatabase } from './database/open-database';
import { readServerEnvironment } from './operations/environment';
import { createLogger } from './operations/logger';
import { runCommand } from './operations/operator-error';

await runCommand(async () => {
  const environment = readServerEnvironment(process.env);
  const logger = createLogger('info');
  const database = await openDatabase(environment.DATABASE_URL, logger);
  const server = createServer({
    database,
    logger,
    codeDelivery: createSmtpCodeDelivery(environment.SMTP_URL, environment.MAIL_FROM),
    settings: {
      publicUrl: new URL(environment.PUBLIC_URL).origin,
      tokenSecret: environment.TOKEN_SECRET,
      trustedProxyCount: environment.TRUST_PROXY,
      requestsPerMinute: environment.REQUESTS_PER_MINUTE,
      webDirectory: path.resolve(environment.WEB_DIR),
    },
  });
  await once(server.httpServer.listen(environment.PORT), 'listening');
  logger.info({ port: (server.httpServer.address() as AddressInfo).port }, 'listening');
});
