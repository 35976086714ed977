import { createServer as createHttpServer, type Server as HttpServer } from 'node:http';
import cors from 'cors';
import express, { type Express } from 'express';
import { createApiRouter } from './api-router';
import type { ServerDependencies } from './dependencies';
import { createErrorHandler } from './http/error-handler';
import { createRequestLog } from './http/request-log';
import { createRequestRateLimit } from './http/request-rate-limit';
import { createResponseCompression } from './http/response-compression';
import { createPageHeaders, setApiHeaders } from './http/security-headers';
import { createWebAppRouter } from './http/web-app';
import { scheduleCleanup } from './operations/expired-rows';
import { createWorkTracker, type WorkTracker } from './operations/work-tracker';
import { attachProjectorServer } from './projector/projector-server';

const MAX_JSON_BODY_SIZE = '1mb';
// curl and fetch send the last two by default. An unparsed PATCH would succeed and change nothing.
const JSON_BODY_TYPES = ['json', '+json', 'urlencoded', 'text/plain'];
const PREFLIGHT_MAX_AGE_SECONDS = 7200;
// Longer than the 60 s idle timeout of common reverse proxies, so that the proxy closes first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CONNECTION_POLL_MS = 50;

interface StutiServer {
  httpServer: HttpServer;
  /** Stops accepting connections, and resolves when all work has finished and the pool can end. */
  close(): Promise<void>;
}

function createApp(dependencies: ServerDependencies, workTracker: WorkTracker): Express {
  const { logger, settings } = dependencies;
  const app = express();
  app.set('trust proxy', settings.trustedProxyCount);
  // API responses are not cached, and static files get their ETag from their own middleware.
  app.disable('etag');
  app.disable('x-powered-by');
  app.use(
    '/api',
    workTracker.trackRequest,
    createRequestLog(logger),
    setApiHeaders,
    // Any origin may call the API, because credentials are bearer tokens and never cookies.
    cors({ maxAge: PREFLIGHT_MAX_AGE_SECONDS }),
    createRequestRateLimit(settings.requestsPerMinute),
    createResponseCompression(),
    express.json({ limit: MAX_JSON_BODY_SIZE, type: JSON_BODY_TYPES }),
    createApiRouter(dependencies),
  );
  app.use(createPageHeaders(settings.publicUrl));
  if (settings.webDirectory) app.use(createWebAppRouter(settings.webDirectory));
  app.use(createErrorHandler(logger));
  return app;
}

export function createServer(dependencies: ServerDependencies): StutiServer {
  const workTracker = createWorkTracker(dependencies.database);
  const httpServer = createHttpServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(dependencies, workTracker),
  );
  const projectorServer = attachProjectorServer(httpServer, dependencies, workTracker);
  const stopCleanup = scheduleCleanup(dependencies.database, dependencies.logger);
  return {
    httpServer,
    async close() {
      stopCleanup();
      // Node closes only the keep-alive connections that are idle at the moment of the call.
      const timer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
      httpServer.prependListener('request', (_request, response) =>
        response.setHeader('Connection', 'close'),
      );
      // Closing Socket.IO also closes the HTTP server.
      await projectorServer.close();
      clearInterval(timer);
      await workTracker.waitUntilIdle();
    },
  };
}
