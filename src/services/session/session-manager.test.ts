import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { createTestEmail } from '../../../test/support/sign-in';
import { createTestMember } from '../../../test/support/test-member';
import { startTestServer, type TestServer } from '../../../test/support/test-server';
import { ApiError } from '../api/api-error';
import { createHttpApi } from '../http/http-api';
import { queryClient } from '../query-client';
import { getAccountStorageKey } from '../storage/account-storage';
import { createSessionManager } from './session-manager';

const { deviceItems, keychainItems } = vi.hoisted(() => ({
  deviceItems: new Map(),
  keychainItems: new Map(),
}));

vi.mock('../network/connectivity', () => ({}));
vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: async (key) => keychainItems.get(key) ?? null,
  setItemAsync: async (key, value) => keychainItems.set(key, value),
  deleteItemAsync: async (key) => keychainItems.delete(key),
}));
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key) => deviceItems.get(key) ?? null,
    setItem: async (key, value) => deviceItems.set(key, value),
    removeItem: async (key) => deviceItems.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => deviceItems.delete(key)),
    getAllKeys: async () => [...deviceItems.keys()],
  },
}));

const NETWORK_ERROR = new ApiError(0, 'network', 'The connection dropped.');

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => {
  vi.useRealTimers();
  deviceItems.clear();
  keychainItems.clear();
});
afterAll(() => server.close());

/** Starts an instance of the app on the same device storage, as a restart or a second tab does. */
async function startApp() {
  const guestAccountApi = createHttpApi(server.url).account;
  const session = createSessionManager(guestAccountApi);
  await session.getAccessToken();
  return { guestAccountApi, session, api: createHttpApi(server.url, session) };
}

async function startSignedInApp(email = createTestEmail()) {
  const app = await startApp();
  await app.guestAccountApi.requestCode({ email });
  await app.session.signIn({ email, code: server.mailbox.getLatestCode(email) });
  const { user } = app.session.store.getState();
  return { ...app, user, queueKey: getAccountStorageKey(user.id, 'queue') };
}

function expireAccessTokens() {
  vi.setSystemTime(Date.now() + 16 * 60_000);
}

test('a refused sign-in leaves the user a guest', async () => {
  const { session } = await startApp();
  await expect(session.signIn({ email: createTestEmail(), code: '123456' })).rejects.toThrow(
    ApiError,
  );
  expect(session.store.getState()).toMatchObject({ user: null, accountId: 'guest' });
});

test('tokens are stored in the keychain only', async () => {
  const { session } = await startSignedInApp();
  const accessToken = await session.getAccessToken();
  expect([...keychainItems.values()].join()).toContain(accessToken);
  expect([...deviceItems.values()].join()).not.toContain(accessToken);
});

test('simultaneous refreshes share one request', async () => {
  const { guestAccountApi, session } = await startSignedInApp();
  const refreshSession = vi.spyOn(guestAccountApi, 'refreshSession');
  await Promise.all([session.refreshAccessToken(), session.refreshAccessToken()]);
  expect(refreshSession).toHaveBeenCalledOnce();
});

describe('with an expired access token', () => {
  test("a member's call refreshes it and succeeds", async () => {
    const { api, user } = await startSignedInApp();
    expireAccessTokens();
    expect(await api.account.getUser()).toEqual(user);
  });

  test('a public read does not wait for the refresh', async () => {
    const { api, guestAccountApi } = await startSignedInApp();
    vi.spyOn(guestAccountApi, 'refreshSession').mockReturnValue(new Promise(() => {}));
    expireAccessTokens();
    expect(await api.community.listSetlists()).toMatchObject({ page: 1 });
  });

  test('a lost refresh response fails one call and keeps the session', async () => {
    const { api, guestAccountApi, user } = await startSignedInApp();
    const { refreshSession } = guestAccountApi;
    const responseLoss = vi
      .spyOn(guestAccountApi, 'refreshSession')
      .mockImplementation(async (token) => {
        await refreshSession(token);
        throw NETWORK_ERROR;
      });
    expireAccessTokens();
    await expect(api.account.getUser()).rejects.toBe(NETWORK_ERROR);
    responseLoss.mockRestore();
    expect(await api.account.getUser()).toEqual(user);
  });

  test('a tab that missed several rotations continues the session', async () => {
    const activeTab = await startSignedInApp();
    const suspendedTab = await startApp();
    for (let index = 0; index < 3; index++) await activeTab.session.refreshAccessToken();
    expireAccessTokens();
    expect(await suspendedTab.api.account.getUser()).toEqual(activeTab.user);
  });
});

describe('a member who must sign in again', () => {
  test('keeps identity and data when the server refuses the tokens', async () => {
    const { api, session, user, queueKey } = await startSignedInApp();
    deviceItems.set(queueKey, 'unsent edit');
    await server.database.query('DELETE FROM auth_sessions');
    await expect(api.account.getUser()).rejects.toMatchObject({ status: 401 });
    expect(session.store.getState()).toMatchObject({ user, isExpired: true });
    expect(deviceItems.has(queueKey)).toBe(true);
  });

  test('keeps identity and data when a restored database lacks the account', async () => {
    const { api, session, user, queueKey } = await startSignedInApp();
    deviceItems.set(queueKey, 'unsent edit');
    await server.database.query('DELETE FROM users WHERE id = $1', [user.id]);
    await expect(api.account.getUser()).rejects.toMatchObject({ status: 401 });
    expect(session.store.getState()).toMatchObject({ user, isExpired: true });
    expect(deviceItems.has(queueKey)).toBe(true);
  });

  test('keeps their data when signing in creates the lost account anew', async () => {
    const { user, queueKey } = await startSignedInApp();
    deviceItems.set(queueKey, 'unsent edit');
    await server.database.query('DELETE FROM users WHERE id = $1', [user.id]);
    const { queueKey: newQueueKey } = await startSignedInApp(user.email);
    expect([deviceItems.get(queueKey), deviceItems.get(newQueueKey)]).toEqual([
      undefined,
      'unsent edit',
    ]);
  });

  test('passes no data to another person who signs in', async () => {
    const { user, queueKey } = await startSignedInApp();
    deviceItems.set(queueKey, 'unsent edit');
    await server.database.query('DELETE FROM users WHERE id = $1', [user.id]);
    await startSignedInApp();
    expect([...deviceItems.values()]).not.toContain('unsent edit');
  });

  test('is still asked to after a restart', async () => {
    const { session } = await startSignedInApp();
    await server.database.query('DELETE FROM auth_sessions');
    await session.refreshAccessToken();
    expect((await startApp()).session.store.getState().isExpired).toBe(true);
  });

  test('keeps their data through a restart without tokens and the next sign-in', async () => {
    const { user, queueKey } = await startSignedInApp();
    deviceItems.set(queueKey, 'unsent edit');
    keychainItems.clear();
    const { session } = await startSignedInApp(user.email);
    expect(session.store.getState()).toMatchObject({ user, isExpired: false });
    expect(deviceItems.has(queueKey)).toBe(true);
  });
});

describe('after the account is deleted on another device', () => {
  async function deleteAccountElsewhere({ email }) {
    const { api } = await createTestMember(server, 'member', { email });
    await api.account.deleteAccount();
  }

  test('the next call makes the user a guest', async () => {
    const { api, session, user } = await startSignedInApp();
    await deleteAccountElsewhere(user);
    await expect(api.account.getUser()).rejects.toMatchObject({ status: 401 });
    expect(session.store.getState()).toMatchObject({ user: null, isAccountDeleted: true });
  });

  test('the next call leaves nothing in storage', async () => {
    const { api, user, queueKey } = await startSignedInApp();
    deviceItems.set(queueKey, 'unsent edit');
    await deleteAccountElsewhere(user);
    await expect(api.account.getUser()).rejects.toMatchObject({ status: 401 });
    expect([...deviceItems, ...keychainItems]).toEqual([]);
  });

  test("signing in with the same email does not bring the account's data back", async () => {
    const { user, queueKey } = await startSignedInApp();
    deviceItems.set(queueKey, 'unsent edit');
    await deleteAccountElsewhere(user);
    await startSignedInApp(user.email);
    expect([...deviceItems.values()]).not.toContain('unsent edit');
  });

  test('a device whose session had already expired erases its data too', async () => {
    const { session, user, queueKey } = await startSignedInApp();
    deviceItems.set(queueKey, 'unsent edit');
    await server.database.query('DELETE FROM auth_sessions');
    await session.refreshAccessToken();
    await deleteAccountElsewhere(user);
    expireAccessTokens();
    await startApp();
    await expect.poll(() => [...deviceItems, ...keychainItems], { timeout: 10_000 }).toEqual([]);
  });
});

describe('signing out', () => {
  test('revokes the session on the server', async () => {
    const { session, user } = await startSignedInApp();
    await session.signOut();
    await expect
      .poll(
        () => server.database.query('SELECT FROM auth_sessions WHERE user_id = $1', [user.id]),
        { timeout: 10_000 },
      )
      .toMatchObject({ rowCount: 0 });
  });

  test('leaves nothing in storage, even offline', async () => {
    const { guestAccountApi, session, queueKey } = await startSignedInApp();
    deviceItems.set(queueKey, 'unsent edit');
    vi.spyOn(guestAccountApi, 'revokeSession').mockRejectedValue(NETWORK_ERROR);
    await session.signOut();
    expect([...deviceItems, ...keychainItems]).toEqual([]);
  });

  test('empties the query cache', async () => {
    const { session } = await startSignedInApp();
    queryClient.setQueryData(['submissions'], ['A private suggestion']);
    await session.signOut();
    expect(queryClient.getQueryData(['submissions'])).toBeUndefined();
  });

  test('discards a refresh response that arrives afterwards', async () => {
    const { guestAccountApi, session } = await startSignedInApp();
    const { refreshSession } = guestAccountApi;
    vi.spyOn(guestAccountApi, 'refreshSession').mockImplementation(async (token) => {
      const response = await refreshSession(token);
      await session.signOut();
      return response;
    });
    expect(await session.refreshAccessToken()).toBeNull();
    expect(keychainItems.size).toBe(0);
  });
});
