import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { createHttpApi } from '@/services/http/http-api';
import { createFixedTokenProvider } from '../../../test/support/sign-in';
import { createTestMember } from '../../../test/support/test-member';
import { startTestServer, type TestServer } from '../../../test/support/test-server';
import { createSessionService } from './sessions';

const UNAUTHORIZED = { status: 401, code: 'unauthorized' };

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => vi.useRealTimers());
afterAll(() => server.close());

function refreshSession({ refreshToken }) {
  return createHttpApi(server.url).account.refreshSession(refreshToken);
}

function getUser(accessToken: string) {
  return createHttpApi(server.url, createFixedTokenProvider(accessToken)).account.getUser();
}

test('an access token expires after 15 minutes', async () => {
  const { accessToken } = await createTestMember(server);
  vi.setSystemTime(Date.now() + 15 * 60_000);
  await expect(getUser(accessToken)).rejects.toMatchObject(UNAUTHORIZED);
});

test('a token that was signed with another secret is refused', async () => {
  const { user } = await createTestMember(server);
  const { accessToken } = await createSessionService(server.database, 'x'.repeat(32)).startSession(
    user,
  );
  await expect(getUser(accessToken)).rejects.toMatchObject(UNAUTHORIZED);
});

test('access and refresh tokens are not interchangeable', async () => {
  const { accessToken, refreshToken } = await createTestMember(server);
  await expect(getUser(refreshToken)).rejects.toMatchObject(UNAUTHORIZED);
  await expect(refreshSession({ refreshToken: accessToken })).rejects.toMatchObject(UNAUTHORIZED);
});

test('a refresh whose reply was lost can be repeated', async () => {
  const member = await createTestMember(server);
  await refreshSession(member);
  const repeatedReply = await refreshSession(member);
  const { accessToken } = await refreshSession(repeatedReply);
  expect(await getUser(accessToken)).toEqual(member.user);
});

test.each([0, 1])(
  'after two simultaneous refreshes, reply %i continues the session',
  async (index) => {
    const member = await createTestMember(server);
    const replies = await Promise.all([refreshSession(member), refreshSession(member)]);
    expect((await refreshSession(replies[index])).user).toEqual(member.user);
  },
);

test('using a retired refresh token ends the session', async () => {
  const member = await createTestMember(server);
  const latestReply = await refreshSession(await refreshSession(member));
  await expect(refreshSession(member)).rejects.toMatchObject(UNAUTHORIZED);
  await expect(getUser(latestReply.accessToken)).rejects.toMatchObject(UNAUTHORIZED);
});

test('a session that was idle for 180 days cannot be refreshed', async () => {
  const member = await createTestMember(server);
  await server.database.query(
    "UPDATE auth_sessions SET expires_at = expires_at - interval '180 days'",
  );
  await expect(refreshSession(member)).rejects.toMatchObject(UNAUTHORIZED);
});

test("revoking a session refuses that device's access token only", async () => {
  const phone = await createTestMember(server);
  const tablet = await createTestMember(server, 'member', { email: phone.user.email });
  await phone.api.account.revokeSession(phone.refreshToken);
  await expect(getUser(phone.accessToken)).rejects.toMatchObject(UNAUTHORIZED);
  expect(await getUser(tablet.accessToken)).toEqual(phone.user);
});
