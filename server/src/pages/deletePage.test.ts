import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { listBlobFiles, uploadPage, uploadThumbnail } from '../../test/pages.js';
import { startTestServer } from '../../test/testServer.js';
import { pages } from '../database/schema.js';

const server = await startTestServer();

async function createDeletedPage() {
  const { client, user } = await server.createUser();
  const { body: page } = await uploadPage(client);
  await uploadThumbnail(client, page.id).expect(204);
  await client.patch(`/pages/${page.id}`).send({ transcript: 'AAAA', baseVersion: 0 }).expect(200);
  await client.delete(`/pages/${page.id}`).expect(204);
  return { client, user, page };
}

describe('DELETE /pages/{id}', () => {
  it('lists a tombstone', async () => {
    const { client, page } = await createDeletedPage();

    expect((await client.get('/pages')).body.items).toEqual([{ id: page.id, isDeleted: true }]);
  });

  it('removes the image and the thumbnail', async () => {
    const { user } = await createDeletedPage();

    expect(await listBlobFiles(server.blobDirectory, user.id)).toEqual([]);
  });

  it('removes the transcript, hash and date from the row', async () => {
    const { page } = await createDeletedPage();

    const rows = await server.dependencies.database
      .select()
      .from(pages)
      .where(eq(pages.id, page.id));

    expect(rows).toMatchObject([{ transcript: null, contentHash: null, entryDate: null }]);
  });

  it('makes later reads and writes answer 410', async () => {
    const { client, page } = await createDeletedPage();

    const responses = await Promise.all([
      client.get(`/pages/${page.id}/image`),
      client.patch(`/pages/${page.id}`).send({ status: 'done' }),
      uploadPage(client, { id: page.id, contentHash: page.contentHash }),
      uploadThumbnail(client, page.id),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([410, 410, 410, 410]);
  });

  it('succeeds when repeated', async () => {
    const { client, page } = await createDeletedPage();

    expect(await client.delete(`/pages/${page.id}`)).toMatchObject({ status: 204 });
  });

  it('allows the same content under a new id', async () => {
    const { client, page } = await createDeletedPage();

    const response = await uploadPage(client, { contentHash: page.contentHash });

    expect(response.status).toBe(200);
  });

  it("keeps another user's page with the same id", async () => {
    const { client } = await server.createUser();
    const { client: otherClient } = await server.createUser();
    const { body: page } = await uploadPage(otherClient);

    await client.delete(`/pages/${page.id}`).expect(204);

    expect(await otherClient.get(`/pages/${page.id}/image`)).toMatchObject({ status: 200 });
  });
});
