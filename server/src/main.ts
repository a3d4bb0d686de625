import { createApp } from './app.js';
import { runCommand, waitForStopSignal } from './commands/runCommand.js';
import { parseProductionConfig } from './config.js';
import { createDependencies } from './dependencies.js';
import { startServer } from './server.js';

await runCommand(async () => {
  const config = parseProductionConfig(process.env);
  const workerUrl = new URL('./rendering/worker.js', import.meta.url);
  const dependencies = createDependencies(config, workerUrl);
  const server = await startServer(createApp(dependencies), dependencies);
  console.log(`Longhand server listening on ${config.HOST}:${server.port}`);
  await waitForStopSignal();
  await server.stop();
});
