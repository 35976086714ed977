import { randomUUID } from 'node:crypto';
import { createSinglePage } from '@stuti/core/api/paging';
import { createHistoryEdits } from '@stuti/core/sync/history';
import {
  historyInputSchema,
  historyQuerySchema,
  syncRequestSchema,
} from '@stuti/core/sync/request-schemas';
import { Router, type RequestHandler } from 'express';
import { createAuthentication, getCaller } from '../accounts/authentication';
import { findSong } from '../catalog/song-queries';
import { runTransaction, type Database } from '../database/pool';
import type { ServerDependencies } from '../dependencies';
import { createHttpError, createNotFoundError } from '../http/http-error';
import { getIdParameter, parseInput } from '../http/validation';
import { listSongAliases } from './alias-queries';
import { listFavorites } from './favorite-queries';
import { listHistory } from './history-queries';
import { lockUserData } from './revisions';
import { createSetlistRouter } from './setlist-routes';
import { syncUserData } from './sync-user-data';
import { writeChanges, writeEdits } from './write-path';

function createFavoriteHandler(database: Database, isFavorite: boolean): RequestHandler {
  return async (request, response) => {
    const songId = getIdParameter(request, 'songId');
    await runTransaction(database, async (client) => {
      const transaction = await lockUserData(client, getCaller(response).userId);
      await writeChanges(transaction, [{ type: 'setFavorite', songId, isFavorite }]);
    });
    response.status(204).end();
  };
}

export function createUserDataRouter(dependencies: ServerDependencies): Router {
  const { database } = dependencies;
  const { requireMember } = createAuthentication(dependencies);
  const router = Router().use(createSetlistRouter(dependencies));

  router.post('/sync', requireMember, async (request, response) => {
    const input = parseInput(syncRequestSchema, request.body);
    // Another browser tab can switch accounts while this one still holds queued edits.
    if (input.userId !== getCaller(response).userId) {
      throw createHttpError('account_mismatch');
    }
    response.json(await syncUserData(database, input));
  });

  router.get('/favorites', requireMember, async (_request, response) => {
    response.json(createSinglePage(await listFavorites(database, getCaller(response).userId)));
  });
  router.put('/favorites/:songId', requireMember, createFavoriteHandler(database, true));
  router.delete('/favorites/:songId', requireMember, createFavoriteHandler(database, false));

  router.get('/history', requireMember, async (request, response) => {
    const { kind } = parseInput(historyQuerySchema, request.query);
    response.json(createSinglePage(await listHistory(database, getCaller(response).userId, kind)));
  });

  router.put('/history', requireMember, async (request, response) => {
    const { userId } = getCaller(response);
    const { entries } = parseInput(historyInputSchema, request.body);
    await runTransaction(database, async (client) => {
      const transaction = await lockUserData(client, userId);
      await writeEdits(transaction, createHistoryEdits(entries, transaction.now, randomUUID));
    });
    response.json(createSinglePage(await listHistory(database, userId)));
  });

  router.get('/songs/:id/aliases', async (request, response) => {
    const song = await findSong(database, getIdParameter(request));
    if (!song) throw createNotFoundError('Song');
    response.json(createSinglePage(await listSongAliases(database, song.id)));
  });

  return router;
}
