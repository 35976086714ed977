import { request } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import { importSongs } from '@stuti/server/catalog/import-songs';
import { createLogger } from '@stuti/server/operations/logger';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { FIRST_STATE } from '../support/projector-client';
import { startHostedSession, startPeerServer } from '../support/projector-cluster';
import { createTestEmail } from '../support/sign-in';
import { startTestServer, type TestServer } from '../support/test-server';
import { createSongRecords } from '../support/user-data-fixtures';

const MAIL_DELAY_MS = 500;

let server: TestServer;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

/** `shutDown` closes the server and then its pool, and returns the warnings and errors logged. */
async function startLoggedServer(overrides = {}) {
  const logLines: string[] = [];
  const logger = createLogger('warn', { write: (line) => logLines.push(line) });
  const { url, close } = await startPeerServer(server, { logger, ...overrides });

  async function shutDown() {
    await close();
    // Work that outlived the pool needs this long to fail.
    await setTimeout(MAIL_DELAY_MS);
    return logLines;
  }

  return { url, shutDown };
}

test('shutdown waits for a request whose client has disconnected', async () => {
  const sendSignInCode = vi.fn(() => setTimeout(MAIL_DELAY_MS));
  const { url, shutDown } = await startLoggedServer({ codeDelivery: { sendSignInCode } });
  const headers = { 'Content-Type': 'application/json' };
  const codeRequest = request(`${url}/api/auth/code`, { method: 'POST', headers })
    .on('error', () => {})
    .end(JSON.stringify({ email: createTestEmail() }));
  await vi.waitFor(() => expect(sendSignInCode).toHaveBeenCalled(), { timeout: 10_000 });
  codeRequest.destroy();
  expect(await shutDown()).toEqual([]);
});

test('shutdown waits for queued projector events', async () => {
  const { url, shutDown } = await startLoggedServer();
  const { host } = await startHostedSession({ ...server, url });
  const firstAcknowledgement = host.emitWithAck('session:create', FIRST_STATE);
  for (let index = 0; index < 100; index++) host.emit('session:create', FIRST_STATE);
  await firstAcknowledgement;
  expect(await shutDown()).toEqual([]);
});

test('shutdown waits for the indexing that runs at start', async () => {
  await importSongs(server.database, createSongRecords(600), { permission: 'Test data' });
  const { shutDown } = await startLoggedServer();
  expect(await shutDown()).toEqual([]);
});
