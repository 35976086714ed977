import { SESSION_NOT_FOUND } from '@stuti/core/projector/session-code';
import type { ErrorResponse } from '@stuti/types';
import type { Socket } from 'socket.io-client';
import { ApiError } from '../api/api-error';
import type { AccessTokenProvider } from '../http/http-client';
import type { Realtime, RealtimeConnection, RealtimeListener } from './realtime';

const MODULE_RETRY_DELAY_MS = 2000;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;
const REFUSAL_STATUS = 400;
const SOCKET_OPTIONS = {
  forceNew: true,
  // Long polling serves networks whose proxy blocks WebSocket.
  transports: ['websocket', 'polling'],
  tryAllTransports: true,
  timeout: 8000,
  reconnectionDelay: 500,
  reconnectionDelayMax: 2000,
};

function openSocketConnection(
  serverUrl: string,
  tokens: AccessTokenProvider,
  listener: RealtimeListener,
): RealtimeConnection {
  let socket: Socket | undefined;
  let isClosed = false;

  async function openSocket(): Promise<void> {
    // Imported on demand, which keeps the library out of the web app's first load.
    const library = await import('socket.io-client').catch(() => null);
    if (isClosed) return;
    if (!library) {
      listener.onDisconnect();
      setTimeout(openSocket, MODULE_RETRY_DELAY_MS);
      return;
    }
    socket = library
      .io(serverUrl, {
        ...SOCKET_OPTIONS,
        auth: async (provideAuth) => provideAuth({ token: await tokens.getAccessToken() }),
      })
      .on('connect', listener.onConnect)
      .on('disconnect', listener.onDisconnect)
      .on('connect_error', listener.onDisconnect)
      .on('session:state', (state) => listener.onState?.(state))
      .on('session:error', ({ code }: ErrorResponse['error']) => {
        if (code === SESSION_NOT_FOUND) listener.onSessionNotFound();
      });
  }

  /** Does nothing when the connection with `socketId` has already been replaced or closed. */
  function reconnectSocket(socketId?: string): void {
    if (socket?.connected && socket.id === socketId) socket.disconnect().connect();
  }

  void openSocket();

  return {
    async sendRequest(event, payload) {
      if (!socket?.connected) throw new ApiError(0, 'network', `${event} failed: not connected.`);
      const socketId = socket.id;
      const acknowledgement = await socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck(event as string, payload)
        .catch((error: Error) => {
          // After a phone sleeps, its socket can be half-open until the next heartbeat.
          reconnectSocket(socketId);
          throw new ApiError(0, 'network', `${event} failed: ${error.message}`);
        });
      const { error } = acknowledgement as Partial<ErrorResponse>;
      if (!error) return acknowledgement;
      // The token is part of the handshake, so a refreshed one needs a new connection.
      if (error.code === 'unauthorized' && (await tokens.refreshAccessToken())) {
        reconnectSocket(socketId);
        throw new ApiError(0, 'network', `${event} failed: reconnecting with a refreshed token.`);
      }
      throw new ApiError(REFUSAL_STATUS, error.code, error.message);
    },
    close() {
      isClosed = true;
      socket?.off().disconnect();
    },
  };
}

export function createSocketRealtime(serverUrl: string, tokens: AccessTokenProvider): Realtime {
  return { openConnection: (listener) => openSocketConnection(serverUrl, tokens, listener) };
}
