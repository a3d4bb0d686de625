import { describe, expect, it, vi } from 'vitest';
import { MAX_IMAGE_BYTES, MAX_PDF_BYTES } from '@/constants/limits';
import {
  createJpeg,
  createPdf,
  createPickedFiles,
  importFiles,
  inspectStoredImages,
  openBatch,
} from '@/test/importFiles';
import { createPhone, createSecondPhone, TODAY } from '@/test/phones';
import { AppError } from '../errors';
import { listPagesOfDate } from '../pages/pageViews';
import { moveDraft, rotateDrafts, splitDrafts } from './drafts';

const DATE_CHOICE = { entryDate: TODAY, usesWrittenDates: false };
const jpeg = await createJpeg();
const pdf = await createPdf([[200, 300]]);

const listWidths = (count) => Array.from({ length: count }, (_, index) => 20 + index);
const listDraftNames = (batch) => batch.state.getState().drafts.map(({ name }) => name);
const listStoredWidths = async (phone) =>
  (await inspectStoredImages(phone)).map(({ width }) => width);

/** Returns photos that are named and told apart by their widths: 20, 21 and so on. */
async function createPhotos(count) {
  const entries = listWidths(count).map(async (width) => [
    `${width}.jpg`,
    await createJpeg(width, 20),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

describe('DraftBatch.addFiles', () => {
  it.each([
    ['empty.jpg', 'file_empty', () => Buffer.alloc(0)],
    ['notes.jpg', 'file_unsupported', () => Buffer.from('Dear diary')],
    ['truncated.jpg', 'image_unreadable', () => jpeg.subarray(0, -20)],
    ['large.jpg', 'image_too_large', () => Buffer.concat([jpeg], MAX_IMAGE_BYTES + 1)],
    ['large.PDF', 'pdf_too_large', () => Buffer.concat([pdf], MAX_PDF_BYTES + 1)],
    ['truncated.pdf', 'pdf_unreadable', () => pdf.subarray(0, 200)],
    ['long.pdf', 'pdf_too_many_pages', () => createPdf(Array(21).fill([200, 300]))],
  ])('rejects only %s, with %s', async (name, errorCode, createContent) => {
    const phone = await createPhone();

    const { batch, rejections } = await openBatch(phone, {
      [name]: await createContent(),
      'good.jpg': jpeg,
    });

    expect(rejections).toMatchObject([{ name, errorCode }]);
    expect(listDraftNames(batch)).toEqual(['good.jpg']);
  });

  it('accepts files by their content, whatever their names', async () => {
    const { batch } = await openBatch(await createPhone(), { 'SCAN.PDF': pdf, untitled: jpeg });

    expect(listDraftNames(batch)).toEqual(['SCAN.PDF', 'untitled']);
  });

  it('rejects a renamed copy of a stored photo while offline', async () => {
    const phone = await createPhone();
    phone.network.setIsOnline(false);
    await importFiles(phone, { 'first.jpg': jpeg });

    const { rejections } = await openBatch(phone, { 'second.jpg': jpeg });

    expect(rejections).toMatchObject([{ name: 'second.jpg', errorCode: 'duplicate_page' }]);
  });

  it('keeps one draft of a photo that is picked twice', async () => {
    const { batch } = await openBatch(await createPhone(), {
      'first.jpg': jpeg,
      'second.jpg': jpeg,
    });

    expect(listDraftNames(batch)).toEqual(['first.jpg']);
  });

  it('decodes no image', async () => {
    const phone = await createPhone();
    const renderJpeg = vi.spyOn(phone.dependencies.imageManipulator, 'renderJpeg');

    await openBatch(phone, await createPhotos(3));

    expect(renderJpeg).not.toHaveBeenCalled();
  });
});

describe('DraftBatch.saveDrafts', () => {
  it('stores the pages in their reviewed order', async () => {
    const phone = await createPhone();
    const { batch } = await openBatch(phone, await createPhotos(3));
    await batch.updateDrafts((drafts) => moveDraft(drafts, 2, 0));

    await batch.saveDrafts(DATE_CHOICE);

    expect(await listStoredWidths(phone)).toEqual([22, 20, 21]);
  });

  it.each([
    [false, [[], ['topLeft', 'topRight']]],
    [true, [['topLeft', 'topRight'], []]],
  ])(
    'stores both halves of a rotated spread when isRightToLeft is %s',
    async (isRightToLeft, expectedQuarters) => {
      const phone = await createPhone();
      const { batch } = await openBatch(phone, { 'spread.jpg': jpeg });
      await batch.updateDrafts((drafts) =>
        splitDrafts(rotateDrafts(drafts), [drafts[0].id], isRightToLeft),
      );

      await batch.saveDrafts(DATE_CHOICE);

      const images = await inspectStoredImages(phone);
      expect(images.map(({ darkQuarters }) => darkQuarters)).toEqual(expectedQuarters);
    },
  );

  it('keeps the pages over the daily limit for another date', async () => {
    const phone = await createPhone();
    phone.network.setIsOnline(false);
    const { batch } = await openBatch(phone, await createPhotos(32));

    const result = await batch.saveDrafts(DATE_CHOICE);
    await batch.saveDrafts({ ...DATE_CHOICE, entryDate: '2027-01-05' });

    expect(result).toMatchObject({
      savedCount: 30,
      rejections: Array(2).fill({ errorCode: 'daily_page_limit' }),
    });
    expect(await listPagesOfDate(phone.journal, '2027-01-05')).toHaveLength(2);
  });

  it('keeps the order when it is repeated after a full disk', async () => {
    const phone = await createPhone();
    const { batch } = await openBatch(phone, await createPhotos(3));
    vi.spyOn(phone.dependencies.fileStore, 'writeFile').mockRejectedValueOnce(
      new AppError('storage_full', 'No space'),
    );

    await batch.saveDrafts(DATE_CHOICE);
    await batch.saveDrafts(DATE_CHOICE);

    expect(await listStoredWidths(phone)).toEqual(listWidths(3));
  });

  it('adds the pages that follow an undecodable image', async () => {
    const phone = await createPhone();
    const undecodableJpeg = Buffer.from('ffd8ffda00020000ffd9', 'hex');

    const rejections = await importFiles(phone, { 'bad.jpg': undecodableJpeg, 'good.jpg': jpeg });

    expect(rejections).toMatchObject([{ name: 'bad.jpg', errorCode: 'image_unreadable' }]);
    expect(await listStoredWidths(phone)).toEqual([60]);
  });

  it('delivers 25 pages once and in order when the app is killed during the 17th upload', async () => {
    const phone = await createPhone();
    phone.network.setIsOnline(false);
    await importFiles(phone, await createPhotos(25));
    let uploadCount = 0;
    await new Promise((resolve) => {
      phone.network.interceptor = async (request, forwardRequest) => {
        const response = await forwardRequest();
        if (!request.url.includes('contentHash=') || ++uploadCount !== 17) return response;
        resolve(phone.close());
        throw new TypeError('The app was killed');
      };
      phone.network.setIsOnline(true);
    });

    await phone.restart();
    await phone.synchronize();

    expect(await listStoredWidths(await createSecondPhone(phone))).toEqual(listWidths(25));
  });
});

describe('the temporary files of a DraftBatch', () => {
  const files = {
    'page.jpg': jpeg,
    'copy.jpg': jpeg,
    'scan.pdf': pdf,
    'empty.jpg': Buffer.alloc(0),
  };

  it('are deleted by saving', async () => {
    const phone = await createPhone();

    await importFiles(phone, files);

    expect(phone.dependencies.temporaryFiles.files.size).toBe(0);
  });

  it('are deleted by discarding, also those that are still being opened', async () => {
    const phone = await createPhone();
    const { batch } = await openBatch(phone, files);
    const opening = batch.addFiles(await createPickedFiles(phone, await createPhotos(3)));

    await Promise.all([batch.discardDrafts(), opening]);

    expect(phone.dependencies.temporaryFiles.files.size).toBe(0);
  });
});
