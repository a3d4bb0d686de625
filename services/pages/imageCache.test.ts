import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { MAX_IMAGE_CACHE_BYTES, MAX_PAGE_TEXT_LENGTH } from '@/constants/limits';
import { countRequests } from '@/test/interceptors';
import { createPhone, createSecondPhone } from '@/test/phones';
import { addProcessedSmallPage, addSmallPage, createSmallImage } from '@/test/smallPages';
import { imageFiles } from '../database/schema';
import { AppError } from '../errors';
import { editTranscript } from './editTranscript';
import { trimImageCache } from './imageCache';
import { loadPageImage, readEncryptedImage, writePageImages } from './pageImages';
import { countPages, getPageRow } from './pageRows';

const loadImage = async ({ journal }, pageId) =>
  loadPageImage(journal, await getPageRow(journal, pageId), 'image');
const listPaths = (phone) => [...phone.dependencies.fileStore.files.keys()];

/** Returns those of `pageIds` whose file is on the phone. */
async function filterStoredPages({ journal }, pageIds, variant = 'image') {
  const storedIds = [];
  for (const id of pageIds) {
    if (await readEncryptedImage(journal, await getPageRow(journal, id), variant))
      storedIds.push(id);
  }
  return storedIds;
}

/** Records each full image as so large that two fit into the cache. */
function enlargeImages({ journal }) {
  const byteCount = MAX_IMAGE_CACHE_BYTES * 0.4;
  return journal.runTransaction(({ database }) =>
    database.update(imageFiles).set({ byteCount }).where(eq(imageFiles.variant, 'image')),
  );
}

async function addThreePages(phone) {
  const pageIds = [];
  for (let index = 0; index < 3; index += 1) {
    pageIds.push(await addSmallPage(phone));
    await phone.advanceMinutes(1);
  }
  return pageIds;
}

describe('the image cache', () => {
  it('serves a downloaded image offline', async () => {
    const phone = await createPhone();
    const pageId = await addProcessedSmallPage(phone, 'photo');
    const secondPhone = await createSecondPhone(phone);
    await loadImage(secondPhone, pageId);

    secondPhone.network.setIsOnline(false);

    expect(await loadImage(secondPhone, pageId)).toEqual(await createSmallImage('photo'));
  });

  it('stores a download encrypted', async () => {
    const phone = await createPhone();
    const pageId = await addProcessedSmallPage(phone, 'plaintext marker');
    const secondPhone = await createSecondPhone(phone);

    await loadImage(secondPhone, pageId);

    const [content] = secondPhone.dependencies.fileStore.files.values();
    expect(Buffer.from(content).includes('plaintext marker')).toBe(false);
  });

  it('evicts the least recently used full image, and no thumbnail', async () => {
    const phone = await createPhone();
    const pageIds = await addThreePages(phone);
    await loadImage(phone, pageIds[0]);
    await enlargeImages(phone);

    await addProcessedSmallPage(phone);

    expect(await filterStoredPages(phone, pageIds)).toEqual([pageIds[0], pageIds[2]]);
    expect(await filterStoredPages(phone, pageIds, 'thumbnail')).toEqual(pageIds);
  });

  it('downloads an evicted image again', async () => {
    const phone = await createPhone();
    const [pageId] = await addThreePages(phone);
    await enlargeImages(phone);
    await trimImageCache(phone.journal);

    await loadImage(phone, pageId);

    expect(countRequests(phone, /^GET .*image$/)).toBe(1);
  });

  it('evicts no image that is not uploaded', async () => {
    const phone = await createPhone();
    phone.network.setIsOnline(false);
    const pageIds = await addThreePages(phone);
    await enlargeImages(phone);

    await trimImageCache(phone.journal);

    expect(await filterStoredPages(phone, pageIds)).toEqual(pageIds);
  });
});

describe('the removal of orphaned files', () => {
  const IMAGES = { image: Uint8Array.of(1), thumbnail: Uint8Array.of(2) };

  it('deletes the files of a missing page and of a replaced image, and no others', async () => {
    const phone = await createPhone();
    const pageId = await addProcessedSmallPage(phone);
    const pdfPath = `${phone.journal.keys.userId}/${randomUUID()}.pdf`;
    await phone.dependencies.fileStore.writeFile(pdfPath, Uint8Array.of(3));
    const expectedPaths = listPaths(phone);
    await writePageImages(phone.journal, { id: randomUUID(), contentHash: 'a' }, IMAGES);
    await writePageImages(phone.journal, { id: pageId, contentHash: 'b' }, IMAGES);

    await phone.advanceMinutes(60);
    await phone.synchronize();

    expect(listPaths(phone)).toEqual(expectedPaths);
  });

  it('keeps the files of a page that is being added', async () => {
    const phone = await createPhone();
    await writePageImages(phone.journal, { id: randomUUID(), contentHash: 'a' }, IMAGES);

    await phone.synchronize();

    expect(listPaths(phone)).toHaveLength(2);
  });
});

describe('a full disk', () => {
  const STORAGE_FULL_ERROR = new AppError('storage_full', 'Test error');

  it('leaves nothing of a page whose second file does not fit', async () => {
    const phone = await createPhone();
    const { fileStore } = phone.dependencies;
    const { writeFile } = fileStore;
    vi.spyOn(fileStore, 'writeFile')
      .mockImplementationOnce(writeFile)
      .mockRejectedValue(STORAGE_FULL_ERROR);

    await expect(addSmallPage(phone)).rejects.toMatchObject({ code: 'storage_full' });

    expect([await countPages(phone.journal), listPaths(phone)]).toEqual([0, []]);
  });

  it('rejects a transaction that does not fit, and rolls it back', async () => {
    const phone = await createPhone();
    const pageId = await addProcessedSmallPage(phone);
    const expectedPage = await getPageRow(phone.journal, pageId);
    const [database] = phone.dependencies.databases.databasesByName.values();
    // SQLite raises the limit to the current size.
    database.exec('PRAGMA max_page_count = 1');

    const edit = editTranscript(phone.journal, pageId, 'a'.repeat(MAX_PAGE_TEXT_LENGTH));

    await expect(edit).rejects.toMatchObject({ code: 'storage_full' });
    expect(await getPageRow(phone.journal, pageId)).toEqual(expectedPage);
  });

  it('does not prevent showing a downloaded image', async () => {
    const phone = await createPhone();
    const pageId = await addProcessedSmallPage(phone, 'photo');
    const secondPhone = await createSecondPhone(phone);
    vi.spyOn(secondPhone.dependencies.fileStore, 'writeFile').mockRejectedValue(STORAGE_FULL_ERROR);

    expect(await loadImage(secondPhone, pageId)).toEqual(await createSmallImage('photo'));
  });
});

describe('a download with a truncated body', () => {
  it('is repeated', async () => {
    const firstPhone = await createPhone();
    const pageId = await addProcessedSmallPage(firstPhone, 'Walked to the river.');
    const phone = await createSecondPhone(firstPhone);
    phone.network.interceptor = async (_request, forwardRequest) => {
      phone.network.interceptor = null;
      return new Response((await (await forwardRequest()).arrayBuffer()).slice(0, 100));
    };

    expect(await loadImage(phone, pageId)).toEqual(await loadImage(firstPhone, pageId));
  });
});
