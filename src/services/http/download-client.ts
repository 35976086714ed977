import type { DownloadApi } from '../api/download-api';
import type { HttpClient } from './http-client';

// A page of songs takes longer than the default timeout on a 2G connection.
const PAGE_TIMEOUT_MS = 90_000;

export function createDownloadClient(http: HttpClient): DownloadApi {
  return {
    listLanguages: () => http.request('GET', '/downloads'),
    getChanges: (language, cursor, signal) =>
      http.request('GET', `/downloads/${encodeURIComponent(language)}`, {
        query: { cursor },
        signal,
        timeoutMs: PAGE_TIMEOUT_MS,
      }),
  };
}
