import { Router } from 'express';
import { getServerCatalog } from '../catalog/server-catalog';
import type { ServerDependencies } from '../dependencies';

export function createHealthRouter({ database }: ServerDependencies): Router {
  return Router()
    .get('/health', (_request, response) => {
      response.json({ status: 'ok' });
    })
    .get('/ready', async (_request, response) => {
      // Queries PostgreSQL, and keeps a load balancer away until searches no longer have to wait.
      await getServerCatalog(database).updateIndex();
      response.json({ status: 'ok' });
    });
}
