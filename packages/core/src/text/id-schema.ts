import { string } from 'yup';

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

/** An optional UUID of any version, in the lowercase form that PostgreSQL returns. */
export const idSchema = string()
  .transform((value) => (typeof value === 'string' ? value.toLowerCase() : value))
  .matches(UUID_PATTERN, '${path} must be a UUID');
