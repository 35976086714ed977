import { CURATION_ERRORS, type CurationErrorCode } from '@stuti/core/curation/curation-errors';
import { ApiError } from '@/services/api/api-error';

export function createCurationError(code: CurationErrorCode): ApiError {
  const [status, message] = CURATION_ERRORS[code];
  return new ApiError(status, code, message);
}
