import { randomBytes, randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { pendingBlobDeletions, users } from '../src/database/schema.js';
import { startDatabaseProxy } from './databaseProxy.js';
import { getDateAtIndex, listBlobFiles, uploadPage } from './pages.js';
import { createTestDeployment } from './testDeployment.js';

const deployment = await createTestDeployment();

describe('after a restart', () => {
  it('has every upload that was acknowledged before SIGKILL, and no partial one', async () => {
    const { sessionToken } = await deployment.createTrialSession();
    const instance = await deployment.startInstance();
    const contentById = new Map();
    const acknowledgedIds = [];
    async function uploadUntilFailure() {
      for (;;) {
        const page = {
          id: randomUUID(),
          content: randomBytes(200_000),
          entryDate: getDateAtIndex(contentById.size),
        };
        contentById.set(page.id, page.content);
        await uploadPage(instance.createClient(sessionToken), page).expect(200);
        if (acknowledgedIds.push(page.id) === 40) instance.kill('SIGKILL');
      }
    }
    await Promise.allSettled(Array.from({ length: 8 }, uploadUntilFailure));

    const client = (await deployment.startInstance()).createClient(sessionToken);

    const storedIds = (await client.get('/pages')).body.items.map(({ id }) => id);
    expect(acknowledgedIds.length).toBeGreaterThanOrEqual(40);
    expect(storedIds).toEqual(expect.arrayContaining(acknowledgedIds));
    for (const id of storedIds) {
      const { body } = await client.get(`/pages/${id}/image`).expect(200);
      expect(body.equals(contentById.get(id))).toBe(true);
    }
  });

  it('removes the blobs of an account whose deletion was interrupted', async () => {
    const { database, blobDirectory } = deployment;
    const { user, sessionToken } = await deployment.createTrialSession();
    const instance = await deployment.startInstance();
    await uploadPage(instance.createClient(sessionToken)).expect(200);
    await instance.kill('SIGKILL');
    await database.delete(users).where(eq(users.id, user.id));
    await database.insert(pendingBlobDeletions).values({ userId: user.id });

    await deployment.startInstance();

    await expect.poll(() => database.$count(pendingBlobDeletions)).toBe(0);
    expect(await listBlobFiles(blobDirectory, user.id)).toBeUndefined();
  });
});

describe('when PostgreSQL is lost', () => {
  async function startInstanceBehindProxy() {
    const proxy = await startDatabaseProxy(deployment.databaseUrl);
    const instance = await deployment.startInstance({ DATABASE_URL: proxy.databaseUrl });
    const { sessionToken } = await deployment.createTrialSession();
    return { proxy, instance, client: instance.createClient(sessionToken) };
  }

  it('answers 503 database_unavailable and prints nothing', async () => {
    const { proxy, instance, client } = await startInstanceBehindProxy();
    await proxy.stop();

    const responses = await Promise.all([
      client.get('/health'),
      client.get('/pages'),
      client.post('/auth/link').send({ email: 'ana@example.com' }),
      uploadPage(client),
    ]);

    for (const response of responses) {
      expect(response).toMatchObject({ status: 503, body: { code: 'database_unavailable' } });
    }
    expect((await instance.kill('SIGTERM')).output).toMatch(/^Longhand server listening .*\n$/);
  });

  it('recovers when it is back', async () => {
    const { proxy, client } = await startInstanceBehindProxy();
    const { body: page } = await uploadPage(client);
    await proxy.stop();
    await client.get('/pages').expect(503);

    await proxy.restart();

    expect((await client.get('/pages')).body.items).toEqual([page]);
  });

  it('recovers after more transactions failed to begin than the pool has connections', async () => {
    const { proxy, client } = await startInstanceBehindProxy();
    proxy.setDisconnectText('begin');
    for (let index = 0; index < 12; index += 1) await uploadPage(client).expect(503);

    proxy.setDisconnectText(undefined);

    expect(await uploadPage(client)).toMatchObject({ status: 200 });
  });

  it('keeps the blob of a transaction whose commit response was lost', async () => {
    const { proxy, client } = await startInstanceBehindProxy();
    const page = { id: randomUUID(), content: randomBytes(64) };
    proxy.setDisconnectText('commit');

    await uploadPage(client, page).expect(503);

    await expect
      .poll(() => client.get(`/pages/${page.id}/image`))
      .toMatchObject({ body: page.content });
  });
});

describe('two instances', () => {
  async function startTwoInstances() {
    const { sessionToken } = await deployment.createTrialSession();
    const instances = await Promise.all([deployment.startInstance(), deployment.startInstance()]);
    return instances.map((instance) => instance.createClient(sessionToken));
  }

  it("serve each other's uploads", async () => {
    const [firstClient, secondClient] = await startTwoInstances();
    const page = { id: randomUUID(), content: randomBytes(64) };
    await uploadPage(firstClient, page);

    const response = await secondClient.get(`/pages/${page.id}/image`);

    expect(response.body).toEqual(page.content);
  });

  it('share the limit of 30 pages per entry date', async () => {
    const clients = await startTwoInstances();

    const responses = await Promise.all(
      Array.from({ length: 40 }, (_, index) => uploadPage(clients[index % 2])),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(30);
    expect(responses.filter(({ status }) => status === 422)).toHaveLength(10);
  });
});
