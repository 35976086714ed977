import type { UserDataApi } from '../api/user-data-api';
import type { HttpClient } from './http-client';

const getSetlistPath = (id: string): string => `/setlists/${encodeURIComponent(id)}`;
const getFavoritePath = (songId: string): string => `/favorites/${encodeURIComponent(songId)}`;

export function createUserDataClient(http: HttpClient): UserDataApi {
  return {
    sync: (body) => http.request('POST', '/sync', { body }),
    listSetlists: (page) => http.request('GET', '/setlists', { query: { page } }),
    getSetlist: (id) => http.request('GET', getSetlistPath(id)),
    createSetlist: (body) => http.request('POST', '/setlists', { body }),
    updateSetlist: (id, body) => http.request('PATCH', getSetlistPath(id), { body }),
    deleteSetlist: (id) => http.request('DELETE', getSetlistPath(id)),
    listFavorites: () => http.request('GET', '/favorites'),
    addFavorite: (songId) => http.request('PUT', getFavoritePath(songId)),
    removeFavorite: (songId) => http.request('DELETE', getFavoritePath(songId)),
    listHistory: (kind) => http.request('GET', '/history', { query: { kind } }),
    putHistory: (entries) => http.request('PUT', '/history', { body: { entries } }),
    listSongAliases: (songId) =>
      http.request('GET', `/songs/${encodeURIComponent(songId)}/aliases`),
  };
}
