import type { Schema } from 'yup';
import { ApiError } from '@/services/api/api-error';

/** Validates like the server does, and reports a failure like the HTTP client does. */
export function parseInput<Value>(schema: Schema<Value>, input: unknown): Value {
  try {
    return schema.validateSync(input, { stripUnknown: true });
  } catch (error) {
    throw new ApiError(400, 'invalid_input', (error as Error).message);
  }
}
