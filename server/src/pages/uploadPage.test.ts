import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { uploadPage } from '../../test/pages.js';
import { startTestServer } from '../../test/testServer.js';
import { MAX_ENCRYPTED_IMAGE_BYTES } from '../limits.js';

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

  it('requires a live entitlement', async () => {
    const { client } = await server.createUser('expired');

    const response = await uploadPage(client);

    expect(response).toMatchObject({ status: 402, body: { code: 'entitlement_required' } });
  });
});
