import type { Schema } from 'yup';
import { createApiError } from './memory-errors';

/** Validates like the server does, and reports a failure like the HTTP client does. */
export function parseInput<Value>(schema: Schema<Value>, input: unknown): Value {
  try {
    return schema.validateSync(input, { stripUnknown: true });
  } catch (error) {
    throw createApiError('invalid_input', (error as Error).message);
  }
}
