import {
  createSessionSchema,
  endSessionSchema,
  joinSessionSchema,
  updateSessionSchema,
} from '@stuti/core/projector/session-schemas';
import { createInitialState } from '@stuti/core/projector/session-state';
import type { ProjectorHandlers, ProjectorState } from '@stuti/types';
import type { RateLimiterAbstract } from 'rate-limiter-flexible';
import { type Authentication } from '../accounts/authentication';
import type { Database } from '../database/pool';
import { createHttpError, HttpError } from '../http/http-error';
import { tryConsumeQuota } from '../http/rate-limiter';
import { parseInput } from '../http/validation';
import type { JoinThrottle } from './join-throttle';
import { createSessionNotFoundError } from './session-errors';
import { findLatestSessionCode, insertSession, type ProjectorSession } from './session-queries';
import type { SessionRegistry } from './session-registry';
import type { ClientSocket } from './socket-types';

interface HandlerContext {
  database: Database;
  authentication: Authentication;
  registry: SessionRegistry;
  joinThrottle: JoinThrottle;
  creationLimiter: RateLimiterAbstract;
}

export function createSessionHandlers(
  { database, authentication, registry, joinThrottle, creationLimiter }: HandlerContext,
  socket: ClientSocket,
  address: string,
): ProjectorHandlers {
  let queueTail: Promise<unknown> = Promise.resolve();

  /** Keeps a socket's events in order although their database lookups take different times. */
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task, task);
    queueTail = result;
    return result;
  }

  async function authenticateHost(): Promise<string> {
    const { token } = socket.handshake.auth;
    const caller = typeof token === 'string' && (await authentication.resolveAccessToken(token));
    if (!caller) throw createHttpError('unauthorized');
    socket.data.userId = caller.userId;
    return caller.userId;
  }

  function enterRoom(code: string): void {
    if (socket.data.code) void socket.leave(socket.data.code);
    socket.data.code = code;
    void socket.join(code);
  }

  async function enterRoomAsHost(code: string): Promise<void> {
    enterRoom(code);
    await joinThrottle.recordAdmission(address, code);
  }

  async function createSession(payload: unknown): Promise<{ code: string }> {
    const hostUserId = await authenticateHost();
    const { setlistId, ...update } = parseInput(createSessionSchema, payload);
    if (!(await tryConsumeQuota(creationLimiter, hostUserId))) {
      throw new HttpError(429, 'too_many_sessions', 'Too many sessions were created. Retry later.');
    }
    const state = createInitialState(update);
    const { code } = registry.mergeSession(
      await insertSession(database, { hostUserId, setlistId, state }),
    );
    await enterRoomAsHost(code);
    return { code };
  }

  async function joinSession(payload: unknown): Promise<ProjectorState> {
    const { code } = parseInput(joinSessionSchema, payload);
    await joinThrottle.assertAdmitted(address, code);
    const session = await registry.loadSession(code);
    if (!session) throw createSessionNotFoundError();
    enterRoom(code);
    return session.state;
  }

  /** A connection is authenticated once, so a token that expires mid-service interrupts nothing. */
  async function requireHostedSession(requestedCode?: string): Promise<ProjectorSession> {
    const userId = socket.data.userId ?? (await authenticateHost());
    const code =
      requestedCode ?? socket.data.code ?? (await findLatestSessionCode(database, userId));
    const session = code && (registry.getCachedSession(code) ?? (await registry.loadSession(code)));
    // Another member's code gets the error of an unknown one, so host events cannot probe codes.
    if (!session || session.hostUserId !== userId) throw createSessionNotFoundError();
    if (socket.data.code !== session.code) await enterRoomAsHost(session.code);
    return session;
  }

  return {
    'session:create': (payload) => enqueueTask(() => createSession(payload)),
    'session:join': (payload) => enqueueTask(() => joinSession(payload)),
    'session:state': async (payload) => {
      const { code, ...update } = parseInput(updateSessionSchema, payload);
      const session = await enqueueTask(() => requireHostedSession(code));
      await registry.updateState(session, update, socket.id);
      return { expiresInMs: session.expiresAt - Date.now(), sequence: session.state.sequence };
    },
    'session:end': async (payload) => {
      const { code } = parseInput(endSessionSchema, payload);
      const session = await enqueueTask(() => requireHostedSession(code));
      // The host gets the acknowledgement only; the room gets `session:error`.
      await socket.leave(session.code);
      await registry.endSession(session.code);
      return { code: session.code };
    },
  };
}
