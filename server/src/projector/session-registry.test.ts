import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { FIRST_STATE } from '../../../test/support/projector-client';
import {
  connectTestSocket,
  joinAsDisplay,
  startHostedSession,
  startPeerServer,
} from '../../../test/support/projector-cluster';
import { startTestServer, type TestServer } from '../../../test/support/test-server';
import { createLogger } from '../operations/logger';

const POLL_OPTIONS = { timeout: 20_000 };
const SECOND_STATE = { ...FIRST_STATE, sectionIndex: 1 };

let server: TestServer;
beforeEach(async () => {
  server = await startTestServer({}, createLogger('silent'));
});
afterEach(() => server.close());

function terminateDatabaseConnections() {
  return server.database.query(
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
     WHERE datname = current_database() AND backend_type = 'client backend'
       AND pid <> pg_backend_pid()`,
  );
}

async function countListenConnections() {
  const { rows } = await server.database.query(
    `SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`,
  );
  return rows[0].count;
}

describe('several server processes', () => {
  it('deliver every state to a display on another process', async () => {
    const peer = await startPeerServer(server);
    await expect.poll(countListenConnections, POLL_OPTIONS).toBe(2);
    const { host, code } = await startHostedSession(server);
    const display = await joinAsDisplay(peer.url, code);
    for (const sectionIndex of [1, 2, 3]) {
      host.emit('session:state', { ...FIRST_STATE, sectionIndex });
      await expect.poll(() => display.states.at(-1), POLL_OPTIONS).toMatchObject({ sectionIndex });
    }
    expect(display.states).toHaveLength(3);
  });

  it('end a session for displays on another process', async () => {
    const peer = await startPeerServer(server);
    const { host, code } = await startHostedSession(server);
    const display = await joinAsDisplay(peer.url, code);
    host.emit('session:end');
    await expect
      .poll(() => display.errors, POLL_OPTIONS)
      .toMatchObject([{ code: 'session_not_found' }]);
  });

  it('keep the last state of a process that has stopped', async () => {
    const { auth, code } = await startHostedSession(server);
    const stoppedPeer = await startPeerServer(server);
    const host = await connectTestSocket(stoppedPeer.url, { auth });
    await host.emitWithAck('session:state', SECOND_STATE);
    await stoppedPeer.close();
    const display = await joinAsDisplay((await startPeerServer(server)).url, code);
    expect(display.joinResult).toMatchObject(SECOND_STATE);
  });
});

describe('when PostgreSQL drops its connections', () => {
  it('a display on another process receives the state that was sent meanwhile', async () => {
    const peer = await startPeerServer(server);
    const { host, code } = await startHostedSession(server);
    const display = await joinAsDisplay(peer.url, code);
    await terminateDatabaseConnections();
    host.emit('session:state', SECOND_STATE);
    await expect.poll(() => display.states, POLL_OPTIONS).toMatchObject([SECOND_STATE]);
  });

  it('shutdown still releases every pooled connection', async () => {
    const peer = await startPeerServer(server);
    await expect.poll(countListenConnections, POLL_OPTIONS).toBe(2);
    await terminateDatabaseConnections();
    await expect.poll(countListenConnections, POLL_OPTIONS).toBe(2);
    await peer.close();
    expect(peer.database.totalCount).toBe(0);
  });
});
