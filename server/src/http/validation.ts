import type { Request } from 'express';
import type { Schema } from 'yup';
import { createNotFoundError } from './http-error';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

/** Validates a request body or query. The error handler answers a ValidationError with 400. */
export function parseInput<Value>(schema: Schema<Value>, input: unknown): Value {
  return schema.validateSync(input ?? {}, { stripUnknown: true });
}

/** Reads a UUID path parameter. A malformed id names no record, so it answers 404. */
export function getIdParameter(request: Request, name = 'id'): string {
  const value = request.params[name];
  if (typeof value !== 'string' || !UUID_PATTERN.test(value)) throw createNotFoundError('Record');
  return value.toLowerCase();
}
