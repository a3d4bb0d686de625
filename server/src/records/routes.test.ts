import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../test/testServer.js';
import { MAX_CIPHERTEXT_LENGTH } from '../limits.js';

const server = await startTestServer();
const PATH = '/records/dailyMirror/2027-01-09';

async function createClientWithRecord() {
  const { client } = await server.createUser();
  await client.put(PATH).send({ baseVersion: 0, ciphertext: 'AAAA' }).expect(200);
  return client;
}

describe('PUT /records/{kind}/{id}', () => {
  it.each([
    ['dailyMirror', '2027-01-09'],
    ['weeklyReport', '2027-01-04'],
    ['monthlyOverview', '2027-01'],
    ['source', 'supernote'],
  ])('stores a %s without an entitlement', async (kind, id) => {
    const { client } = await server.createUser('expired');

    await client.put(`/records/${kind}/${id}`).send({ baseVersion: 0, ciphertext: 'AAAA' });

    const { items } = (await client.get('/records')).body;
    expect(items).toEqual([{ kind, id, version: 1, isDeleted: false, ciphertext: 'AAAA' }]);
  });

  it('replaces the record with a ciphertext of the maximum length', async () => {
    const client = await createClientWithRecord();
    const ciphertext = 'B'.repeat(MAX_CIPHERTEXT_LENGTH);

    const response = await client.put(PATH).send({ baseVersion: 1, ciphertext });

    expect(response.body).toMatchObject({ version: 2, ciphertext });
  });

  it('accepts the stored ciphertext again with its old baseVersion', async () => {
    const client = await createClientWithRecord();

    const response = await client.put(PATH).send({ baseVersion: 0, ciphertext: 'AAAA' });

    expect(response).toMatchObject({ status: 200, body: { version: 1 } });
  });

  it('rejects a different ciphertext with an old baseVersion', async () => {
    const client = await createClientWithRecord();

    const response = await client.put(PATH).send({ baseVersion: 0, ciphertext: 'BBBB' });

    expect(response).toMatchObject({ status: 409, body: { code: 'version_conflict' } });
  });

  it("re-creates a record on its tombstone's version", async () => {
    const client = await createClientWithRecord();
    await client.delete(PATH).query({ baseVersion: 1 });

    const response = await client.put(PATH).send({ baseVersion: 2, ciphertext: 'BBBB' });

    expect(response.body).toMatchObject({ version: 3, isDeleted: false, ciphertext: 'BBBB' });
  });

  it("keeps another user's record with the same key", async () => {
    const otherClient = await createClientWithRecord();
    const { client } = await server.createUser();

    await client.put(PATH).send({ baseVersion: 0, ciphertext: 'BBBB' }).expect(200);

    expect((await otherClient.get('/records')).body.items).toMatchObject([{ ciphertext: 'AAAA' }]);
  });
});

describe('DELETE /records/{kind}/{id}', () => {
  it('leaves one tombstone, also when repeated', async () => {
    const client = await createClientWithRecord();

    await client.delete(PATH).query({ baseVersion: 1 }).expect(200);
    await client.delete(PATH).query({ baseVersion: 1 }).expect(200);

    const { items } = (await client.get('/records')).body;
    expect(items).toMatchObject([{ version: 2, isDeleted: true, ciphertext: null }]);
  });

  it('rejects an old baseVersion', async () => {
    const client = await createClientWithRecord();

    const response = await client.delete(PATH).query({ baseVersion: 0 });

    expect(response).toMatchObject({ status: 409, body: { code: 'version_conflict' } });
  });
});
