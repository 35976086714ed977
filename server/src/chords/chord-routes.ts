import { createSinglePage } from '@stuti/core/api/paging';
import { findChordShapes } from '@stuti/core/music/chord-diagrams';
import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';
import { createNotFoundError } from '../http/http-error';
import { listStoredShapes } from './chord-queries';

export function createChordRouter({ database }: ServerDependencies): Router {
  return Router().get('/chords/:symbol', async (request, response) => {
    const items = findChordShapes(request.params.symbol, await listStoredShapes(database));
    if (items.length === 0) throw createNotFoundError('Chord');
    response.json(createSinglePage(items));
  });
}
