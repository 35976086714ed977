import { REFUSAL_RESPONSES } from '@stuti/core/sync/refusals';
import type { RefusalCode } from '@stuti/types';
import { HttpError } from '../http/http-error';

export function createRefusalError(code: RefusalCode): HttpError {
  const { status, message } = REFUSAL_RESPONSES[code];
  return new HttpError(status, code, message);
}
