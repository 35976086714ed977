import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';
import { OperatorError } from '../operations/operator-error';

/** Resolves with the bound port, which the system chooses when `port` is 0. */
export async function listenOnPort(server: Server, port: number, host?: string): Promise<number> {
  await once(server.listen(port, host), 'listening').catch((error: Error) => {
    throw new OperatorError(`Cannot listen on port ${port}: ${error.message}.`);
  });
  return (server.address() as AddressInfo).port;
}
