import supertest from 'supertest';
import { afterAll, onTestFinished } from 'vitest';
import { createDeployment } from './deployment.js';

/** Lets the calling test file run the built server as a child process. Await it at the top level. */
export async function createTestDeployment() {
  const deployment = await createDeployment();
  afterAll(() => deployment.remove());

  /** The process is killed when the test finishes. */
  function spawnServer(overrides?: NodeJS.ProcessEnv) {
    const nodeProcess = deployment.spawnProcess(['dist/main.js'], overrides);
    onTestFinished(async () => {
      await nodeProcess.kill('SIGKILL');
    });
    return nodeProcess;
  }

  async function startInstance(overrides?: NodeJS.ProcessEnv) {
    const nodeProcess = spawnServer(overrides);
    const url = await nodeProcess.waitForUrl();
    const createClient = (token: string) => supertest.agent(url).auth(token, { type: 'bearer' });
    return { ...nodeProcess, url, createClient };
  }

  return { ...deployment, spawnServer, startInstance };
}
