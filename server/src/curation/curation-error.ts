import { CURATION_ERRORS, type CurationErrorCode } from '@stuti/core/curation/curation-errors';
import { HttpError } from '../http/http-error';

export function createCurationError(code: CurationErrorCode): HttpError {
  const [status, message] = CURATION_ERRORS[code];
  return new HttpError(status, code, message);
}
