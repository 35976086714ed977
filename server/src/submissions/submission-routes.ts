import { pageQuerySchema } from '@stuti/core/api/paging';
import { lookUpTitle } from '@stuti/core/submissions/song-lookup';
import { createContributionContent } from '@stuti/core/submissions/submission-rules';
import {
  contributionSchema,
  lookupQuerySchema,
  suggestionSchema,
} from '@stuti/core/submissions/submission-schemas';
import type { SubmissionKind } from '@stuti/types';
import { Router, type RequestHandler } from 'express';
import { createAuthentication, getCaller } from '../accounts/authentication';
import { getServerCatalog } from '../catalog/server-catalog';
import { findSong } from '../catalog/song-queries';
import type { ServerDependencies } from '../dependencies';
import { createNotFoundError } from '../http/http-error';
import { getIdParameter, parseInput } from '../http/validation';
import { createSubmission } from './create-submission';
import { findSubmission, listSubmissions } from './submission-queries';
import { withdrawSubmission } from './withdraw-submission';

export function createSubmissionRouter(dependencies: ServerDependencies): Router {
  const { database } = dependencies;
  const { requireMember } = createAuthentication(dependencies);
  const router = Router();

  function createListHandler(kind?: SubmissionKind): RequestHandler {
    return async (request, response) => {
      const { userId } = getCaller(response);
      const { page } = parseInput(pageQuerySchema, request.query);
      response.json(await listSubmissions(database, { userId, kind }, { page, direction: 'DESC' }));
    };
  }

  router.get('/lookup', async (request, response) => {
    const query = parseInput(lookupQuerySchema, request.query);
    response.json(await lookUpTitle(query, getServerCatalog(database)));
  });

  router.post('/suggestions', requireMember, async (request, response) => {
    const { userId } = getCaller(response);
    const { id, ...content } = parseInput(suggestionSchema, request.body);
    const suggestion = await createSubmission(database, {
      id,
      userId,
      kind: 'suggestion',
      content,
    });
    response.status(201).json(suggestion);
  });

  router.post('/contributions', requireMember, async (request, response) => {
    const { userId } = getCaller(response);
    const { id, ...input } = parseInput(contributionSchema, request.body);
    const targetSong = input.targetSongId ? await findSong(database, input.targetSongId) : null;
    if (input.targetSongId && !targetSong) throw createNotFoundError('Song');
    const content = createContributionContent(input, targetSong);
    const contribution = await createSubmission(database, {
      id,
      userId,
      kind: 'contribution',
      content,
    });
    response.status(201).json(contribution);
  });

  router.get('/submissions', requireMember, createListHandler());
  router.get('/suggestions', requireMember, createListHandler('suggestion'));
  router.get('/contributions', requireMember, createListHandler('contribution'));

  router.get('/contributions/:id', requireMember, async (request, response) => {
    const submission = await findSubmission(database, getIdParameter(request));
    if (submission?.kind !== 'contribution' || submission.userId !== getCaller(response).userId) {
      throw createNotFoundError('Contribution');
    }
    response.json(submission);
  });

  router.post('/submissions/:id/withdraw', requireMember, async (request, response) => {
    const { userId } = getCaller(response);
    response.json(await withdrawSubmission(database, getIdParameter(request), userId));
  });

  return router;
}
