import { Router } from 'express';
import { createAccountRouter } from './accounts/account-routes';
import { createCatalogRouter } from './catalog/catalog-routes';
import { createChordRouter } from './chords/chord-routes';
import { createCommunityRouter } from './community/community-routes';
import { createCurationRouter } from './curation/curation-routes';
import type { ServerDependencies } from './dependencies';
import { createDownloadRouter } from './downloads/download-routes';
import { createNotFoundError } from './http/http-error';
import { createHealthRouter } from './operations/health-routes';
import { createReviewRouter } from './submissions/review-routes';
import { createSubmissionRouter } from './submissions/submission-routes';
import { createUserDataRouter } from './user-data/user-data-routes';

export function createApiRouter(dependencies: ServerDependencies): Router {
  return Router().use(
    createCatalogRouter(dependencies),
    createChordRouter(dependencies),
    createDownloadRouter(dependencies),
    createAccountRouter(dependencies),
    createUserDataRouter(dependencies),
    createCommunityRouter(dependencies),
    createReviewRouter(dependencies),
    createSubmissionRouter(dependencies),
    createCurationRouter(dependencies),
    createHealthRouter(dependencies),
    () => {
      throw createNotFoundError('Route');
    },
  );
}
