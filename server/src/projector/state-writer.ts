import type { Database } from '../database/pool';
import { updateSessionStates, type ProjectorSession } from './session-queries';

export interface StateWriter {
  /** Resolves when the session's state, or a later one, is committed. */
  saveState(session: ProjectorSession): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

/**
 * Runs one UPDATE at a time and batches the states that arrive meanwhile, so slide changes
 * occupy one pooled connection however many sessions are live.
 */
export function createStateWriter(database: Database): StateWriter {
  const pendingSessions = new Map<string, ProjectorSession>();
  let latestWrite = Promise.resolve();

  function writePendingSessions(): Promise<void> {
    const sessions = [...pendingSessions.values()];
    pendingSessions.clear();
    return updateSessionStates(database, sessions);
  }

  // The callers of saveState receive a write's failure.
  const waitUntilIdle = (): Promise<void> => latestWrite.catch(() => {});

  function saveState(session: ProjectorSession): Promise<void> {
    if (pendingSessions.size === 0) latestWrite = waitUntilIdle().then(writePendingSessions);
    pendingSessions.set(session.code, session);
    return latestWrite;
  }

  return { saveState, waitUntilIdle };
}
