import { describe, expect, it, vi } from 'vitest';
import {
  listBlobFiles,
  startUpload,
  uploadPage,
  uploadThumbnail,
  waitForBlobFile,
} from '../../test/pages.js';
import { startTestServer } from '../../test/testServer.js';
import { createSession } from '../auth/sessions.js';
import { finishAccountDeletions } from './deleteAccount.js';

const server = await startTestServer();
const { database, blobStore } = server.dependencies;

async function listTablesWithUser({ id, email }) {
  const tables = await database.execute(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const tableNames = [];
  for (const { tablename } of tables.rows) {
    const query = `select from ${tablename} where ${tablename}::text ~ $1`;
    const { rowCount } = await database.$client.query(query, [`${id}|${email}`]);
    if (rowCount > 0) tableNames.push(tablename);
  }
  return tableNames;
}

describe('DELETE /account', () => {
  it('leaves no row with the id or address of the user', async () => {
    const { client, user } = await server.createUser();
    await uploadPage(client);
    await client.put('/records/source/remarkable').send({ baseVersion: 0, ciphertext: 'AAAA' });
    await client.post('/auth/link').send({ email: user.email });
    expect(await listTablesWithUser(user)).toHaveLength(6);

    await client.delete('/account').expect(204);

    expect(await listTablesWithUser(user)).toEqual([]);
  });

  it('leaves no blob of the user', async () => {
    const { client, user } = await server.createUser();
    const { body: page } = await uploadPage(client);
    await uploadThumbnail(client, page.id).expect(204);

    await client.delete('/account');

    expect(await listBlobFiles(server.blobDirectory, user.id)).toBeUndefined();
  });

  it("keeps another user's pages", async () => {
    const { client } = await server.createUser();
    const { client: otherClient } = await server.createUser();
    const { body: page } = await uploadPage(otherClient);

    await client.delete('/account');

    expect(await otherClient.get(`/pages/${page.id}/image`)).toMatchObject({ status: 200 });
  });

  it('answers account_deleted to later requests of the deleting session', async () => {
    const { client } = await server.createUser();
    await client.delete('/account');

    const response = await client.get('/account');

    expect(response).toMatchObject({ status: 401, body: { code: 'account_deleted' } });
  });

  it("answers unauthorized to the user's other sessions", async () => {
    const { client, user } = await server.createUser();
    const { sessionToken } = await createSession(database, user.email, new Date());
    await client.delete('/account').auth(sessionToken, { type: 'bearer' }).expect(204);

    const response = await client.get('/account');

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });

  it('requires no entitlement', async () => {
    const { client } = await server.createUser('expired');

    expect(await client.delete('/account')).toMatchObject({ status: 204 });
  });

  it('rejects and removes an upload in flight', async () => {
    const { client, user, sessionToken } = await server.createUser();
    const upload = startUpload(server.url, sessionToken);
    await waitForBlobFile(server.blobDirectory, user.id);

    await client.delete('/account');

    expect(await upload.finish()).toMatchObject({ status: 401 });
    expect(await listBlobFiles(server.blobDirectory, user.id)).toBeUndefined();
  });

  it('removes an upload that was authorized before the deletion and written after it', async () => {
    const { client, user } = await server.createUser();
    const { writeBlob } = blobStore;
    vi.spyOn(blobStore, 'writeBlob').mockImplementationOnce(async (...writeArguments) => {
      await client.delete('/account');
      return writeBlob(...writeArguments);
    });

    await uploadPage(client).expect(401);

    expect(await listBlobFiles(server.blobDirectory, user.id)).toBeUndefined();
  });

  it('writes no blob for such an upload, even if its cleanup never runs', async () => {
    const { client, user } = await server.createUser();
    const { writeBlob } = blobStore;
    vi.spyOn(blobStore, 'writeBlob').mockImplementationOnce(async (...writeArguments) => {
      await client.delete('/account');
      vi.spyOn(blobStore, 'deleteUserBlobs').mockResolvedValueOnce();
      return writeBlob(...writeArguments);
    });

    await uploadPage(client).expect(401);

    expect(await listBlobFiles(server.blobDirectory, user.id)).toEqual([]);
  });

  it('finishes a failed blob removal later', async () => {
    const { client, user } = await server.createUser();
    await uploadPage(client);
    vi.spyOn(blobStore, 'deleteUserBlobs').mockRejectedValueOnce(new Error('EIO'));
    await client.delete('/account').expect(204);
    expect(await listBlobFiles(server.blobDirectory, user.id)).toHaveLength(1);

    await finishAccountDeletions(server.dependencies);

    expect(await listBlobFiles(server.blobDirectory, user.id)).toBeUndefined();
    expect(await listTablesWithUser(user)).toEqual([]);
  });
});
