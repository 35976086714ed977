import type { CurationApi } from '../api/curation-api';
import type { HttpClient } from './http-client';

export function createCurationClient(_http: HttpClient): CurationApi {
  return {};
}
