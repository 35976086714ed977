import type { Api } from '@/services/api/api';
import type { AccessTokenProvider } from '@/services/http/http-client';
import { createMemoryAccountApi } from './memory-account-api';
import { createMemoryCatalogApi } from './memory-catalog-api';
import { createMemoryChordApi } from './memory-chord-api';
import { createMemoryCommunityApi } from './memory-community-api';
import { createMemoryCurationApi } from './memory-curation-api';
import { createMemoryDownloadApi } from './memory-download-api';
import { createMemoryReviewApi } from './memory-review-api';
import { createMemorySubmissionApi } from './memory-submission-api';
import { createMemoryUserDataApi } from './memory-user-data-api';
import { createMemoryContext } from './memory-context';
import type { MemoryDatabase } from './memory-database';

export function createMemoryApi(database: MemoryDatabase, tokens?: AccessTokenProvider): Api {
  const context = createMemoryContext(database, tokens);
  return {
    catalog: createMemoryCatalogApi(context),
    chords: createMemoryChordApi(),
    downloads: createMemoryDownloadApi(context),
    account: createMemoryAccountApi(context),
    userData: createMemoryUserDataApi(context),
    community: createMemoryCommunityApi(context),
    review: createMemoryReviewApi(context),
    submissions: createMemorySubmissionApi(context),
    curation: createMemoryCurationApi(context),
  };
}
