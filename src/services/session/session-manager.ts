import type { AccountApi } from '../api/account-api';
import type { AccessTokenProvider } from '../http/http-client';

export interface SessionManager extends AccessTokenProvider {}

/** `guestAccountApi` sends no bearer token, so a refresh cannot trigger another refresh. */
export function createSessionManager(_guestAccountApi: AccountApi): SessionManager {
  return { getAccessToken: async () => null, refreshAccessToken: async () => null };
}
