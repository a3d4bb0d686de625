import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropDatabase, generateTemporaryDatabaseUrl } from './database.js';
import { startDevServer, type DevServer } from './devServer.js';

/** Starts a development server whose database and blobs are deleted when it stops. */
export async function startTemporaryServer(settings: NodeJS.ProcessEnv = {}): Promise<DevServer> {
  const databaseUrl = generateTemporaryDatabaseUrl();
  const blobDirectory = await mkdtemp(join(tmpdir(), 'longhand-blobs-'));
  const server = await startDevServer({
    ...settings,
    DATABASE_URL: databaseUrl,
    BLOB_DIRECTORY: blobDirectory,
  });
  return {
    ...server,
    async stop() {
      await server.stop();
      await dropDatabase(databaseUrl);
      await rm(blobDirectory, { recursive: true, force: true });
    },
  };
}
