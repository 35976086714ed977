import { io, type Socket } from 'socket.io-client';

export const FIRST_STATE = {
  songId: '7c1e5a52-3b0f-4d7e-9a44-0d5f6c2b8e11',
  sectionIndex: 0,
  blank: false,
  fontScale: 1,
};

export type RecordingSocket = Socket & { states: any[]; errors: any[] };

/** Connects a plain Socket.IO client that records the states and errors it receives. */
export async function connectSocket(url: string, options: object = {}): Promise<RecordingSocket> {
  const socket = io(url, { forceNew: true, transports: ['websocket'], ...options });
  const states: unknown[] = [];
  const errors: unknown[] = [];
  socket.on('session:state', (state) => states.push(state));
  socket.on('session:error', (error) => errors.push(error));
  await new Promise<void>((resolve) => socket.once('connect', resolve));
  return Object.assign(socket, { states, errors });
}
