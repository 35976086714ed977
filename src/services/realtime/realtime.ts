import type { ProjectorRequests, ProjectorState } from '@stuti/types';

export interface RealtimeListener {
  /** Called for the first connection and for each reconnection. */
  onConnect(): void;
  /** Called when the connection drops, and when an attempt to connect fails. */
  onDisconnect(): void;
  onState?(state: ProjectorState): void;
  /** The session that this connection uses is unknown, has expired or was ended. */
  onSessionNotFound(): void;
}

/** A connection that reconnects by itself until it is closed. */
export interface RealtimeConnection {
  /** Resolves with the acknowledgement. Rejects with an ApiError, and never queues. */
  sendRequest<Event extends keyof ProjectorRequests>(
    event: Event,
    payload: ProjectorRequests[Event]['payload'],
  ): Promise<ProjectorRequests[Event]['result']>;
  close(): void;
}

export interface Realtime {
  openConnection(listener: RealtimeListener): RealtimeConnection;
}
