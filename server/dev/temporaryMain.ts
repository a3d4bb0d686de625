// Entry point for the app's tests. Prints one JSON line with the addresses of a temporary
// server, and stops when standard input closes, which also happens when the parent is killed.
import { text } from 'node:stream/consumers';
import { runCommand, waitForStopSignal } from '../src/commands/runCommand.js';
import { startTemporaryServer } from './temporaryServer.js';

await runCommand(async () => {
  const { url, dependencies, stop } = await startTemporaryServer();
  const { DATABASE_URL: databaseUrl, BLOB_DIRECTORY: blobDirectory } = dependencies.config;
  console.log(JSON.stringify({ url, databaseUrl, blobDirectory }));
  await Promise.race([text(process.stdin), waitForStopSignal()]);
  await stop();
  process.exit(0);
});
