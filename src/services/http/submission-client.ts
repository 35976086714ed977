import type { SubmissionApi } from '../api/submission-api';
import type { HttpClient } from './http-client';

export function createSubmissionClient(http: HttpClient): SubmissionApi {
  return {
    lookUpSong: (query) => http.request('GET', '/lookup', { query }),
    createSuggestion: (body) => http.request('POST', '/suggestions', { body }),
    createContribution: (body) => http.request('POST', '/contributions', { body }),
    listSubmissions: (page) => http.request('GET', '/submissions', { query: { page } }),
    listSuggestions: (page) => http.request('GET', '/suggestions', { query: { page } }),
    getContribution: (id) => http.request('GET', `/contributions/${encodeURIComponent(id)}`),
    withdrawSubmission: (id) =>
      http.request('POST', `/submissions/${encodeURIComponent(id)}/withdraw`),
  };
}
