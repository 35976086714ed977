import {
  communityQuerySchema,
  copyRequestSchema,
  reportSchema,
} from '@stuti/core/community/community-schemas';
import type { SetlistLink, SharedSetlist } from '@stuti/types';
import { Router, type Response } from 'express';
import { createAuthentication, getCaller } from '../accounts/authentication';
import type { ServerDependencies } from '../dependencies';
import { createNotFoundError } from '../http/http-error';
import { getIdParameter, parseInput } from '../http/validation';
import {
  findCommunitySetlist,
  findLinkedSetlist,
  listCommunitySetlists,
} from './community-queries';
import { copySetlist } from './copy-setlist';
import { deleteLink, findOrCreateLink, findOwnedLink } from './link-queries';
import { reportSetlist } from './report-setlist';

function sendSharedSetlist(response: Response, setlist: SharedSetlist | null): void {
  if (!setlist) throw createNotFoundError('Setlist');
  response.json(setlist);
}

export function createCommunityRouter(dependencies: ServerDependencies): Router {
  const { database } = dependencies;
  const { requireMember } = createAuthentication(dependencies);
  const router = Router();

  async function requireOwnedLink(setlistId: string, response: Response): Promise<SetlistLink> {
    const link = await findOwnedLink(database, setlistId, getCaller(response).userId);
    if (!link) throw createNotFoundError('Setlist');
    return link;
  }

  router.get('/community/setlists', async (request, response) => {
    const query = parseInput(communityQuerySchema, request.query);
    response.json(await listCommunitySetlists(database, query));
  });

  router.get('/community/setlists/:id', async (request, response) => {
    sendSharedSetlist(response, await findCommunitySetlist(database, getIdParameter(request)));
  });

  router.get('/shared/:token', async (request, response) => {
    sendSharedSetlist(response, await findLinkedSetlist(database, request.params.token));
  });

  router.post('/setlists/:id/copy', requireMember, async (request, response) => {
    const { userId } = getCaller(response);
    const sourceId = getIdParameter(request);
    const { id: copyId } = parseInput(copyRequestSchema, request.body);
    response.status(201).json(await copySetlist(database, { sourceId, userId, copyId }));
  });

  router.post('/setlists/:id/report', requireMember, async (request, response) => {
    const { userId } = getCaller(response);
    const setlistId = getIdParameter(request);
    const { reason } = parseInput(reportSchema, request.body);
    await reportSetlist(database, { setlistId, userId, reason });
    response.sendStatus(204);
  });

  router.get('/setlists/:id/link', requireMember, async (request, response) => {
    response.json(await requireOwnedLink(getIdParameter(request), response));
  });

  router.put('/setlists/:id/link', requireMember, async (request, response) => {
    const link = await findOrCreateLink(
      database,
      getIdParameter(request),
      getCaller(response).userId,
    );
    if (!link) throw createNotFoundError('Setlist');
    response.json(link);
  });

  router.delete('/setlists/:id/link', requireMember, async (request, response) => {
    const setlistId = getIdParameter(request);
    await requireOwnedLink(setlistId, response);
    await deleteLink(database, setlistId);
    response.sendStatus(204);
  });

  return router;
}
