import {
  createSessionCode,
  SESSION_LIFETIME_MS,
  SESSION_NOT_FOUND,
} from '@stuti/core/projector/session-code';
import {
  createSessionSchema,
  endSessionSchema,
  joinSessionSchema,
  updateSessionSchema,
} from '@stuti/core/projector/session-schemas';
import { applyStateUpdate, createInitialState } from '@stuti/core/projector/session-state';
import type { ProjectorHandlers, ProjectorState } from '@stuti/types';
import type { AccessTokenProvider } from '@/services/http/http-client';
import type { Realtime, RealtimeConnection, RealtimeListener } from '@/services/realtime/realtime';
import { createMemoryContext, type MemoryContext } from './memory-context';
import type { MemoryDatabase } from './memory-database';
import { createApiError } from './memory-errors';
import { parseInput } from './memory-validation';

interface MemorySession {
  code: string;
  hostUserId: string;
  state: ProjectorState;
  expiresAt: number;
  listeners: Set<RealtimeListener>;
}

const createSessionTable = (): Map<string, MemorySession> => new Map();

function openMemoryConnection(
  { database, requireMember }: MemoryContext,
  listener: RealtimeListener,
): RealtimeConnection {
  const sessions = database.getTables(createSessionTable);

  /** With `hostUserId`, only a session of that host is found. */
  function enterSession(code = '', hostUserId?: string): MemorySession {
    const session = sessions.get(code);
    const isOtherHost = hostUserId !== undefined && session?.hostUserId !== hostUserId;
    if (!session || session.expiresAt <= Date.now() || isOtherHost) {
      listener.onSessionNotFound();
      throw createApiError(SESSION_NOT_FOUND);
    }
    session.listeners.add(listener);
    return session;
  }

  const handlers: ProjectorHandlers = {
    'session:create': async (payload) => {
      const { id: hostUserId } = await requireMember();
      const { setlistId: _setlistId, ...update } = parseInput(createSessionSchema, payload);
      const code = createSessionCode();
      sessions.set(code, {
        code,
        hostUserId,
        state: createInitialState(update),
        expiresAt: Date.now() + SESSION_LIFETIME_MS,
        listeners: new Set([listener]),
      });
      return { code };
    },
    'session:join': async (payload) =>
      enterSession(parseInput(joinSessionSchema, payload).code).state,
    'session:state': async (payload) => {
      const { code, ...update } = parseInput(updateSessionSchema, payload);
      const session = enterSession(code, (await requireMember()).id);
      const state = applyStateUpdate(session.state, update);
      if (state !== session.state) {
        session.state = state;
        session.listeners.forEach((other) => other !== listener && other.onState?.(state));
      }
      return { expiresInMs: session.expiresAt - Date.now(), sequence: state.sequence };
    },
    'session:end': async (payload) => {
      const { code } = parseInput(endSessionSchema, payload);
      const session = enterSession(code, (await requireMember()).id);
      sessions.delete(session.code);
      session.listeners.delete(listener);
      session.listeners.forEach((other) => other.onSessionNotFound());
      return { code: session.code };
    },
  };

  const connectTimer = setTimeout(listener.onConnect);
  return {
    sendRequest: (event, payload) => handlers[event](payload),
    close() {
      clearTimeout(connectTimer);
      sessions.forEach((session) => session.listeners.delete(listener));
    },
  };
}

/** An in-process event emitter with the behavior of the Socket.IO server. */
export function createMemoryRealtime(
  database: MemoryDatabase,
  tokens: AccessTokenProvider,
): Realtime {
  const context = createMemoryContext(database, tokens);
  return { openConnection: (listener) => openMemoryConnection(context, listener) };
}
