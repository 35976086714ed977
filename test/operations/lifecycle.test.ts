import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { BUILD_DIRECTORY, findFreePort, startServerProcess } from '../support/server-process';
import { createTestDatabase } from '../support/test-database';
import { TEST_MAIL_FROM, TEST_TOKEN_SECRET } from '../support/test-settings';

// No test here sends mail.
const smtpUrl = 'smtp://127.0.0.1';
let testDatabase;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
});
afterEach(() => testDatabase.drop());

function runServer(environment) {
  return spawnSync(process.execPath, [path.join(BUILD_DIRECTORY, 'server/main.mjs')], {
    env: environment,
    encoding: 'utf8',
  });
}

async function waitForBlockedQueries(tableName, minimumCount) {
  const statement = 'SELECT FROM pg_locks WHERE NOT granted AND relation = $1::regclass';
  const countQueries = async () =>
    (await testDatabase.database.query(statement, [tableName])).rowCount;
  await expect.poll(countQueries, { timeout: 10_000 }).toBeGreaterThanOrEqual(minimumCount);
}

test('production refuses to start without its settings, and names each one', () => {
  const { status, stderr } = runServer({});
  expect(status).toBe(1);
  expect(stderr.match(/\w+(?= is not set)/g)).toEqual([
    'DATABASE_URL',
    'MAIL_FROM',
    'PUBLIC_URL',
    'SMTP_URL',
    'TOKEN_SECRET',
  ]);
});

test('an unreachable database gives one message with the cause and the fix', async () => {
  const { stderr } = runServer({
    DATABASE_URL: `postgres://stuti@127.0.0.1:${await findFreePort()}/stuti`,
    PUBLIC_URL: 'http://127.0.0.1',
    SMTP_URL: smtpUrl,
    MAIL_FROM: TEST_MAIL_FROM,
    TOKEN_SECRET: TEST_TOKEN_SECRET,
  });
  expect(stderr).toMatch(/^Cannot use PostgreSQL: connect ECONNREFUSED .*\nStart PostgreSQL.*\n$/);
});

test('three processes that start together on an empty database all become ready', async () => {
  const { database, databaseUrl } = testDatabase;
  await database.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
  const servers = await Promise.all(
    [1, 2, 3].map(() => startServerProcess({ databaseUrl, smtpUrl })),
  );
  const responses = await Promise.all(servers.map(({ url }) => fetch(`${url}/api/ready`)));
  await Promise.all(servers.map((server) => server.stop()));
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});

test('a process is ready only after it has indexed the songs', async () => {
  const { database, databaseUrl } = testDatabase;
  const lockingClient = await database.connect();
  await lockingClient.query('BEGIN; LOCK TABLE songs');
  const server = await startServerProcess({ databaseUrl, smtpUrl });
  const events = [];
  const response = fetch(`${server.url}/api/ready`).then(({ status }) => events.push(status));
  // One query is the indexing at start, and the other is the readiness check.
  await waitForBlockedQueries('songs', 2);
  events.push('songs unlocked');
  await lockingClient.query('COMMIT');
  lockingClient.release();
  await response;
  await server.stop();
  expect(events).toEqual(['songs unlocked', 200]);
});

test('SIGTERM lets a request in progress finish', async () => {
  const { database, databaseUrl } = testDatabase;
  const server = await startServerProcess({ databaseUrl, smtpUrl });
  const lockingClient = await database.connect();
  await lockingClient.query('BEGIN; LOCK TABLE setlists');
  const response = fetch(`${server.url}/api/community/setlists`);
  await waitForBlockedQueries('setlists', 1);

  const exitCode = server.stop('SIGTERM');
  const isListening = () =>
    fetch(`${server.url}/api/health`).then(
      () => true,
      () => false,
    );
  await expect.poll(isListening, { timeout: 8000 }).toBe(false);
  await lockingClient.query('COMMIT');
  lockingClient.release();

  expect((await response).status).toBe(200);
  expect(await exitCode).toBe(0);
});

test('production does not echo a value of the wrong type', async () => {
  const server = await startServerProcess({ databaseUrl: testDatabase.databaseUrl, smtpUrl });
  const response = await fetch(`${server.url}/api/auth/refresh`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ refreshToken: [[['nested']]] }),
  });
  const { error } = await response.json();
  await server.stop();
  expect(error.message).toBe('refreshToken must be of type string');
});
