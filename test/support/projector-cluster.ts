import { createServer } from '@stuti/server/create-server';
import { createPool } from '@stuti/server/database/pool';
import type { ServerDependencies } from '@stuti/server/dependencies';
import { listenOnPort } from '@stuti/server/http/listen';
import { createLogger } from '@stuti/server/operations/logger';
import { onTestFinished } from 'vitest';
import { connectSocket, FIRST_STATE } from './projector-client';
import { createTestMember } from './test-member';
import type { TestServer } from './test-server';

/** Connects a client that is closed when the test ends. */
export async function connectTestSocket(url: string, options?: object) {
  const socket = await connectSocket(url, options);
  onTestFinished(() => void socket.close());
  return socket;
}

export async function startHostedSession(server: TestServer, options?: object) {
  const member = await createTestMember(server);
  const auth = { token: member.accessToken };
  const host = await connectTestSocket(server.url, { auth, ...options });
  const { code } = await host.emitWithAck('session:create', FIRST_STATE);
  return { member, auth, host, code };
}

export async function joinAsDisplay(url: string, code: string, options?: object) {
  const display = await connectTestSocket(url, options);
  const joinResult = await display.emitWithAck('session:join', { code });
  return Object.assign(display, { joinResult });
}

/** Starts another server, with its own pool, on the database of `server`. */
export async function startPeerServer(
  server: TestServer,
  overrides: Partial<ServerDependencies> = {},
) {
  const logger = createLogger('silent');
  const database = createPool(server.databaseUrl);
  const peer = createServer({ ...server.dependencies, database, logger, ...overrides });
  const port = await listenOnPort(peer.httpServer, 0, '127.0.0.1');
  let closing: Promise<void> | undefined;
  const close = () => (closing ??= peer.close().then(() => database.end()));
  onTestFinished(close);
  return { url: `http://127.0.0.1:${port}`, database, close };
}
