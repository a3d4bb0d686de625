import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

/** Starts `server` and returns its port, which the system chooses when `port` is 0. */
export async function listenOnPort(server: Server, port: number, host: string): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}
