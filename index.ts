import { getServerUrl } from '@/services/http/server-url';
import { registerServiceWorker } from '@/services/network/service-worker';
import { createServerServices } from '@/services/server-services';
import { start } from '@/start';

registerServiceWorker();
start(createServerServices(getServerUrl()));
