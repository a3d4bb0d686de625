import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { afterAll, beforeEach } from 'vitest';
import { createTestSession, setEntitlementStatus } from '../dev/accounts/testAccounts.js';
import { startTemporaryServer } from '../dev/temporaryServer.js';
import type { Entitlement } from '../src/entitlement/schemas.js';

/** Starts a server with its own database for the calling test file. Await it at the top level. */
export async function startTestServer(settings: NodeJS.ProcessEnv = {}) {
  const server = await startTemporaryServer(settings);
  const anonymousClient = supertest(server.url);
  beforeEach(() => anonymousClient.post('/dev/model/reset'));
  afterAll(() => server.stop());

  /** Returns a new user, with a client that sends the user's session token. */
  async function createUser(status: Entitlement['status'] = 'trial') {
    const email = `${randomUUID()}@example.com`;
    const { user, sessionToken } = await createTestSession(server.dependencies, email);
    await setEntitlementStatus(server.dependencies, user.id, status);
    const client = supertest.agent(server.url).auth(sessionToken, { type: 'bearer' });
    return { user, sessionToken, client };
  }

  const blobDirectory = server.dependencies.config.BLOB_DIRECTORY;
  return { ...server, blobDirectory, anonymousClient, createUser };
}
