import path from 'node:path';
import { deleteExpiredRows } from '@stuti/server/operations/expired-rows';
import { createLogger } from '@stuti/server/operations/logger';
import { expect, onTestFinished, test } from 'vitest';
import { BUILD_DIRECTORY } from '../support/server-process';
import { signInByApi } from '../support/sign-in';
import { startTestServer } from '../support/test-server';

const webDirectory = path.join(BUILD_DIRECTORY, 'web');

async function startServer(settings = {}, logger = undefined) {
  const server = await startTestServer(settings, logger);
  onTestFinished(server.close);
  return server;
}

function postJson(url, body) {
  return fetch(url, { method: 'POST', headers: { 'Content-Type': 'application/json' }, body });
}

async function getStatusesFrom(server, forwardedAddresses) {
  const statuses: number[] = [];
  for (const address of forwardedAddresses) {
    const response = await fetch(`${server.url}/api/facets`, {
      headers: { 'X-Forwarded-For': address },
    });
    statuses.push(response.status);
  }
  return statuses;
}

test('logs hold no email address, sign-in code or token', async () => {
  let logText = '';
  const logger = createLogger('info', { write: (line) => (logText += line) });
  const server = await startServer({}, logger);
  const { api, user, accessToken } = await signInByApi(server);
  const { id } = await api.userData.createSetlist({ name: 'Sunday' });
  const { token } = await api.community.createLink(id);
  await api.community.getLinkedSetlist(token);
  logger.error({ err: new Error(`Recipient <${user.email}> rejected`) }, 'request failed');

  await expect.poll(() => logText).toContain('"route":"/shared/:token"');
  for (const secret of [user.email, accessToken, token]) expect(logText).not.toContain(secret);
  expect(logText.match(/\d+/g)).not.toContain(server.mailbox.getLatestCode(user.email));
});

test('a body over 1 MB is refused with 413', async () => {
  const { url } = await startServer();
  const response = await postJson(
    `${url}/api/auth/code`,
    JSON.stringify({ email: 'a'.repeat(1_100_000) }),
  );
  expect([response.status, (await response.json()).error.code]).toEqual([413, 'payload_too_large']);
});

test('a JSON body is read when the caller omits its content type', async () => {
  const server = await startServer();
  const { accessToken } = await signInByApi(server);
  const response = await fetch(`${server.url}/api/me`, {
    method: 'PATCH',
    headers: { Authorization: `Bearer ${accessToken}` },
    body: JSON.stringify({ displayName: 'Asha' }),
  });
  expect(await response.json()).toMatchObject({ displayName: 'Asha' });
});

test('malformed JSON is refused with 400', async () => {
  const { url } = await startServer();
  const response = await postJson(`${url}/api/auth/code`, '{"email":');
  expect([response.status, (await response.json()).error.code]).toEqual([400, 'invalid_input']);
});

test('X-Forwarded-For does not lift the rate limit when no proxy is trusted', async () => {
  const server = await startServer({ requestsPerMinute: 1 });
  expect(await getStatusesFrom(server, ['127.0.0.2', '127.0.0.3'])).toEqual([200, 429]);
});

test('behind a trusted proxy each client has its own rate limit', async () => {
  const server = await startServer({ requestsPerMinute: 1, trustedProxyCount: 1 });
  expect(await getStatusesFrom(server, ['127.0.0.2', '127.0.0.3', '127.0.0.2'])).toEqual([
    200, 200, 429,
  ]);
});

test.each([
  ['https://songs.stuti.test', true],
  ['http://songs.stuti.test', false],
])('with PUBLIC_URL %s, browsers are told to use HTTPS: %s', async (publicUrl, isExpected) => {
  const { url } = await startServer({ publicUrl, webDirectory });
  const { headers } = await fetch(url);
  expect(headers.has('Strict-Transport-Security')).toBe(isExpected);
  expect(headers.get('Content-Security-Policy')!.includes('upgrade-insecure-requests')).toBe(
    isExpected,
  );
});

test('API responses are not cached, sniffed or framed', async () => {
  const { url } = await startServer();
  const { headers } = await fetch(`${url}/api/songs`);
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
  });
});

test('the address of a song serves the app, revalidated on every load', async () => {
  const { url } = await startServer({ webDirectory });
  const response = await fetch(`${url}/song/some-id`);
  expect(await response.text()).toContain('<div id="root">');
  expect(response.headers.get('Cache-Control')).toBe('no-cache');
});

test('scripts are compressed and cached for a year', async () => {
  const { url } = await startServer({ webDirectory });
  const [scriptPath] = (await (await fetch(url)).text()).match(/\/_expo\/[^"]+\.js/)!;
  const { headers } = await fetch(url + scriptPath, {
    method: 'HEAD',
    headers: { 'Accept-Encoding': 'gzip, br' },
  });
  expect(headers.get('Content-Encoding')).toBe('br');
  expect(headers.get('Cache-Control')).toBe('public, max-age=31536000, immutable');
});

test('cleanup deletes expired sessions and keeps current ones', async () => {
  const server = await startServer();
  const [expired, current] = [await signInByApi(server), await signInByApi(server)];
  await server.database.query(
    "UPDATE auth_sessions SET expires_at = now() - interval '1 second' WHERE user_id = $1",
    [expired.user.id],
  );
  await deleteExpiredRows(server.database);
  const { rows } = await server.database.query('SELECT user_id FROM auth_sessions');
  expect(rows).toEqual([{ user_id: current.user.id }]);
});
