/** A refused or failed API call. `status` is 0 when no complete response arrived. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isNetworkError(error: unknown): boolean {
  return hasErrorStatus(error, 0);
}

export function isServerError(error: unknown): boolean {
  return error instanceof ApiError && error.status >= 500;
}

/** Checks the code, because a captive portal or a proxy can also respond with 404. */
export function isNotFoundError(error: unknown): boolean {
  return hasErrorCode(error, 'not_found');
}
