import { SESSION_NOT_FOUND } from '@stuti/core/projector/session-code';
import type { ErrorResponse } from '@stuti/types';
import type { Logger } from 'pino';
import { ValidationError } from 'yup';
import { createHttpError, HttpError } from '../http/http-error';

export function getErrorPayload({ code, message }: HttpError): ErrorResponse['error'] {
  return { code, message };
}

/** Unknown, expired and ended codes share one error, so it reveals nothing about past sessions. */
export function createSessionNotFoundError(): HttpError {
  return createHttpError(SESSION_NOT_FOUND);
}

export function convertToSessionError(error: unknown, logger: Logger): ErrorResponse['error'] {
  if (error instanceof HttpError) return getErrorPayload(error);
  if (ValidationError.isError(error)) return { code: 'invalid_input', message: error.message };
  logger.error({ err: error }, 'projector event failed');
  return { code: 'unavailable', message: 'The event was not completed. Emit it again.' };
}
