import { mkdir, readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { listBlobFiles, uploadPage, uploadThumbnail } from '../../test/pages.js';
import { startTestServer } from '../../test/testServer.js';
import { pages } from '../database/schema.js';
import { sweepBlobs } from './sweepBlobs.js';

const server = await startTestServer();
const { database, blobStore } = server.dependencies;

function sweepOnDay(dayIndex) {
  const getCurrentTime = () => new Date(Date.UTC(2027, 0, 1 + dayIndex));
  return sweepBlobs({ ...server.dependencies, getCurrentTime });
}

/** Uploads a page and removes its row, as restoring an earlier backup does. Returns the row. */
async function createUnreferencedBlob() {
  const { client } = await server.createUser();
  const { body: page } = await uploadPage(client);
  const [row] = await database.delete(pages).where(eq(pages.id, page.id)).returning();
  return row;
}

describe('sweepBlobs', () => {
  it('keeps a referenced image and thumbnail', async () => {
    const { client, user } = await server.createUser();
    await uploadThumbnail(client, (await uploadPage(client)).body.id);

    await sweepOnDay(0);
    await sweepOnDay(365);

    expect(await listBlobFiles(server.blobDirectory, user.id)).toHaveLength(2);
  });

  it('deletes a blob 30 days after finding it unreferenced', async () => {
    const { userId } = await createUnreferencedBlob();

    await sweepOnDay(0);
    await sweepOnDay(30);

    expect(await listBlobFiles(server.blobDirectory, userId)).toEqual([]);
  });

  it('keeps a years-old blob that has been unreferenced for 29 days', async () => {
    const { imageKey } = await createUnreferencedBlob();
    await utimes(join(server.blobDirectory, imageKey), 0, 0);

    await sweepOnDay(0);
    await sweepOnDay(29);

    expect(await blobStore.hasBlob(imageKey)).toBe(true);
  });

  it('restarts the period for a blob that was referenced in between', async () => {
    const row = await createUnreferencedBlob();
    await sweepOnDay(0);
    await database.insert(pages).values(row);
    await sweepOnDay(1);
    await database.delete(pages).where(eq(pages.id, row.id));

    await sweepOnDay(40);

    expect(await blobStore.hasBlob(row.imageKey)).toBe(true);
  });

  it('tolerates concurrent sweeps', async () => {
    const { userId } = await createUnreferencedBlob();

    await Promise.all([0, 0, 0].map(sweepOnDay));
    await Promise.all([30, 30, 30].map(sweepOnDay));
    await sweepOnDay(60);

    expect(await listBlobFiles(server.blobDirectory, userId)).toEqual([]);
  });

  it('ignores files that the server did not create', async () => {
    const directory = join(server.blobDirectory, 'lost+found');
    await mkdir(directory);
    await writeFile(join(directory, 'notes.txt'), 'text');

    await sweepOnDay(0);
    await sweepOnDay(30);

    expect(await readdir(directory)).toEqual(['notes.txt']);
  });
});
