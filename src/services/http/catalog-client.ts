import type { CatalogApi } from '../api/catalog-api';
import type { HttpClient } from './http-client';

export function createCatalogClient(_http: HttpClient): CatalogApi {
  return {};
}
