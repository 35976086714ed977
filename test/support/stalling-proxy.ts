import { connect, createServer, type Socket } from 'node:net';
import { listenOnPort } from '@stuti/server/http/listen';

/** A TCP proxy on loopback whose open connections can go silent, as those of a sleeping phone do. */
export async function startStallingProxy(targetUrl: string) {
  const sockets: Socket[] = [];
  const proxy = createServer((clientSocket) => {
    const serverSocket = connect(Number(new URL(targetUrl).port), '127.0.0.1');
    for (const socket of [clientSocket, serverSocket]) sockets.push(socket.on('error', () => {}));
    clientSocket.pipe(serverSocket).pipe(clientSocket);
  });
  const proxyPort = await listenOnPort(proxy, 0, '127.0.0.1');
  return {
    url: `http://127.0.0.1:${proxyPort}`,
    stallConnections: () => sockets.forEach((socket) => socket.unpipe()),
    close() {
      sockets.forEach((socket) => socket.destroy());
      proxy.close();
    },
  };
}
