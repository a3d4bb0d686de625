import type { RequestListener } from 'node:http';
import { describeError } from './commands/runCommand.js';
import { closeDependencies, type Dependencies } from './dependencies.js';
import { assertReadyToStart } from './health/assertReadyToStart.js';
import { startHttpServer } from './http/httpServer.js';
import { startMaintenance } from './maintenance/startMaintenance.js';

interface RunningServer {
  port: number;
  /** Waits for the requests in flight, then closes the dependencies. */
  stop: () => Promise<void>;
}

export async function startServer(
  app: RequestListener,
  dependencies: Dependencies,
): Promise<RunningServer> {
  const { PORT, HOST } = dependencies.config;
  await assertReadyToStart(dependencies);
  const httpServer = await startHttpServer(app, PORT, HOST).catch((error: unknown) => {
    throw new Error(`Cannot listen on HOST and PORT (${describeError(error)})`);
  });
  const maintenance = startMaintenance(dependencies);
  return {
    port: httpServer.port,
    async stop() {
      await Promise.all([httpServer.drain(), maintenance.stop()]);
      await closeDependencies(dependencies);
    },
  };
}
