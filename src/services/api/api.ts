import type { AccountApi } from './account-api';
import type { CatalogApi } from './catalog-api';
import type { ChordApi } from './chord-api';
import type { CommunityApi } from './community-api';
import type { CurationApi } from './curation-api';
import type { DownloadApi } from './download-api';
import type { ReviewApi } from './review-api';
import type { SubmissionApi } from './submission-api';
import type { UserDataApi } from './user-data-api';

/** Every server call. A refused or failed call rejects with an ApiError. */
export interface Api {
  catalog: CatalogApi;
  chords: ChordApi;
  downloads: DownloadApi;
  account: AccountApi;
  userData: UserDataApi;
  community: CommunityApi;
  review: ReviewApi;
  submissions: SubmissionApi;
  curation: CurationApi;
}
