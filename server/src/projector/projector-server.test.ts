import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { findTablesContaining } from '../../../test/support/database-scan';
import { FIRST_STATE } from '../../../test/support/projector-client';
import {
  connectTestSocket,
  joinAsDisplay,
  startHostedSession,
  startPeerServer,
} from '../../../test/support/projector-cluster';
import { createTestMember } from '../../../test/support/test-member';
import { startTestServer, type TestServer } from '../../../test/support/test-server';
import { MAX_FAILED_CODE_COUNT } from './join-throttle';

const POLL_OPTIONS = { timeout: 15_000 };
const SECOND_STATE = { ...FIRST_STATE, sectionIndex: 1 };

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ trustedProxyCount: 1 });
});
afterAll(() => server.close());

const readState = async (code: string) => (await joinAsDisplay(server.url, code)).joinResult;
const expireSession = (code: string) =>
  server.database.query('UPDATE projector_sessions SET expires_at = now() WHERE code = $1', [code]);

describe('a plain Socket.IO client', () => {
  it('broadcasts a state that has only the four required fields', async () => {
    const { host, code } = await startHostedSession(server);
    const display = await joinAsDisplay(server.url, code);
    host.emit('session:state', SECOND_STATE);
    await expect.poll(() => display.states, POLL_OPTIONS).toMatchObject([SECOND_STATE]);
  });

  it('controls its latest session from a new connection without naming the code', async () => {
    const { auth, code } = await startHostedSession(server);
    const reconnectedHost = await connectTestSocket(server.url, { auth });
    await reconnectedHost.emitWithAck('session:state', SECOND_STATE);
    expect(await readState(code)).toMatchObject(SECOND_STATE);
  });

  it('delivers a burst of states in the order sent', async () => {
    const { auth, code } = await startHostedSession(server);
    const display = await joinAsDisplay(server.url, code);
    const host = await connectTestSocket(server.url, { auth });
    const sectionIndexes = Array.from({ length: 50 }, (_, index) => index);
    for (const sectionIndex of sectionIndexes)
      host.emit('session:state', { ...FIRST_STATE, sectionIndex });
    await expect
      .poll(() => display.states.map((state) => state.sectionIndex), POLL_OPTIONS)
      .toEqual(sectionIndexes);
  });

  it('may connect from another origin', async () => {
    const response = await fetch(`${server.url}/socket.io/?EIO=4&transport=polling`, {
      headers: { Origin: 'http://localhost:8081' },
    });
    expect(response.headers.get('access-control-allow-origin')).toBe('*');
  });

  it('gets session:error for each malformed payload, and the session keeps working', async () => {
    const { host, code } = await startHostedSession(server);
    const payloads = [7, 'text', [], { code: {} }, { songId: '\u0000', code: '\u0000' }];
    const events = ['session:create', 'session:join', 'session:state', 'session:end'];
    for (const event of events)
      for (const payload of payloads) host.emit(event, payload, 'not a callback');
    await expect
      .poll(() => host.errors, POLL_OPTIONS)
      .toHaveLength(events.length * payloads.length);
    expect(host.errors.map((error) => error.code)).not.toContain('unavailable');
    expect(await readState(code)).toMatchObject(FIRST_STATE);
  });

  it('gets an error acknowledgement for an event with no payload', async () => {
    const display = await connectTestSocket(server.url);
    expect((await display.emitWithAck('session:join')).error.code).toBe('invalid_input');
  });
});

describe('access', () => {
  it('ignores a state from a display', async () => {
    const { code } = await startHostedSession(server);
    const display = await joinAsDisplay(server.url, code);
    await display.emitWithAck('session:state', SECOND_STATE);
    expect(display.errors).toMatchObject([{ code: 'unauthorized' }]);
    expect(await readState(code)).toMatchObject(FIRST_STATE);
  });

  it('does not let another member end a session', async () => {
    const { code } = await startHostedSession(server);
    const { accessToken } = await createTestMember(server);
    const otherMember = await joinAsDisplay(server.url, code, { auth: { token: accessToken } });
    await otherMember.emitWithAck('session:end', { code });
    expect(await readState(code)).toMatchObject(FIRST_STATE);
  });

  it('lets a display with an invalid token follow', async () => {
    const { code } = await startHostedSession(server);
    const display = await joinAsDisplay(server.url, code, { auth: { token: 'expired' } });
    expect(display.joinResult).toMatchObject(FIRST_STATE);
  });
});

describe('expiry', () => {
  it('gives a session six hours', async () => {
    const { host } = await startHostedSession(server);
    const { expiresInMs } = await host.emitWithAck('session:state', SECOND_STATE);
    expect(expiresInMs / 3_600_000).toBeCloseTo(6, 1);
  });

  it('sends the same session:error for an unknown code and an expired one', async () => {
    const { code } = await startHostedSession(server);
    await expireSession(code);
    const expiredDisplay = await joinAsDisplay(server.url, code);
    const unknownDisplay = await joinAsDisplay(server.url, 'ZZZZZZ');
    expect(expiredDisplay.errors).toMatchObject([{ code: 'session_not_found' }]);
    expect(unknownDisplay.errors).toEqual(expiredDisplay.errors);
  });

  it('tells connected displays when their session expires', async () => {
    const { code } = await startHostedSession(server);
    const display = await joinAsDisplay(server.url, code);
    await expireSession(code);
    await expect
      .poll(() => display.errors, POLL_OPTIONS)
      .toMatchObject([{ code: 'session_not_found' }]);
  });

  it("ends a session when its host's account is deleted", async () => {
    const { member, code } = await startHostedSession(server);
    await server.database.query('DELETE FROM users WHERE id = $1', [member.user.id]);
    expect((await readState(code)).error.code).toBe('session_not_found');
  });
});

describe('join throttling', () => {
  const createAddressOptions = (address: string) => ({
    extraHeaders: { 'X-Forwarded-For': address },
  });

  const connectDisplays = (url: string, address: string) =>
    Promise.all(
      Array.from({ length: 100 }, () => connectTestSocket(url, createAddressOptions(address))),
    );

  async function exhaustFailedJoins(addressOptions: object) {
    const socket = await connectTestSocket(server.url, addressOptions);
    for (let index = 0; index < MAX_FAILED_CODE_COUNT; index += 1) {
      await socket.emitWithAck('session:join', { code: `WRONG${index}` });
    }
  }

  it('lets 100 guests behind one address follow', async () => {
    const { host, code } = await startHostedSession(server);
    const displays = await Promise.all(
      Array.from({ length: 100 }, () =>
        joinAsDisplay(server.url, code, createAddressOptions('192.0.2.1')),
      ),
    );
    host.emit('session:state', SECOND_STATE);
    await expect
      .poll(() => displays.flatMap(({ states }) => states), POLL_OPTIONS)
      .toHaveLength(100);
  });

  it('refuses even a correct guess after too many wrong codes', async () => {
    const { code } = await startHostedSession(server);
    await exhaustFailedJoins(createAddressOptions('192.0.2.2'));
    const display = await joinAsDisplay(server.url, code, createAddressOptions('192.0.2.2'));
    expect(display.errors).toMatchObject([{ code: 'too_many_joins' }]);
  });

  it('keeps admitting a throttled address to the session that it already follows', async () => {
    const { code } = await startHostedSession(server);
    await joinAsDisplay(server.url, code, createAddressOptions('192.0.2.3'));
    await exhaustFailedJoins(createAddressOptions('192.0.2.3'));
    const lateDisplay = await joinAsDisplay(server.url, code, createAddressOptions('192.0.2.3'));
    expect(lateDisplay.joinResult).toMatchObject(FIRST_STATE);
  });

  it('refuses an address whose wrong codes went to another process', async () => {
    const peer = await startPeerServer(server);
    const { code } = await startHostedSession(server);
    await exhaustFailedJoins(createAddressOptions('192.0.2.5'));
    const display = await joinAsDisplay(peer.url, code, createAddressOptions('192.0.2.5'));
    expect(display.errors).toMatchObject([{ code: 'too_many_joins' }]);
  });

  it('admits a throttled address to the session that it created on another process', async () => {
    const peer = await startPeerServer(server);
    await exhaustFailedJoins(createAddressOptions('192.0.2.6'));
    const { code } = await startHostedSession(server, createAddressOptions('192.0.2.6'));
    const display = await joinAsDisplay(peer.url, code, createAddressOptions('192.0.2.6'));
    expect(display.joinResult).toMatchObject(FIRST_STATE);
  });

  it('looks up no more simultaneous guesses than the limit', async () => {
    const displays = await connectDisplays(server.url, '192.0.2.7');
    const results = await Promise.all(
      displays.map((display, index) =>
        display.emitWithAck('session:join', { code: `WRONG${index}` }),
      ),
    );
    expect(results.filter(({ error }) => error.code === 'session_not_found')).toHaveLength(
      MAX_FAILED_CODE_COUNT,
    );
  });

  it('queries the counters as often for a congregation as for one display', async () => {
    const peer = await startPeerServer(server);
    const { code } = await startHostedSession(server);
    const query = vi.spyOn(peer.database, 'query');
    const countCounterQueries = () =>
      query.mock.calls.filter(([{ text }]) => text?.includes('rate_limits')).length;
    await joinAsDisplay(peer.url, code, createAddressOptions('192.0.2.8'));
    const expectedCount = countCounterQueries();
    query.mockClear();
    const displays = await connectDisplays(peer.url, '192.0.2.9');
    await Promise.all(displays.map((display) => display.emitWithAck('session:join', { code })));
    expect(countCounterQueries()).toBe(expectedCount);
  });

  it('stores no network address', async () => {
    const { code } = await startHostedSession(server);
    await joinAsDisplay(server.url, code, createAddressOptions('192.0.2.10'));
    await joinAsDisplay(server.url, 'ZZZZZZ', createAddressOptions('192.0.2.10'));
    expect(await findTablesContaining(server.database, '192.0.2.10')).toEqual([]);
  });

  it('counts an outdated code once, however many phones retry it', async () => {
    const { code } = await startHostedSession(server);
    const display = await connectTestSocket(server.url, createAddressOptions('192.0.2.4'));
    for (let index = 0; index <= MAX_FAILED_CODE_COUNT; index += 1) {
      await display.emitWithAck('session:join', { code: 'ZZZZZZ' });
    }
    expect(await display.emitWithAck('session:join', { code })).toMatchObject(FIRST_STATE);
  });
});
