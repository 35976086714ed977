import type { ProjectorStateInput } from '@stuti/types';
import type { ApiError } from '../api/api-error';
import type { Realtime } from './realtime';

const PUBLISH_RETRY_DELAY_MS = 2000;
const RETRYABLE_ERROR_CODES = ['network', 'unavailable', 'internal'];

export type HostStatus =
  | { phase: 'connecting' | 'reconnecting' | 'expired' }
  | { phase: 'live'; expiresInMs: number }
  | { phase: 'refused'; error: ApiError };

interface HostOptions {
  /** The code of the session to resume. Null creates a session. */
  code: string | null;
  setlistId: string | null;
  onSessionCreated(code: string): void;
  onStatusChange(status: HostStatus): void;
}

export interface SessionHost {
  /** Sends `state` now if possible. The latest state is sent again after each reconnection. */
  publishState(state: ProjectorStateInput): void;
  /** Ends the session for every follower, and closes the connection. */
  endSession(): Promise<void>;
  /** Closes the connection. The session stays available to resume. */
  close(): void;
}

export function startSessionHost(realtime: Realtime, options: HostOptions): SessionHost {
  const { setlistId, onSessionCreated, onStatusChange } = options;
  let code = options.code;
  let latestState: ProjectorStateInput | undefined;
  let sequence = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isCreating = false;
  let hasConnected = false;
  let isClosed = false;

  const connection = realtime.openConnection({
    onConnect() {
      hasConnected = true;
      void sendLatestState();
    },
    onDisconnect: () => onStatusChange({ phase: 'reconnecting' }),
    onSessionNotFound: () => stopWithStatus({ phase: 'expired' }),
  });

  async function createSession(state: ProjectorStateInput): Promise<string> {
    isCreating = true;
    try {
      const session = await connection.sendRequest('session:create', { ...state, setlistId });
      onSessionCreated(session.code);
      return session.code;
    } finally {
      isCreating = false;
    }
  }

  async function sendLatestState(): Promise<void> {
    clearTimeout(retryTimer);
    if (!latestState || !hasConnected || isCreating || isClosed) return;
    try {
      code ??= await createSession(latestState);
      const result = await connection.sendRequest('session:state', {
        ...latestState,
        code,
        sequence,
      });
      if (isClosed) return;
      onStatusChange({ phase: 'live', expiresInMs: result.expiresInMs });
      // The server is ahead when the device's clock was set back between two runs of the app.
      if (result.sequence > sequence) {
        sequence = result.sequence;
        publishState(latestState);
      }
    } catch (error) {
      if (!isClosed) handleFailure(error as ApiError);
    }
  }

  function publishState(state: ProjectorStateInput): void {
    // Following the clock keeps the sequence rising across restarts of the app.
    sequence = Math.max(Date.now(), sequence + 1);
    latestState = state;
    void sendLatestState();
  }

  function handleFailure(error: ApiError): void {
    if (!RETRYABLE_ERROR_CODES.includes(error.code)) {
      return stopWithStatus({ phase: 'refused', error });
    }
    onStatusChange({ phase: 'reconnecting' });
    clearTimeout(retryTimer);
    retryTimer = setTimeout(sendLatestState, PUBLISH_RETRY_DELAY_MS);
  }

  function stopWithStatus(status: HostStatus): void {
    close();
    onStatusChange(status);
  }

  function close(): void {
    isClosed = true;
    clearTimeout(retryTimer);
    connection.close();
  }

  return {
    close,
    publishState,
    async endSession() {
      try {
        if (code) await connection.sendRequest('session:end', { code });
      } finally {
        close();
      }
    },
  };
}
