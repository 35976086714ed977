import type { ProjectorSession } from './session-queries';
import type { SocketServer } from './socket-types';

// A session is under 600 bytes of JSON. Past 8,000 bytes the adapter needs a slower table write.
const MAX_SESSIONS_PER_MESSAGE = 12;

/**
 * Returns a function that sends a session to the other processes. The first update of an event
 * loop turn goes at once, and the rest of that turn share their NOTIFY statements.
 */
export function createUpdateNotifier(io: SocketServer): (session: ProjectorSession) => void {
  const pendingSessions = new Set<ProjectorSession>();
  let isBatching = false;

  function sendPendingSessions(): void {
    if (pendingSessions.size > 0) io.serverSideEmit('sessions:updated', [...pendingSessions]);
    pendingSessions.clear();
  }

  function finishBatching(): void {
    isBatching = false;
    sendPendingSessions();
  }

  return (session) => {
    pendingSessions.add(session);
    if (!isBatching || pendingSessions.size === MAX_SESSIONS_PER_MESSAGE) sendPendingSessions();
    if (!isBatching) setImmediate(finishBatching);
    isBatching = true;
  };
}
