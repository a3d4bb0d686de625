import { describe, expect, it } from 'vitest';
import { getDateAtIndex, uploadPage } from '../../test/pages.js';
import { startTestServer } from '../../test/testServer.js';
import { CHANGE_BATCH_SIZE } from '../limits.js';

const server = await startTestServer();

function writePage(client, index) {
  return uploadPage(client, { entryDate: getDateAtIndex(index) }).expect(200);
}

function writeRecord(client, index) {
  const path = `/records/dailyMirror/${getDateAtIndex(index)}`;
  return client.put(path).send({ baseVersion: 0, ciphertext: 'AAAA' }).expect(200);
}

describe.each([
  ['/pages', writePage],
  ['/records', writeRecord],
])('GET %s', (path, writeRow) => {
  async function listRows(client, cursor) {
    return (await client.get(path).query({ cursor }).expect(200)).body;
  }

  it('returns only the rows written after the cursor', async () => {
    const { client } = await server.createUser();
    await writeRow(client, 0);
    const { cursor } = await listRows(client);
    const { body: row } = await writeRow(client, 1);

    expect((await listRows(client, cursor)).items).toEqual([row]);
  });

  it('returns no row and the same cursor when only another user has written', async () => {
    const { client } = await server.createUser();
    await writeRow(client, 0);
    const { cursor } = await listRows(client);
    await writeRow((await server.createUser()).client, 1);

    expect(await listRows(client, cursor)).toEqual({ items: [], cursor, hasMore: false });
  });

  it('returns a long list in batches', async () => {
    const { client } = await server.createUser();
    for (let index = 0; index <= CHANGE_BATCH_SIZE; index += 1) await writeRow(client, index);

    const firstBatch = await listRows(client);
    const secondBatch = await listRows(client, firstBatch.cursor);

    expect([firstBatch.items.length, firstBatch.hasMore]).toEqual([CHANGE_BATCH_SIZE, true]);
    expect([secondBatch.items.length, secondBatch.hasMore]).toEqual([1, false]);
  });

  it('returns each row exactly once under 16 concurrent writers', async () => {
    const { client } = await server.createUser();
    const writtenIds = [];
    let rowCount = 0;
    let isWriting = true;
    const writers = Array.from({ length: 16 }, async () => {
      while (rowCount < 320) writtenIds.push((await writeRow(client, rowCount++)).body.id);
    });
    const writes = Promise.all(writers).finally(() => (isWriting = false));

    const listedIds = [];
    let batch, isLastBatch;
    do {
      const wasWriting = isWriting;
      batch = await listRows(client, batch?.cursor);
      listedIds.push(...batch.items.map(({ id }) => id));
      isLastBatch = !wasWriting && !batch.hasMore;
    } while (!isLastBatch);

    await writes;
    expect(listedIds.sort()).toEqual(writtenIds.sort());
  });

  it("rejects a cursor beyond the user's latest change", async () => {
    const { client } = await server.createUser();

    const response = await client.get(path).query({ cursor: '0.5' });

    expect(response).toMatchObject({ status: 410, body: { code: 'cursor_expired' } });
  });
});
