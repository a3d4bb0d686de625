import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { closeDependencies, type Dependencies } from './dependencies.js';
import { listenOnPort } from './http/listen.js';

export interface RunningServer {
  port: number;
  /** Waits for the requests in flight, then closes the dependencies. */
  stop: () => Promise<void>;
}

export async function startServer(
  app: RequestListener,
  dependencies: Dependencies,
): Promise<RunningServer> {
  const server = createServer(app);
  const port = await listenOnPort(server, dependencies.config.PORT, dependencies.config.HOST);
  return {
    port,
    async stop() {
      await once(server.close(), 'close');
      await closeDependencies(dependencies);
    },
  };
}
