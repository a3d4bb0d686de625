import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { uploadPage } from '../../test/pages.js';
import { startTestServer } from '../../test/testServer.js';

const server = await startTestServer();

async function createPage() {
  const { client } = await server.createUser();
  const { body: page } = await uploadPage(client);
  return { client, page, patchPage: (values) => client.patch(`/pages/${page.id}`).send(values) };
}

describe('PATCH /pages/{id}', () => {
  it('changes the date and status without changing the version', async () => {
    const { page, patchPage } = await createPage();
    const values = { entryDate: '1998-01-22', status: 'failed', errorCode: 'model_timeout' };

    const response = await patchPage(values);

    expect(response.body).toMatchObject({ ...values, version: page.version });
  });

  it('increments the version when it stores a transcript', async () => {
    const { patchPage } = await createPage();

    const response = await patchPage({ transcript: 'AAAA', baseVersion: 0 });

    expect(response.body).toMatchObject({ transcript: 'AAAA', version: 1 });
  });

  it('accepts the stored transcript again with its old baseVersion', async () => {
    const { patchPage } = await createPage();
    await patchPage({ transcript: 'AAAA', baseVersion: 0 });

    const response = await patchPage({ transcript: 'AAAA', baseVersion: 0 });

    expect(response).toMatchObject({ status: 200, body: { version: 1 } });
  });

  it('accepts one of two concurrent transcripts with the same baseVersion', async () => {
    const { patchPage } = await createPage();

    const responses = await Promise.all(
      ['AAAA', 'BBBB'].map((transcript) => patchPage({ transcript, baseVersion: 0 })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('changes no other field on a version conflict', async () => {
    const { client, page, patchPage } = await createPage();

    await patchPage({ transcript: 'AAAA', baseVersion: 7, status: 'done' }).expect(409);

    expect((await client.get('/pages')).body.items).toEqual([page]);
  });

  it('rejects a move to an entry date that has 30 pages', async () => {
    const { client, patchPage } = await createPage();
    const entryDate = '2026-05-01';
    await Promise.all(Array.from({ length: 30 }, () => uploadPage(client, { entryDate })));

    const response = await patchPage({ entryDate });

    expect(response).toMatchObject({ status: 422, body: { code: 'daily_page_limit' } });
  });

  it("answers for another user's page as for a missing one", async () => {
    const { page } = await createPage();
    const { client } = await server.createUser();

    for (const id of [page.id, randomUUID()]) {
      const response = await client.patch(`/pages/${id}`).send({ status: 'done' });
      expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
    }
  });
});
