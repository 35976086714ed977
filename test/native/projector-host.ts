import type { ProjectorStateInput } from '@stuti/types';
import type { Realtime } from '@/services/realtime/realtime';

/** Hosts a session on the in-process stand-in, as a presenter on another device would. */
export async function startTestHost(realtime: Realtime, firstState: Partial<ProjectorStateInput>) {
  const state = { sectionIndex: 0, blank: false, fontScale: 1, ...firstState };
  const connection = realtime.openConnection({
    onConnect() {},
    onDisconnect() {},
    onSessionNotFound() {},
  });
  const { code } = await connection.sendRequest('session:create', state);
  return {
    code,
    sendState: (changes: object) =>
      connection.sendRequest('session:state', { ...state, ...changes, code }),
  };
}
