import type { RequestListener } from 'node:http';
import { closeDependencies, type Dependencies } from './dependencies.js';
import { startHttpServer } from './http/httpServer.js';

export interface RunningServer {
  port: number;
  /** Waits for the requests in flight, then closes the dependencies. */
  stop: () => Promise<void>;
}

export async function startServer(
  app: RequestListener,
  dependencies: Dependencies,
): Promise<RunningServer> {
  const httpServer = await startHttpServer(app, dependencies.config.PORT, dependencies.config.HOST);
  return {
    port: httpServer.port,
    async stop() {
      await httpServer.drain();
      await closeDependencies(dependencies);
    },
  };
}
