import type { ErrorResponse } from '@stuti/types';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ValidationError } from 'yup';
import { createHttpError, HttpError } from './http-error';

type ThrownError = Error & { code?: string; status?: number };

// SQLSTATE class 08 and 57P0x mean that PostgreSQL is unreachable, starting or stopping.
const UNAVAILABLE_CODE_PATTERN = /^(08...|57P0.|53300|ECONNREFUSED|ECONNRESET|ENOENT|EPIPE)$/;
// pg reports a dropped connection and a pool timeout with no code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded|Client has encountered)/;
// PostgreSQL stores no NUL character in text (22021) or jsonb (22P05).
const INVALID_TEXT_CODES = ['22021', '22P05'];

function convertToHttpError(error: ThrownError): HttpError {
  if (error instanceof HttpError) return error;
  const { code = '', status = 500, message } = error;
  if (ValidationError.isError(error)) return createHttpError('invalid_input', message);
  if (status === 413) return new HttpError(413, 'payload_too_large', message);
  if (status < 500) return new HttpError(status, 'invalid_input', message);
  if (INVALID_TEXT_CODES.includes(code)) {
    return createHttpError('invalid_input', 'Text must not contain NUL characters.');
  }
  if (UNAVAILABLE_CODE_PATTERN.test(code) || UNAVAILABLE_MESSAGE_PATTERN.test(message)) {
    return new HttpError(503, 'unavailable', 'The database is unavailable. Retry the request.');
  }
  return new HttpError(500, 'internal', 'Internal server error.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: ThrownError, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message } = convertToHttpError(error);
    if (status >= 500) logger.error({ err: error }, 'request failed');
    response.status(status).json({ error: { code, message } } satisfies ErrorResponse);
  };
}
