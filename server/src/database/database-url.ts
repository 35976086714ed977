import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { readDatabaseUrl } from '../operations/environment';

// Linux packages of PostgreSQL accept a passwordless login on this socket, but not over TCP.
const SOCKET_DIRECTORY = '/var/run/postgresql';

/** The database of commands and development: DATABASE_URL, or stuti_dev on the local server. */
export function getDatabaseUrl(): string {
  const { DATABASE_URL, NODE_ENV, PGHOST, PGUSER } = process.env;
  if (DATABASE_URL || NODE_ENV === 'production') return readDatabaseUrl(process.env);
  const parameters = new URLSearchParams({
    host: PGHOST ?? (existsSync(SOCKET_DIRECTORY) ? SOCKET_DIRECTORY : 'localhost'),
    user: PGUSER ?? userInfo().username,
  });
  return `postgres:///stuti_dev?${parameters}`;
}
