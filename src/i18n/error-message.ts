import { ApiError } from '@/services/api/api-error';
import { i18n } from './i18n';
import { strings } from './locales/en';

/** Translates a failure. Each namespace lists the server's error codes for its subject under `errors`. */
export function getErrorMessage(error: unknown): string {
  const code = error instanceof ApiError ? error.code : 'internal';
  const keys = [
    ...Object.keys(strings).map((namespace) => `${namespace}:errors.${code}`),
    'errors.internal',
  ];
  return i18n.t(keys, { defaultValue: code });
}
