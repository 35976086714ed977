import { SESSION_NOT_FOUND } from '@stuti/core/projector/session-code';
import type { ProjectorState } from '@stuti/types';
import type { ApiError } from '../api/api-error';
import type { Realtime } from './realtime';

const JOIN_RETRY_DELAY_MS = 2000;

export type FollowerStatus = 'connecting' | 'live' | 'reconnecting' | 'throttled' | 'not-found';

interface FollowerListener {
  onState(state: ProjectorState): void;
  onStatusChange(status: FollowerStatus): void;
}

/** Joins a session and rejoins it after each reconnection. Returns a function that stops following. */
export function followSession(
  realtime: Realtime,
  code: string,
  listener: FollowerListener,
): () => void {
  let latestSequence = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  const connection = realtime.openConnection({
    onConnect: joinSession,
    onDisconnect: () => listener.onStatusChange('reconnecting'),
    onState: acceptState,
    onSessionNotFound() {
      stopFollowing();
      listener.onStatusChange('not-found');
    },
  });

  function acceptState(state: ProjectorState): void {
    if (state.sequence < latestSequence) return;
    latestSequence = state.sequence;
    listener.onState(state);
  }

  async function joinSession(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      acceptState(await connection.sendRequest('session:join', { code }));
      listener.onStatusChange('live');
    } catch (error) {
      const errorCode = (error as ApiError).code;
      if (isStopped || errorCode === SESSION_NOT_FOUND) return;
      listener.onStatusChange(errorCode === 'too_many_joins' ? 'throttled' : 'reconnecting');
      retryTimer = setTimeout(joinSession, JOIN_RETRY_DELAY_MS);
    }
  }

  function stopFollowing(): void {
    isStopped = true;
    clearTimeout(retryTimer);
    connection.close();
  }

  return stopFollowing;
}
