import type { CommunityApi } from '../api/community-api';
import type { HttpClient } from './http-client';

export function createCommunityClient(_http: HttpClient): CommunityApi {
  return {};
}
