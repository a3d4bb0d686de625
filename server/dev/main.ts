import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { runCommand, waitForStopSignal } from '../src/commands/runCommand.js';
import { modelConfigSchema, parseConfig } from '../src/config.js';
import { getDevelopmentDatabaseUrl } from './database.js';
import { startDevServer } from './devServer.js';

/** Returns the address at which a phone on the local network reaches this computer. */
function getLocalNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const external = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  return external?.address ?? 'localhost';
}

await runCommand(async () => {
  const hasRealModel = Boolean(process.env.MODEL_BASE_URL);
  const modelName = hasRealModel
    ? parseConfig(modelConfigSchema, process.env).MODEL_NAME
    : 'stand-in (set MODEL_BASE_URL and MODEL_NAME to read real handwriting)';
  const port = process.env.PORT ?? '4000';

  const server = await startDevServer({
    HOST: '0.0.0.0',
    PUBLIC_URL: `http://${getLocalNetworkAddress()}:${port}`,
    BLOB_DIRECTORY: fileURLToPath(new URL('../.data/blobs', import.meta.url)),
    ...process.env,
    PORT: port,
    DATABASE_URL: getDevelopmentDatabaseUrl(),
  });

  console.log(`Server  ${server.dependencies.config.PUBLIC_URL}`);
  console.log(`Inbox   http://localhost:${port}/dev/inbox`);
  console.log(`Model   ${modelName}`);
  await waitForStopSignal();
  await server.stop();
});
