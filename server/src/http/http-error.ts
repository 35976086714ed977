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

/** Also used for records that the caller may not see, so their existence is not revealed. */
export function createNotFoundError(resourceName: string): HttpError {
  return new HttpError(404, 'not_found', `${resourceName} not found.`);
}
