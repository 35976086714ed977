import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import type { ServerDependencies } from '../dependencies';

export function attachProjectorServer(
  httpServer: HttpServer,
  _dependencies: ServerDependencies,
): Server {
  return new Server(httpServer);
}
