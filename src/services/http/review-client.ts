import type { ReviewApi } from '../api/review-api';
import type { HttpClient } from './http-client';

function getSubmissionPath(id: string): string {
  return `/review/${encodeURIComponent(id)}`;
}

function getSetlistPath(id: string): string {
  return `/review/setlists/${encodeURIComponent(id)}`;
}

export function createReviewClient(http: HttpClient): ReviewApi {
  return {
    listItems: (query) => http.request('GET', '/review', { query }),
    getDetail: (id) => http.request('GET', getSubmissionPath(id)),
    approveSubmission: (id, body) =>
      http.request('POST', `${getSubmissionPath(id)}/approve`, { body }),
    rejectSubmission: (id, reason) =>
      http.request('POST', `${getSubmissionPath(id)}/reject`, { body: { reason } }),
    restoreSetlist: (id) => http.request('POST', `${getSetlistPath(id)}/restore`),
    unpublishSetlist: (id) => http.request('POST', `${getSetlistPath(id)}/unpublish`),
  };
}
