import supertest from 'supertest';
import { afterAll, onTestFinished } from 'vitest';
import { createDeployment } from './deployment.js';

/** Lets the calling test file run production entries as child processes. Await it at the top level. */
export async function createTestDeployment() {
  const deployment = await createDeployment();
  afterAll(() => deployment.remove());

  /** The process is killed when the test finishes. */
  function spawnEntry(entryPath: string, overrides?: NodeJS.ProcessEnv) {
    const nodeProcess = deployment.spawnProcess(['--import', 'tsx', entryPath], overrides);
    onTestFinished(async () => {
      await nodeProcess.kill('SIGKILL');
    });
    return nodeProcess;
  }

  async function startInstance(overrides?: NodeJS.ProcessEnv) {
    const nodeProcess = spawnEntry('src/main.ts', overrides);
    const url = await nodeProcess.waitForUrl();
    const createClient = (token: string) => supertest.agent(url).auth(token, { type: 'bearer' });
    return { ...nodeProcess, url, createClient };
  }

  return { ...deployment, spawnEntry, startInstance };
}
