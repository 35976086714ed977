import { createHttpApi } from '@/services/http/http-api';
import { getServerUrl } from '@/services/http/server-url';
import { registerServiceWorker } from '@/services/network/service-worker';
import { createSocketRealtime } from '@/services/realtime/socket-realtime';
import { createSessionManager } from '@/services/session/session-manager';
import { start } from '@/start';

const serverUrl = getServerUrl();
const session = createSessionManager(createHttpApi(serverUrl).account);

registerServiceWorker();
start({
  api: createHttpApi(serverUrl, session),
  realtime: createSocketRealtime(serverUrl, session),
  session,
  publicUrl: serverUrl,
});
