import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import type { Realtime } from '@/services/realtime/realtime';
import { followSession } from '@/services/realtime/session-follower';
import { startSessionHost } from '@/services/realtime/session-host';
import { createSocketRealtime } from '@/services/realtime/socket-realtime';
import { MemoryDatabase } from '../../dev/stand-ins/memory-database';
import { createMemoryRealtime } from '../../dev/stand-ins/memory-realtime';
import { FIRST_STATE } from '../support/projector-client';
import { createFixedTokenProvider } from '../support/sign-in';
import { startStallingProxy } from '../support/stalling-proxy';
import { createTestMember } from '../support/test-member';
import { startTestServer } from '../support/test-server';

const POLL_OPTIONS = { timeout: 15_000 };
const GUEST_TOKENS = { getAccessToken: async () => null, refreshAccessToken: async () => null };
const SECOND_STATE = { ...FIRST_STATE, sectionIndex: 1, slideIndex: 2, key: 'Bb' };

async function startSocketBackend() {
  const server = await startTestServer();
  return {
    createRealtime: (tokens) => createSocketRealtime(server.url, tokens),
    createAccessToken: async () => (await createTestMember(server)).accessToken,
    url: server.url,
    close: server.close,
  };
}

async function startMemoryBackend() {
  const database = new MemoryDatabase(() => {});
  return {
    createRealtime: (tokens) => createMemoryRealtime(database, tokens),
    async createAccessToken() {
      const id = randomUUID();
      database.users.set(id, { id, role: 'member' });
      database.userIdsByAccessToken.set(`token-${id}`, id);
      return `token-${id}`;
    },
    close: async () => {},
  };
}

async function startHost(realtime: Realtime, state = FIRST_STATE, code: string | null = null) {
  const observed = { code, status: undefined };
  const host = startSessionHost(realtime, {
    code,
    setlistId: randomUUID(),
    onSessionCreated: (createdCode) => (observed.code = createdCode),
    onStatusChange: (status) => (observed.status = status),
  });
  onTestFinished(host.close);
  host.publishState(state);
  await expect.poll(() => observed.status, POLL_OPTIONS).toBeDefined();
  return Object.assign(observed, host);
}

async function startFollower(realtime: Realtime, code: string) {
  const observed = { state: undefined, status: undefined };
  onTestFinished(
    followSession(realtime, code, {
      onState: (state) => (observed.state = state),
      onStatusChange: (status) => (observed.status = status),
    }),
  );
  await expect.poll(() => observed.status, POLL_OPTIONS).toBeDefined();
  return observed;
}

/** Sends one state with an explicit sequence, which `startSessionHost` would assign itself. */
async function sendRawState(realtime: Realtime, state: object) {
  let connection;
  await new Promise<void>((onConnect) => {
    connection = realtime.openConnection({ onConnect, onDisconnect() {}, onSessionNotFound() {} });
  });
  await connection.sendRequest('session:state', state);
  connection.close();
}

describe.each([
  ['Socket.IO client', startSocketBackend],
  ['in-process stand-in', startMemoryBackend],
])('realtime (%s)', (_name, startBackend) => {
  let backend;
  let guest: Realtime;
  let member: Realtime;
  const signIn = async () =>
    backend.createRealtime(createFixedTokenProvider(await backend.createAccessToken()));

  beforeAll(async () => {
    backend = await startBackend();
    guest = backend.createRealtime(GUEST_TOKENS);
    member = await signIn();
  });
  afterAll(() => backend.close());

  it('gives a member a code of six unambiguous symbols', async () => {
    expect((await startHost(member)).code).toMatch(/^[2-9A-HJ-NP-Z]{6}$/);
  });

  it('refuses to create a session for a guest', async () => {
    const { status } = await startHost(guest);
    expect(status).toMatchObject({ phase: 'refused', error: { code: 'unauthorized' } });
  });

  it('refuses an invalid state', async () => {
    const { status } = await startHost(member, { ...FIRST_STATE, sectionIndex: -1 });
    expect(status).toMatchObject({ phase: 'refused', error: { code: 'invalid_input' } });
  });

  it('gives a guest the current state for a code typed in lowercase', async () => {
    const { code } = await startHost(member);
    const follower = await startFollower(guest, ` ${code.toLowerCase()} `);
    expect(follower).toMatchObject({ status: 'live', state: FIRST_STATE });
  });

  it("delivers the host's next state to a follower", async () => {
    const host = await startHost(member);
    const follower = await startFollower(guest, host.code);
    host.publishState(SECOND_STATE);
    await expect.poll(() => follower.state, POLL_OPTIONS).toMatchObject(SECOND_STATE);
  });

  it('passes neither notes nor the setlist id to followers', async () => {
    const host = await startHost(member, { ...FIRST_STATE, note: 'Private' });
    const { state } = await startFollower(guest, host.code);
    expect(state).not.toHaveProperty('note');
    expect(state).not.toHaveProperty('setlistId');
  });

  it('reports an unknown code', async () => {
    expect((await startFollower(guest, 'ZZZZZZ')).status).toBe('not-found');
  });

  it('lets the host resume under the same code', async () => {
    const { code, close } = await startHost(member);
    close();
    await startHost(member, SECOND_STATE, code);
    expect((await startFollower(guest, code)).state).toMatchObject(SECOND_STATE);
  });

  it("lets the host resume after the device's clock was set back", async () => {
    const { code } = await startHost(member);
    await sendRawState(member, { ...FIRST_STATE, code, sequence: Date.now() + 86_400_000 });
    const follower = await startFollower(guest, code);
    await startHost(member, SECOND_STATE, code);
    await expect.poll(() => follower.state, POLL_OPTIONS).toMatchObject(SECOND_STATE);
  });

  it('ignores a state with a lower sequence', async () => {
    const { code } = await startHost(member);
    await sendRawState(member, { ...SECOND_STATE, code, sequence: 1 });
    expect((await startFollower(guest, code)).state).toMatchObject(FIRST_STATE);
  });

  it('does not let another member control a session', async () => {
    const { code } = await startHost(member);
    await startHost(await signIn(), SECOND_STATE, code);
    expect((await startFollower(guest, code)).state).toMatchObject(FIRST_STATE);
  });

  it('tells followers when the host ends the session', async () => {
    const host = await startHost(member);
    const follower = await startFollower(guest, host.code);
    await host.endSession();
    await expect.poll(() => follower.status, POLL_OPTIONS).toBe('not-found');
  });
});

describe('realtime (Socket.IO client only)', () => {
  it('delivers a state that was sent on a half-open connection', async () => {
    const backend = await startSocketBackend();
    onTestFinished(backend.close);
    const proxy = await startStallingProxy(backend.url);
    onTestFinished(proxy.close);
    const tokens = createFixedTokenProvider(await backend.createAccessToken());
    const host = await startHost(createSocketRealtime(proxy.url, tokens));
    const follower = await startFollower(backend.createRealtime(GUEST_TOKENS), host.code);
    proxy.stallConnections();
    host.publishState(SECOND_STATE);
    await expect.poll(() => follower.state, POLL_OPTIONS).toMatchObject(SECOND_STATE);
  });

  it('refreshes an expired token and resumes under the same code', async () => {
    const backend = await startSocketBackend();
    onTestFinished(backend.close);
    const validToken = await backend.createAccessToken();
    const { code } = await startHost(backend.createRealtime(createFixedTokenProvider(validToken)));
    const follower = await startFollower(backend.createRealtime(GUEST_TOKENS), code);
    let storedToken = 'expired';
    const tokens = {
      getAccessToken: async () => storedToken,
      refreshAccessToken: async () => (storedToken = validToken),
    };
    await startHost(backend.createRealtime(tokens), SECOND_STATE, code);
    await expect.poll(() => follower.state, POLL_OPTIONS).toMatchObject(SECOND_STATE);
  });
});
