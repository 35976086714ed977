import { API_ERRORS, type ApiErrorCode } from '@stuti/core/api/api-errors';
import { ApiError } from '@/services/api/api-error';

export function createApiError(code: ApiErrorCode, message?: string): ApiError {
  const [status, defaultMessage] = API_ERRORS[code];
  return new ApiError(status, code, message ?? defaultMessage);
}

export function createNotFoundError(resourceName: string): ApiError {
  return new ApiError(404, 'not_found', `${resourceName} not found.`);
}
