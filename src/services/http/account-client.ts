import type { AccountApi } from '../api/account-api';
import type { HttpClient } from './http-client';

// These calls wait for a mail server, or transfer a whole account.
const SLOW_CALL_TIMEOUT_MS = 45_000;

export function createAccountClient(http: HttpClient): AccountApi {
  return {
    requestCode: (body) =>
      http.request('POST', '/auth/code', { body, timeoutMs: SLOW_CALL_TIMEOUT_MS }),
    createSession: (body) => http.request('POST', '/auth/session', { body }),
    refreshSession: (refreshToken) =>
      http.request('POST', '/auth/refresh', { body: { refreshToken } }),
    revokeSession: (refreshToken) =>
      http.request('POST', '/auth/revoke', { body: { refreshToken } }),
    getUser: () => http.request('GET', '/me'),
    updateProfile: (body) => http.request('PATCH', '/me', { body }),
    exportAccount: () => http.request('GET', '/me/export', { timeoutMs: SLOW_CALL_TIMEOUT_MS }),
    deleteAccount: () => http.request('DELETE', '/me'),
  };
}
