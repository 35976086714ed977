import { songQuerySchema } from '@stuti/core/catalog/song-query-schema';
import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';
import { createNotFoundError } from '../http/http-error';
import { getIdParameter, parseInput } from '../http/validation';
import { getServerCatalog } from './server-catalog';
import { findSong } from './song-queries';

export function createCatalogRouter({ database, logger }: ServerDependencies): Router {
  const catalog = getServerCatalog(database);
  const router = Router();

  // Indexing starts now, so that the first search does not wait for it. A request retries a failure.
  catalog
    .updateIndex()
    .catch((error: Error) => logger.warn({ reason: error.message }, 'catalog indexing failed'));

  router.get('/songs/:id', async (request, response) => {
    const song = await findSong(database, getIdParameter(request));
    if (!song) throw createNotFoundError('Song');
    response.json(song);
  });

  router.get('/songs', async (request, response) => {
    response.json(await catalog.listSongs(parseInput(songQuerySchema, request.query)));
  });

  router.get('/facets', async (request, response) => {
    response.json(await catalog.getFacets(parseInput(songQuerySchema, request.query)));
  });

  return router;
}
