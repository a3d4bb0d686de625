import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropDatabase, generateTemporaryDatabaseUrl, prepareDatabase } from '../dev/database.js';
import { LOOPBACK_HOST } from '../dev/loopbackServer.js';
import { startStandIns } from '../dev/standIns.js';
import { createSession, type NewSession } from '../src/auth/sessions.js';
import { createDatabase, type Database } from '../src/database/client.js';
import { startTrial } from '../src/entitlement/entitlements.js';
import { spawnNodeProcess, type NodeProcess } from './nodeProcess.js';

/** What production processes need around them: a database, a blob directory and settings. */
export interface Deployment {
  databaseUrl: string;
  blobDirectory: string;
  database: Database;
  createTrialSession: () => Promise<NewSession>;
  spawnProcess: (nodeArguments: string[], overrides?: NodeJS.ProcessEnv) => NodeProcess;
  /** Kills the spawned processes, and deletes the database and the blobs. */
  remove: () => Promise<void>;
}

export async function createDeployment(): Promise<Deployment> {
  const databaseUrl = generateTemporaryDatabaseUrl();
  await prepareDatabase(databaseUrl);
  const database = createDatabase(databaseUrl);
  const blobDirectory = await mkdtemp(join(tmpdir(), 'longhand-blobs-'));
  const standIns = await startStandIns();
  const processes: NodeProcess[] = [];
  const settings = {
    ...standIns.settings,
    DATABASE_URL: databaseUrl,
    BLOB_DIRECTORY: blobDirectory,
    HOST: LOOPBACK_HOST,
    PORT: '0',
    PUBLIC_URL: 'https://longhand.example',
    SERVER_SECRET: randomUUID(),
    MAIL_FROM: 'hello@longhand.example',
  };

  return {
    databaseUrl,
    blobDirectory,
    database,
    async createTrialSession() {
      const session = await createSession(database, `${randomUUID()}@example.com`, new Date());
      await startTrial({ database, getCurrentTime: () => new Date() }, session.user.id, 'yearly');
      return session;
    },
    spawnProcess(nodeArguments, overrides) {
      const nodeProcess = spawnNodeProcess(nodeArguments, { ...settings, ...overrides });
      processes.push(nodeProcess);
      return nodeProcess;
    },
    async remove() {
      await Promise.all(processes.map(({ kill }) => kill('SIGKILL')));
      await Promise.all([standIns.stop(), database.$client.end()]);
      await dropDatabase(databaseUrl);
      await rm(blobDirectory, { recursive: true, force: true });
    },
  };
}
