import { createServer as createHttpServer, type Server as HttpServer } from 'node:http';
import cors from 'cors';
import express from 'express';
import { createApiRouter } from './api-router';
import type { ServerDependencies } from './dependencies';
import { createErrorHandler } from './http/error-handler';
import { attachProjectorServer } from './projector/projector-server';

export interface StutiServer {
  httpServer: HttpServer;
  close(): Promise<void>;
}

export function createServer(dependencies: ServerDependencies): StutiServer {
  const { logger, settings } = dependencies;
  const app = express();
  app.use('/api', cors(), express.json({ limit: '1mb' }), createApiRouter(dependencies));
  if (settings.webDirectory) {
    app.use(express.static(settings.webDirectory));
    app.use((_request, response) =>
      response.sendFile('index.html', { root: settings.webDirectory }),
    );
  }
  app.use(createErrorHandler(logger));
  const httpServer = createHttpServer(app);
  const projectorServer = attachProjectorServer(httpServer, dependencies);
  return { httpServer, close: () => projectorServer.close() };
}
