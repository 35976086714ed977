import type { Logger } from 'pino';
import type { CodeDelivery } from './accounts/code-delivery';
import type { Database } from './database/pool';

export interface ServerSettings {
  /** The origin that users open, without a trailing slash. */
  publicUrl: string;
  tokenSecret: string;
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
  /** API requests per minute that one process accepts from one address. */
  requestsPerMinute: number;
  /** The exported web app. Without it, the server serves the API only. */
  webDirectory?: string;
}

export interface ServerDependencies {
  database: Database;
  codeDelivery: CodeDelivery;
  logger: Logger;
  settings: ServerSettings;
}
