import type { DownloadApi } from '../api/download-api';
import type { HttpClient } from './http-client';

export function createDownloadClient(_http: HttpClient): DownloadApi {
  return {};
}
