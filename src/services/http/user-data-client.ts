import type { UserDataApi } from '../api/user-data-api';
import type { HttpClient } from './http-client';

export function createUserDataClient(_http: HttpClient): UserDataApi {
  return {};
}
