import { UUID_PATTERN } from '@stuti/core/text/id-schema';
import type { Request } from 'express';
import { ValidationError, type Schema } from 'yup';
import { createHttpError, createNotFoundError } from './http-error';

/** Validates a request body or query, and answers 400 when it does not fit the schema. */
export function parseInput<Value>(schema: Schema<Value>, input: unknown): Value {
  try {
    return schema.validateSync(input ?? {}, { stripUnknown: true });
  } catch (error) {
    // yup's casts throw a TypeError on some wrongly typed JSON, such as an object for a string.
    const message = ValidationError.isError(error) ? error.message : 'A field has the wrong type.';
    throw createHttpError('invalid_input', message);
  }
}

/** Reads a UUID path parameter. A malformed id names no record, so it answers 404. */
export function getIdParameter(request: Request, name = 'id'): string {
  const value = request.params[name];
  if (typeof value !== 'string' || !UUID_PATTERN.test(value)) throw createNotFoundError('Record');
  return value.toLowerCase();
}
