import { describe, expect, it, vi } from 'vitest';
import { setEntitlementStatus } from '../../dev/accounts/testAccounts.js';
import { uploadPage, uploadThumbnail } from '../../test/pages.js';
import { startTestServer } from '../../test/testServer.js';

const server = await startTestServer();
const { blobStore } = server.dependencies;
const content = Buffer.from('ciphertext');

async function createPageWithThumbnail() {
  const { client, user } = await server.createUser();
  const { body: page } = await uploadPage(client, { content });
  await uploadThumbnail(client, page.id, content);
  return { client, user, page };
}

describe.each(['image', 'thumbnail'])('GET /pages/{id}/%s', (variant) => {
  it('returns the bytes after the entitlement has expired', async () => {
    const { client, user, page } = await createPageWithThumbnail();
    await setEntitlementStatus(server.dependencies, user.id, 'expired');

    expect((await client.get(`/pages/${page.id}/${variant}`)).body).toEqual(content);
  });

  it("answers 404 for another user's page", async () => {
    const { page } = await createPageWithThumbnail();
    const { client } = await server.createUser();

    expect(await client.get(`/pages/${page.id}/${variant}`)).toMatchObject({ status: 404 });
  });

  it('answers 404 when the row refers to a missing blob', async () => {
    const { client, user, page } = await createPageWithThumbnail();
    await blobStore.deleteUserBlobs(user.id);

    const response = await client.get(`/pages/${page.id}/${variant}`);

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });
});

it('returns the new blob when it is replaced during a download', async () => {
  const { client, page } = await createPageWithThumbnail();
  const newContent = Buffer.from('new ciphertext');
  const { readBlob } = blobStore;
  vi.spyOn(blobStore, 'readBlob').mockImplementationOnce(async (key) => {
    await uploadThumbnail(client, page.id, newContent);
    return readBlob(key);
  });

  expect((await client.get(`/pages/${page.id}/thumbnail`)).body).toEqual(newContent);
});
