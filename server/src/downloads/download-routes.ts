import { createSinglePage } from '@stuti/core/api/paging';
import { DOWNLOAD_PAGE_SIZE, songChangesRequestSchema } from '@stuti/core/catalog/download-rules';
import { Router } from 'express';
import { listSongChanges } from '../catalog/song-changes';
import { SONG_COLUMNS } from '../catalog/song-queries';
import type { ServerDependencies } from '../dependencies';
import { parseInput } from '../http/validation';
import { createLanguageLister } from './download-queries';

export function createDownloadRouter({ database }: ServerDependencies): Router {
  const listLanguages = createLanguageLister(database);
  const router = Router();

  router.get('/downloads', async (_request, response) => {
    const items = await listLanguages();
    response.json(createSinglePage(items));
  });

  router.get('/downloads/:language', async (request, response) => {
    const input = parseInput(songChangesRequestSchema, { ...request.query, ...request.params });
    response.json(
      await listSongChanges(database, {
        ...input,
        columns: SONG_COLUMNS,
        limit: DOWNLOAD_PAGE_SIZE,
      }),
    );
  });

  return router;
}
