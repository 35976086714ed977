import { SESSION_NOT_FOUND } from '@stuti/core/projector/session-code';
import type { ErrorResponse } from '@stuti/types';
import type { Logger } from 'pino';
import { ValidationError } from 'yup';
import { HttpError } from '../http/http-error';

/** Unknown, expired and ended codes share one error, so it reveals nothing about past sessions. */
export const SESSION_NOT_FOUND_ERROR = {
  code: SESSION_NOT_FOUND,
  message: 'The session code is unknown or has expired.',
};

export function createSessionNotFoundError(): HttpError {
  return new HttpError(404, SESSION_NOT_FOUND_ERROR.code, SESSION_NOT_FOUND_ERROR.message);
}

export function convertToSessionError(error: unknown, logger: Logger): ErrorResponse['error'] {
  if (error instanceof HttpError) return { code: error.code, message: error.message };
  if (ValidationError.isError(error)) return { code: 'invalid_input', message: error.message };
  logger.error({ err: error }, 'projector event failed');
  return { code: 'unavailable', message: 'The event was not completed. Emit it again.' };
}
