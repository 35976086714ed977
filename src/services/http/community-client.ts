import type { CommunityApi } from '../api/community-api';
import type { HttpClient } from './http-client';

function getSetlistPath(setlistId: string): string {
  return `/setlists/${encodeURIComponent(setlistId)}`;
}

export function createCommunityClient(http: HttpClient): CommunityApi {
  return {
    listSetlists: (query) => http.request('GET', '/community/setlists', { query }),
    getSetlist: (setlistId) => http.request('GET', `/community${getSetlistPath(setlistId)}`),
    copySetlist: (setlistId, copyId) =>
      http.request('POST', `${getSetlistPath(setlistId)}/copy`, { body: { id: copyId } }),
    reportSetlist: (setlistId, reason) =>
      http.request('POST', `${getSetlistPath(setlistId)}/report`, { body: { reason } }),
    getLink: (setlistId) => http.request('GET', `${getSetlistPath(setlistId)}/link`),
    createLink: (setlistId) => http.request('PUT', `${getSetlistPath(setlistId)}/link`),
    revokeLink: (setlistId) => http.request('DELETE', `${getSetlistPath(setlistId)}/link`),
    getLinkedSetlist: (token) => http.request('GET', `/shared/${encodeURIComponent(token)}`),
  };
}
