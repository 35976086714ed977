import type { Api } from '../api/api';
import { createAccountClient } from './account-client';
import { createCatalogClient } from './catalog-client';
import { createChordClient } from './chord-client';
import { createCommunityClient } from './community-client';
import { createCurationClient } from './curation-client';
import { createDownloadClient } from './download-client';
import { createReviewClient } from './review-client';
import { createSubmissionClient } from './submission-client';
import { createUserDataClient } from './user-data-client';
import { createHttpClient, type AccessTokenProvider } from './http-client';

export function createHttpApi(serverUrl: string, tokens?: AccessTokenProvider): Api {
  const http = createHttpClient(serverUrl, tokens);
  return {
    catalog: createCatalogClient(http),
    chords: createChordClient(http),
    downloads: createDownloadClient(http),
    account: createAccountClient(http),
    userData: createUserDataClient(http),
    community: createCommunityClient(http),
    review: createReviewClient(http),
    submissions: createSubmissionClient(http),
    curation: createCurationClient(http),
  };
}
