import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';

export function createHealthRouter({ database }: ServerDependencies): Router {
  return Router()
    .get('/health', (_request, response) => {
      response.json({ status: 'ok' });
    })
    .get('/ready', async (_request, response) => {
      await database.query('SELECT 1');
      response.json({ status: 'ok' });
    });
}
