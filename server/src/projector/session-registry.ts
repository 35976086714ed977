import { isSessionCode } from '@stuti/core/projector/session-code';
import type { StateUpdate } from '@stuti/core/projector/session-schemas';
import { applyStateUpdate } from '@stuti/core/projector/session-state';
import type { Database } from '../database/pool';
import { createSessionNotFoundError, getErrorPayload } from './session-errors';
import { deleteSession, findSessions, type ProjectorSession } from './session-queries';
import type { SocketServer } from './socket-types';
import type { StateWriter } from './state-writer';
import { createUpdateNotifier } from './update-notifier';

/**
 * This process's cache of live sessions. A slide change reaches local followers from here, so it
 * neither waits for PostgreSQL nor stops while PostgreSQL restarts.
 */
export class SessionRegistry {
  private readonly sessions = new Map<string, ProjectorSession>();
  private readonly notifyPeers: (session: ProjectorSession) => void;

  constructor(
    private readonly io: SocketServer,
    private readonly database: Database,
    private readonly writer: StateWriter,
  ) {
    this.notifyPeers = createUpdateNotifier(io);
    io.on('sessions:updated', (sessions) =>
      sessions.forEach((session) => this.mergeSession(session)),
    );
    io.on('session:ended', (code) => this.closeRoom(code));
  }

  getCachedSession(code: string): ProjectorSession | undefined {
    const session = this.sessions.get(code);
    return session && session.expiresAt > Date.now() ? session : undefined;
  }

  async loadSession(code: string): Promise<ProjectorSession | undefined> {
    if (!isSessionCode(code)) return undefined;
    const [storedSession] = await findSessions(this.database, [code]);
    return storedSession && this.mergeSession(storedSession);
  }

  /** Caches `incoming`, keeps the newer of the two states, and returns the cached session. */
  mergeSession(incoming: ProjectorSession): ProjectorSession {
    const session = this.sessions.get(incoming.code) ?? incoming;
    this.sessions.set(session.code, session);
    session.expiresAt = incoming.expiresAt;
    if (incoming.state.sequence > session.state.sequence) {
      session.state = incoming.state;
      this.io.local.to(session.code).emit('session:state', session.state);
    }
    return session;
  }

  /** Broadcasts `update` at once, and resolves when it is stored. A stale update is ignored. */
  async updateState(
    session: ProjectorSession,
    update: StateUpdate,
    hostSocketId: string,
  ): Promise<void> {
    const state = applyStateUpdate(session.state, update);
    if (state === session.state) return;
    session.state = state;
    this.notifyPeers(session);
    this.io.local.to(session.code).except(hostSocketId).emit('session:state', state);
    await this.writer.saveState(session);
  }

  async endSession(code: string): Promise<void> {
    await deleteSession(this.database, code);
    this.io.serverSideEmit('session:ended', code);
    this.closeRoom(code);
  }

  /**
   * Compares the cache with PostgreSQL. This delivers updates whose notification was lost, retries
   * failed writes, and closes sessions that expired or whose host deleted their account.
   */
  async reconcileSessions(): Promise<void> {
    const missingCodes = new Set(this.sessions.keys());
    if (missingCodes.size === 0) return;
    const unsavedSessions: ProjectorSession[] = [];
    for (const storedSession of await findSessions(this.database, [...missingCodes])) {
      const session = this.mergeSession(storedSession);
      missingCodes.delete(session.code);
      if (session.state.sequence > storedSession.state.sequence) unsavedSessions.push(session);
      else if (!this.io.sockets.adapter.rooms.has(session.code)) this.sessions.delete(session.code);
    }
    for (const code of missingCodes) this.closeRoom(code);
    await Promise.all(unsavedSessions.map((session) => this.writer.saveState(session)));
  }

  private closeRoom(code: string): void {
    this.sessions.delete(code);
    this.io.local.to(code).emit('session:error', getErrorPayload(createSessionNotFoundError()));
    this.io.local.in(code).socketsLeave(code);
  }
}
