import { exportQuerySchema } from '@stuti/core/curation/curation-schemas';
import { Router } from 'express';
import { createAuthentication } from '../accounts/authentication';
import type { ServerDependencies } from '../dependencies';
import { parseInput } from '../http/validation';
import { getExportPage } from '../song-files/export-songs';
import { createDuplicateRouter } from './duplicates/duplicate-routes';
import { createEditorSongRouter } from './editor-song-routes';
import { createImportRouter } from './imports/import-routes';

export function createCurationRouter(dependencies: ServerDependencies): Router {
  const { database } = dependencies;
  const { requireEditor } = createAuthentication(dependencies);
  const router = Router();

  router.get('/editor/export', requireEditor, async (request, response) => {
    response.json(
      await getExportPage(database, parseInput(exportQuerySchema, request.query).cursor),
    );
  });

  return router.use(
    createEditorSongRouter(database, requireEditor),
    createDuplicateRouter(database, requireEditor),
    createImportRouter(database, requireEditor),
  );
}
