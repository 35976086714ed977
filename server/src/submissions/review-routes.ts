import {
  approvalSchema,
  rejectionSchema,
  reviewQuerySchema,
} from '@stuti/core/submissions/submission-schemas';
import { Router } from 'express';
import { createAuthentication, getCaller } from '../accounts/authentication';
import { restoreReportedSetlist, unpublishReportedSetlist } from '../community/report-review';
import type { ServerDependencies } from '../dependencies';
import { getIdParameter, parseInput } from '../http/validation';
import { approveSubmission, rejectSubmission } from './review-decisions';
import { getReviewDetail, listReviewItems } from './review-queue';

export function createReviewRouter(dependencies: ServerDependencies): Router {
  const { database } = dependencies;
  const { requireEditor } = createAuthentication(dependencies);
  const router = Router();

  router.get('/review', requireEditor, async (request, response) => {
    response.json(await listReviewItems(database, parseInput(reviewQuerySchema, request.query)));
  });

  router.get('/review/:id', requireEditor, async (request, response) => {
    response.json(await getReviewDetail(database, getIdParameter(request)));
  });

  router.post('/review/:id/approve', requireEditor, async (request, response) => {
    const id = getIdParameter(request);
    const approval = parseInput(approvalSchema, request.body);
    const editorId = getCaller(response).userId;
    response.json(await approveSubmission(database, { id, approval, editorId }));
  });

  router.post('/review/:id/reject', requireEditor, async (request, response) => {
    const id = getIdParameter(request);
    const { reason } = parseInput(rejectionSchema, request.body);
    response.json(await rejectSubmission(database, id, reason));
  });

  router.post('/review/setlists/:id/restore', requireEditor, async (request, response) => {
    await restoreReportedSetlist(database, getIdParameter(request));
    response.sendStatus(204);
  });

  router.post('/review/setlists/:id/unpublish', requireEditor, async (request, response) => {
    await unpublishReportedSetlist(database, getIdParameter(request));
    response.sendStatus(204);
  });

  return router;
}
