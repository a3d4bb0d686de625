import { randomBytes, randomUUID } from 'node:crypto';
import { eq, is } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import { beforeEach, describe, expect, it } from 'vitest';
import * as schema from '../src/database/schema.js';
import { operations, sendGeneratedRequest } from './openApiRequests.js';
import { uploadPage } from './pages.js';
import { startTestServer } from './testServer.js';

const PAGE_ID = randomUUID();
const MIRROR_DATE = '2027-01-09';
/** Makes a generated request address the page and the record that `createUserWithData` stores. */
const STORED_VALUES = { uuid: PAGE_ID, id: MIRROR_DATE, baseVersion: 1 };
const UNAUTHORIZED = { status: 401, body: { code: 'unauthorized' } };

const server = await startTestServer();
const protectedOperations = operations.filter(({ security }) => security.length > 0);

// With only two users in the database, an unscoped query finds the row that the test checks for.
beforeEach(() => server.dependencies.database.delete(schema.users));

/** Every ciphertext of the returned user is `secret`. All such users have the same ids. */
async function createUserWithData() {
  const { user, client } = await server.createUser();
  const secret = randomBytes(24).toString('base64');
  const content = Buffer.from(secret);
  await client.put('/account/key-check').send({ keyCheck: secret }).expect(204);
  await uploadPage(client, { id: PAGE_ID, content }).expect(200);
  await client.put(`/pages/${PAGE_ID}/thumbnail`).type('bin').send(content).expect(204);
  await client.patch(`/pages/${PAGE_ID}`).send({ baseVersion: 0, transcript: secret }).expect(200);
  await client
    .put(`/records/dailyMirror/${MIRROR_DATE}`)
    .send({ baseVersion: 0, ciphertext: secret })
    .expect(200);
  return { user, client, secret };
}

/** Returns the user's blobs, and the user's rows in every table that has a `userId`. */
async function readUserData({ user, client }) {
  const { database } = server.dependencies;
  const tables = Object.values(schema).filter((value) => is(value, PgTable) && 'userId' in value);
  return Promise.all([
    database.select().from(schema.users).where(eq(schema.users.id, user.id)),
    ...tables.map((table) => database.select().from(table).where(eq(table.userId, user.id))),
    ...['image', 'thumbnail'].map(
      async (variant) => (await client.get(`/pages/${PAGE_ID}/${variant}`)).body,
    ),
  ]);
}

it('has public routes only for health and sign-in', () => {
  const publicOperations = operations.filter(({ security }) => security.length === 0);

  for (const { path } of publicOperations) expect(path).toMatch(/^\/(health|auth)\b/);
});

describe.each(protectedOperations)('$method $path', (operation) => {
  const sendRequest = (client) => sendGeneratedRequest(client, operation, STORED_VALUES);

  it('answers 401 without a session', async () => {
    expect(await sendRequest(server.anonymousClient)).toMatchObject(UNAUTHORIZED);
  });

  it('answers 401 to a session that has ended', async () => {
    const { client } = await server.createUser();
    await client.delete('/auth/session');

    expect(await sendRequest(client)).toMatchObject(UNAUTHORIZED);
  });

  if (402 in operation.responses) {
    it('answers 402 after the entitlement has expired', async () => {
      const { client } = await server.createUser('expired');

      expect(await sendRequest(client)).toMatchObject({ status: 402 });
    });
  }

  // A request that fails validation would pass the isolation tests without reaching a query.
  if (operation.path.includes('{id}')) {
    it('passes validation with the generated request', async () => {
      const { client } = await createUserWithData();

      expect((await sendRequest(client)).status).toBeOneOf([200, 204, 409]);
    });
  }

  describe.each([
    ['without data', () => server.createUser()],
    ['with the same ids', createUserWithData],
  ])('called by a user %s', (_description, createCaller) => {
    it("returns none of another user's data", async () => {
      const { user, secret } = await createUserWithData();
      const caller = await createCaller();

      const { body } = await sendRequest(caller.client).responseType('blob');

      for (const value of [secret, user.id, user.email]) expect(String(body)).not.toContain(value);
    });

    it("changes none of another user's data", async () => {
      const owner = await createUserWithData();
      const expectedData = await readUserData(owner);
      const caller = await createCaller();

      await sendRequest(caller.client);

      expect(await readUserData(owner)).toEqual(expectedData);
    });
  });
});
