import { OperatorError } from '../operations/operator-error';

const URL_EXAMPLE = 'DATABASE_URL=postgres://user:password@localhost:5432/stuti';

const FIXES_BY_ERROR_CODE: Record<string, string> = {
  ECONNREFUSED: 'Start PostgreSQL',
  ENOENT: 'Start PostgreSQL',
  ENOTFOUND: 'Check the host name',
  '28P01': 'Check the password',
  '28000': 'Create the role (sudo -u postgres createuser --createdb "$(whoami)")',
  '3D000': 'Create the database with createdb',
  '42501': 'Grant the role CREATEDB',
};

export function createConnectionError(cause: Error & { code?: string }): OperatorError {
  const fix = FIXES_BY_ERROR_CODE[cause.code ?? ''] ?? 'Check the server and the credentials';
  return new OperatorError(
    `Cannot use PostgreSQL: ${cause.message || cause.code}.\n${fix}, or set ${URL_EXAMPLE}`,
  );
}
