import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A TCP proxy on loopback whose open connections can go silent, as those of a sleeping phone do. */
export async function startStallingProxy(targetUrl: string) {
  const sockets: Socket[] = [];
  const proxy = createServer((clientSocket) => {
    const serverSocket = connect(Number(new URL(targetUrl).port), '127.0.0.1');
    for (const socket of [clientSocket, serverSocket]) sockets.push(socket.on('error', () => {}));
    clientSocket.pipe(serverSocket).pipe(clientSocket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    stallConnections: () => sockets.forEach((socket) => socket.unpipe()),
    close() {
      sockets.forEach((socket) => socket.destroy());
      proxy.close();
    },
  };
}
