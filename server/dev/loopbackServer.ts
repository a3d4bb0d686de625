import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { listenOnPort } from '../src/http/listen.js';

export const LOOPBACK_HOST = '127.0.0.1';

export interface LoopbackServer {
  url: string;
  stop: () => Promise<void>;
}

/** Serves `app` on a free loopback port. */
export async function startLoopbackServer(app: RequestListener): Promise<LoopbackServer> {
  const server = createServer(app);
  const port = await listenOnPort(server, 0, LOOPBACK_HOST);
  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
