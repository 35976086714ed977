import type { AccountApi } from '../api/account-api';
import type { HttpClient } from './http-client';

export function createAccountClient(_http: HttpClient): AccountApi {
  return {};
}
