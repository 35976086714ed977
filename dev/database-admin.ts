import { createConnectionError } from '@stuti/server/database/connection-error';
import pg from 'pg';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.toString();
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement).catch(
    (error: Error) => {
      throw createConnectionError(error);
    },
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  await runStatement(databaseUrl, 'SELECT 1').catch((error: Error & { code?: string }) => {
    const isDatabaseMissing = error.code === '3D000';
    if (!isDatabaseMissing) throw createConnectionError(error);
    return runMaintenanceStatement(
      databaseUrl,
      `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)} ENCODING 'UTF8' TEMPLATE template0`,
    );
  });
}

/** PostgreSQL copies a database only while it has no connections. */
export function copyDatabase(templateUrl: string, databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(
    databaseUrl,
    `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)} TEMPLATE ${getQuotedDatabaseName(templateUrl)}`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  // WITH (FORCE) fails for an ordinary role while an autovacuum worker is connected.
  await runMaintenanceStatement(
    databaseUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = ${pg.escapeLiteral(getDatabaseName(databaseUrl))} AND usename = current_user`,
  );
  await runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${getQuotedDatabaseName(databaseUrl)}`,
  );
}
