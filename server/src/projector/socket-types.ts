import type { ProjectorRequests, ProjectorServerEvents } from '@stuti/types';
import type { Server, Socket } from 'socket.io';
import type { ProjectorSession } from './session-queries';

/** A client can send any arguments, so they are unknown until validated. */
type ClientEvents = Record<keyof ProjectorRequests, (...eventArguments: unknown[]) => void>;

/** Events between server processes. */
interface ClusterEvents {
  'sessions:updated': (sessions: ProjectorSession[]) => void;
  'session:ended': (code: string) => void;
}

interface SocketData {
  /** The session that the socket created or joined last. */
  code?: string;
  /** The member that the handshake's token resolved to. Set by the first host event. */
  userId?: string;
}

export type SocketServer = Server<ClientEvents, ProjectorServerEvents, ClusterEvents, SocketData>;
export type ClientSocket = Socket<ClientEvents, ProjectorServerEvents, ClusterEvents, SocketData>;
