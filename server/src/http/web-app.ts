import type { ServerResponse } from 'node:http';
import { Router, type RequestHandler } from 'express';
import expressStaticGzip from 'express-static-gzip';
import { createNotFoundError } from './http-error';

// Metro puts a 32-digit content hash in the name of every script, style sheet and asset.
const CONTENT_HASH_PATTERN = /[-.][0-9a-f]{32}[.@][^/\\]*$/;

function setCacheHeader(response: ServerResponse, filePath: string): void {
  const isImmutable = CONTENT_HASH_PATTERN.test(filePath);
  response.setHeader(
    'Cache-Control',
    isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
}

/** Serves the exported web app, with index.html for every address that its router handles. */
export function createWebAppRouter(webDirectory: string): RequestHandler {
  return Router()
    .use(
      expressStaticGzip(webDirectory, {
        enableBrotli: true,
        orderPreference: ['br'],
        index: false,
        serveStatic: { index: false, setHeaders: setCacheHeader },
      }),
    )
    .get('/{*path}', (request, response) => {
      // A script of an earlier release must fail as a script, not load as HTML.
      if (CONTENT_HASH_PATTERN.test(request.path)) throw createNotFoundError('File');
      response.sendFile('index.html', {
        root: webDirectory,
        headers: { 'Cache-Control': 'no-cache' },
      });
    });
}
