import type { CatalogApi } from '../api/catalog-api';
import type { HttpClient } from './http-client';

export function createCatalogClient(http: HttpClient): CatalogApi {
  return {
    listSongs: (query, signal) => http.request('GET', '/songs', { query, signal }),
    getSong: (id) => http.request('GET', `/songs/${encodeURIComponent(id)}`),
    getFacets: (filters, signal) => http.request('GET', '/facets', { query: filters, signal }),
  };
}
