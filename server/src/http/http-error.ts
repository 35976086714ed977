import { API_ERRORS, type ApiErrorCode } from '@stuti/core/api/api-errors';

/** An error that is sent to the client as `{error: {code, message}}`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function createHttpError(code: ApiErrorCode, message?: string): HttpError {
  const [status, defaultMessage] = API_ERRORS[code];
  return new HttpError(status, code, message ?? defaultMessage);
}

/** Also used for records that the caller may not see, so their existence is not revealed. */
export function createNotFoundError(resourceName: string): HttpError {
  return new HttpError(404, 'not_found', `${resourceName} not found.`);
}
