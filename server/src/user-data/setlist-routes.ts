import { pageQuerySchema } from '@stuti/core/api/paging';
import { setlistInputSchema, setlistPatchSchema } from '@stuti/core/setlists/setlist-schema';
import { Router } from 'express';
import { createAuthentication, findCaller, getCaller } from '../accounts/authentication';
import { runTransaction } from '../database/pool';
import type { ServerDependencies } from '../dependencies';
import { createNotFoundError } from '../http/http-error';
import { getIdParameter, parseInput } from '../http/validation';
import { findVisibleSetlist, listSetlistPage } from './setlist-queries';
import { createSetlist, deleteSetlist, updateSetlist } from './setlist-writes';

export function createSetlistRouter(dependencies: ServerDependencies): Router {
  const { database } = dependencies;
  const { requireMember, identifyCaller } = createAuthentication(dependencies);
  const router = Router();

  router.get('/setlists', requireMember, async (request, response) => {
    const { page } = parseInput(pageQuerySchema, request.query);
    response.json(await listSetlistPage(database, getCaller(response).userId, page));
  });

  router.post('/setlists', requireMember, async (request, response) => {
    const { userId } = getCaller(response);
    const input = parseInput(setlistInputSchema, request.body);
    const setlist = await runTransaction(database, (client) =>
      createSetlist(client, userId, input),
    );
    response.status(201).json(setlist);
  });

  router.get('/setlists/:id', identifyCaller, async (request, response) => {
    const viewerId = findCaller(response)?.userId ?? null;
    const setlist = await findVisibleSetlist(database, getIdParameter(request), viewerId);
    if (!setlist) throw createNotFoundError('Setlist');
    response.json(setlist);
  });

  router.patch('/setlists/:id', requireMember, async (request, response) => {
    const { userId } = getCaller(response);
    const id = getIdParameter(request);
    const patch = parseInput(setlistPatchSchema, request.body);
    response.json(
      await runTransaction(database, (client) => updateSetlist(client, userId, id, patch)),
    );
  });

  router.delete('/setlists/:id', requireMember, async (request, response) => {
    const { userId } = getCaller(response);
    const id = getIdParameter(request);
    await runTransaction(database, (client) => deleteSetlist(client, userId, id));
    response.status(204).end();
  });

  return router;
}
