import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  listBlobFiles,
  startUpload,
  uploadPage,
  uploadThumbnail,
  waitForBlobFile,
} from '../../test/pages.js';
import { startTestServer } from '../../test/testServer.js';
import { MAX_ENCRYPTED_IMAGE_BYTES, MAX_THUMBNAIL_BYTES } from '../limits.js';

const server = await startTestServer();
const contentHash = 'a'.repeat(64);

describe('PUT /pages/{id}', () => {
  it('stores the bytes that the image route returns', async () => {
    const { client } = await server.createUser();
    const content = Buffer.from('ciphertext');
    const { body: page } = await uploadPage(client, { content });

    const response = await client.get(`/pages/${page.id}/image`);

    expect(response.body).toEqual(content);
  });

  it('returns the same page when the upload is repeated', async () => {
    const { client } = await server.createUser();
    const { body: page } = await uploadPage(client, { contentHash });

    const response = await uploadPage(client, { id: page.id, contentHash });

    expect(response).toMatchObject({ status: 200, body: page });
  });

  it('rejects a second page with the same contentHash', async () => {
    const { client } = await server.createUser();
    await uploadPage(client, { contentHash });

    const response = await uploadPage(client, { contentHash });

    expect(response).toMatchObject({ status: 409, body: { code: 'duplicate_page' } });
  });

  it('rejects an id that was deleted before its upload', async () => {
    const { client } = await server.createUser();
    const id = randomUUID();
    await client.delete(`/pages/${id}`);

    const response = await uploadPage(client, { id });

    expect(response).toMatchObject({ status: 410, body: { code: 'page_deleted' } });
  });

  it('accepts exactly 30 of 35 concurrent uploads for one entry date', async () => {
    const { client } = await server.createUser();

    const responses = await Promise.all(Array.from({ length: 35 }, () => uploadPage(client)));

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(30);
    expect(responses.filter(({ body }) => body.code === 'daily_page_limit')).toHaveLength(5);
  });

  it('rejects a body above the size limit', async () => {
    const { client } = await server.createUser();
    const content = Buffer.alloc(MAX_ENCRYPTED_IMAGE_BYTES + 1);

    const response = await uploadPage(client, { content }).set('Connection', 'keep-alive');

    expect(response).toMatchObject({ status: 413, body: { code: 'body_too_large' } });
  });

  it('accepts a body at the size limit', async () => {
    const { client } = await server.createUser();

    const response = await uploadPage(client, { content: Buffer.alloc(MAX_ENCRYPTED_IMAGE_BYTES) });

    expect(response.status).toBe(200);
  });

  it('rejects and removes a chunked body above the size limit', async () => {
    const { user, sessionToken } = await server.createUser();
    const upload = startUpload(server.url, sessionToken);

    const response = await upload.finish(Buffer.alloc(MAX_ENCRYPTED_IMAGE_BYTES));

    expect(response).toMatchObject({ status: 413, body: { code: 'body_too_large' } });
    expect(await listBlobFiles(server.blobDirectory, user.id)).toEqual([]);
  });

  it('stores nothing when the client disconnects', async () => {
    const { client, user, sessionToken } = await server.createUser();
    const upload = startUpload(server.url, sessionToken);
    await waitForBlobFile(server.blobDirectory, user.id);

    upload.disconnect();

    await expect.poll(() => listBlobFiles(server.blobDirectory, user.id)).toEqual([]);
    expect((await client.get('/pages')).body.items).toEqual([]);
  });

  it('keeps no blob of a repeated or duplicate upload', async () => {
    const { client, user } = await server.createUser();
    const { body: page } = await uploadPage(client, { contentHash });

    await uploadPage(client, { id: page.id, contentHash }).expect(200);
    await uploadPage(client, { contentHash }).expect(409);

    expect(await listBlobFiles(server.blobDirectory, user.id)).toHaveLength(1);
  });

  it('repairs a missing blob when the upload is repeated', async () => {
    const { client, user } = await server.createUser();
    const upload = { id: randomUUID(), contentHash, content: Buffer.from('ciphertext') };
    await uploadPage(client, upload);
    await server.dependencies.blobStore.deleteUserBlobs(user.id);

    await uploadPage(client, upload);

    expect((await client.get(`/pages/${upload.id}/image`)).body).toEqual(upload.content);
  });

  it('requires a live entitlement', async () => {
    const { client } = await server.createUser('expired');

    const response = await uploadPage(client);

    expect(response).toMatchObject({ status: 402, body: { code: 'entitlement_required' } });
  });
});

describe('PUT /pages/{id} with a new contentHash', () => {
  it('replaces the image and increments the version', async () => {
    const { client } = await server.createUser();
    const { id } = (await uploadPage(client)).body;
    const content = Buffer.from('new ciphertext');

    const response = await uploadPage(client, { id, content, contentHash, baseVersion: 0 });

    expect(response.body).toMatchObject({ contentHash, version: 1 });
    expect((await client.get(`/pages/${id}/image`)).body).toEqual(content);
  });

  it('removes the previous image and thumbnail', async () => {
    const { client, user } = await server.createUser();
    const { id } = (await uploadPage(client)).body;
    await uploadThumbnail(client, id).expect(204);

    await uploadPage(client, { id, baseVersion: 0 });

    expect(await client.get(`/pages/${id}/thumbnail`)).toMatchObject({ status: 404 });
    expect(await listBlobFiles(server.blobDirectory, user.id)).toHaveLength(1);
  });

  it.each([undefined, 1])('rejects baseVersion %s for version 0', async (baseVersion) => {
    const { client } = await server.createUser();
    const { id } = (await uploadPage(client)).body;

    const response = await uploadPage(client, { id, baseVersion });

    expect(response).toMatchObject({ status: 409, body: { code: 'version_conflict' } });
  });

  it("rejects another page's contentHash", async () => {
    const { client } = await server.createUser();
    await uploadPage(client, { contentHash });
    const { id } = (await uploadPage(client)).body;

    const response = await uploadPage(client, { id, contentHash, baseVersion: 0 });

    expect(response).toMatchObject({ status: 409, body: { code: 'duplicate_page' } });
  });
});

describe('PUT /pages/{id}/thumbnail', () => {
  it('removes the previous thumbnail', async () => {
    const { client, user } = await server.createUser();
    const { id } = (await uploadPage(client)).body;
    await uploadThumbnail(client, id).expect(204);

    await uploadThumbnail(client, id).expect(204);

    expect(await listBlobFiles(server.blobDirectory, user.id)).toHaveLength(2);
  });

  it('rejects a body above the size limit', async () => {
    const { client } = await server.createUser();
    const { id } = (await uploadPage(client)).body;
    const content = Buffer.alloc(MAX_THUMBNAIL_BYTES + 1);

    const response = await uploadThumbnail(client, id, content).set('Connection', 'keep-alive');

    expect(response).toMatchObject({ status: 413, body: { code: 'body_too_large' } });
  });
});
