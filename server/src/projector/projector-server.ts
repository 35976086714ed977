import type { Server as HttpServer } from 'node:http';
import { SESSION_LIFETIME_MS } from '@stuti/core/projector/session-code';
import type { ProjectorHandlers } from '@stuti/types';
import type { Logger } from 'pino';
import getProxiedAddress from 'proxy-addr';
import { Server } from 'socket.io';
import { createAuthentication } from '../accounts/authentication';
import type { ServerDependencies } from '../dependencies';
import { getClientNetwork } from '../http/client-network';
import { createSharedRateLimiter } from '../http/rate-limiter';
import type { WorkTracker } from '../operations/work-tracker';
import { createClusterAdapter } from './cluster-adapter';
import { JoinThrottle } from './join-throttle';
import { convertToSessionError } from './session-errors';
import { createSessionHandlers } from './session-handlers';
import { SessionRegistry } from './session-registry';
import type { ClientSocket, SocketServer } from './socket-types';
import { createStateWriter } from './state-writer';

const MAX_MESSAGE_BYTES = 64 * 1024;
// With these two, a client detects a silently dropped connection within 15 seconds.
const PING_INTERVAL_MS = 5000;
const PING_TIMEOUT_MS = 10_000;
const RECONCILE_INTERVAL_MS = 2000;
const CREATION_LIMIT = {
  name: 'projector-sessions',
  maxCount: 500,
  windowSeconds: SESSION_LIFETIME_MS / 1000,
};

interface ProjectorServer {
  /** Also closes the HTTP server. */
  close(): Promise<void>;
}

/** The payload and the acknowledgement callback are both optional on the wire. */
function registerHandlers(
  socket: ClientSocket,
  handlers: ProjectorHandlers,
  workTracker: WorkTracker,
  logger: Logger,
): void {
  for (const event of Object.keys(handlers) as (keyof ProjectorHandlers)[]) {
    socket.on(event, async (...eventArguments) => {
      const acknowledge = eventArguments.find((argument) => typeof argument === 'function');
      const payload = eventArguments.find((argument) => argument !== acknowledge);
      try {
        const result = await workTracker.trackTask<object>(handlers[event](payload));
        acknowledge?.(result);
      } catch (thrownError) {
        const error = convertToSessionError(thrownError, logger);
        socket.emit('session:error', error);
        acknowledge?.({ error });
      }
    });
  }
}

function scheduleReconciliation(registry: SessionRegistry, logger: Logger): () => void {
  const timer = setTimeout(async () => {
    await registry
      .reconcileSessions()
      .catch((error) => logger.warn({ err: error }, 'projector reconciliation failed'));
    // Has no effect on a cleared timer.
    timer.refresh();
  }, RECONCILE_INTERVAL_MS);
  return () => clearTimeout(timer);
}

export function attachProjectorServer(
  httpServer: HttpServer,
  dependencies: ServerDependencies,
  workTracker: WorkTracker,
): ProjectorServer {
  const { database, logger, settings } = dependencies;
  const cluster = createClusterAdapter(database, logger);
  const io: SocketServer = new Server(httpServer, {
    adapter: cluster.adapter,
    // Any origin may connect, because credentials are bearer tokens and never cookies.
    cors: { origin: '*' },
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    pingInterval: PING_INTERVAL_MS,
    pingTimeout: PING_TIMEOUT_MS,
  });
  const writer = createStateWriter(database);
  const registry = new SessionRegistry(io, database, writer);
  const context = {
    database,
    authentication: createAuthentication(dependencies),
    registry,
    joinThrottle: new JoinThrottle(database, settings.tokenSecret, registry),
    creationLimiter: createSharedRateLimiter(database, CREATION_LIMIT),
  };
  const isTrustedProxy = (_address: string, hopIndex: number): boolean =>
    hopIndex < settings.trustedProxyCount;

  io.on('connection', (socket) => {
    // The handshake is used in place of the request, whose TCP socket may have closed by now.
    const { headers, address: remoteAddress } = socket.handshake;
    const request = { headers, socket: { remoteAddress } } as typeof socket.request;
    const address = getClientNetwork(getProxiedAddress(request, isTrustedProxy));
    registerHandlers(socket, createSessionHandlers(context, socket, address), workTracker, logger);
  });
  const stopReconciliation = scheduleReconciliation(registry, logger);

  return {
    async close() {
      stopReconciliation();
      await io.close();
      cluster.releaseConnection();
      await writer.waitUntilIdle();
    },
  };
}
