import { createHttpApi } from './http/http-api';
import { createSocketRealtime } from './realtime/socket-realtime';
import type { Services } from './services';
import { createSessionManager } from './session/session-manager';

export function createServerServices(serverUrl: string, publicUrl = serverUrl): Services {
  const session = createSessionManager(createHttpApi(serverUrl).account);
  return {
    api: createHttpApi(serverUrl, session),
    realtime: createSocketRealtime(serverUrl, session),
    session,
    publicUrl,
  };
}
