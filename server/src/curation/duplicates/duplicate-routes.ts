import { pageQuerySchema } from '@stuti/core/api/paging';
import { pairMergeSchema } from '@stuti/core/curation/curation-schemas';
import { Router, type RequestHandler } from 'express';
import { getCaller } from '../../accounts/authentication';
import type { Database } from '../../database/pool';
import { getIdParameter, parseInput } from '../../http/validation';
import { runCatalogTransaction } from '../catalog-transaction';
import { getEditorSong } from '../editor-song-queries';
import { mergePair } from './merge-pair';
import { getPendingPair, listPendingPairs, saveDistinctPair } from './pair-queries';

export function createDuplicateRouter(database: Database, requireEditor: RequestHandler): Router {
  const router = Router();

  router.get('/editor/duplicates', requireEditor, async (request, response) => {
    const { page } = parseInput(pageQuerySchema, request.query);
    response.json(await listPendingPairs(database, page));
  });

  router.post('/editor/duplicates/:id/merge', requireEditor, async (request, response) => {
    const { keptSongId } = parseInput(pairMergeSchema, request.body);
    const editorSong = await runCatalogTransaction(database, async (client) => {
      await mergePair(client, getIdParameter(request), keptSongId, getCaller(response).userId);
      return getEditorSong(client, keptSongId);
    });
    response.json(editorSong);
  });

  router.post('/editor/duplicates/:id/dismiss', requireEditor, async (request, response) => {
    await runCatalogTransaction(database, async (client) => {
      const { songIds } = await getPendingPair(client, getIdParameter(request));
      await saveDistinctPair(client, songIds);
    });
    response.status(204).end();
  });

  return router;
}
