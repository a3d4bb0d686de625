import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import {
  createJpeg,
  importFiles,
  inspectStoredImages,
  loadStoredImages,
  openBatch,
} from '@/test/importFiles';
import { createPhone, TODAY } from '@/test/phones';
import { listPagesOfDate, readPage } from '../pages/pageViews';
import { getDayPeriod } from '../reflections/periods';
import { readReflection } from '../reflections/reflectionRecords';

const readSample = (path) => readFileSync(join(process.env.SAMPLES_DIRECTORY, path));

async function importSample(path) {
  const phone = await createPhone();
  return { phone, rejections: await importFiles(phone, { sample: readSample(`files/${path}`) }) };
}

/** Returns the mean difference of the gray levels of two images. */
async function compareImages(...images) {
  const [first, second] = await Promise.all(
    images.map((image) => sharp(image).resize(32, 48).grayscale().raw().toBuffer()),
  );
  return (
    first.reduce((sum, level, index) => sum + Math.abs(level - second[index]), 0) / first.length
  );
}

describe('sample PDFs', () => {
  it.each([
    ['scan-jpeg', 1],
    ['scan-ccitt', 1],
    ['scan-rotate', 1],
    ['large-mediabox', 1],
    ['scanner-kodak', 1],
    ['multipage', 6],
    ['large-bitmap', 1],
    ['ink-annotation', 1],
    ['ink-strokes', 1],
    ['pages-20', 20],
  ])('%s.pdf has a page count of %i', async (name, pageCount) => {
    const { phone, rejections } = await importSample(`pdf/${name}.pdf`);

    expect(rejections).toEqual([]);
    expect(await listPagesOfDate(phone.journal, TODAY)).toHaveLength(pageCount);
  });

  it.each([
    ['password', 'pdf_password_protected'],
    ['pages-21', 'pdf_too_many_pages'],
  ])('%s.pdf is rejected with %s', async (name, errorCode) => {
    expect((await importSample(`pdf/${name}.pdf`)).rejections).toMatchObject([{ errorCode }]);
  });

  it('scan-jpeg.pdf stays sepia', async () => {
    const [image] = await loadStoredImages((await importSample('pdf/scan-jpeg.pdf')).phone);

    const [red, , blue] = (await sharp(image).stats()).channels;
    expect(red.mean).toBeGreaterThan(blue.mean);
  });

  it('scan-rotate.pdf is portrait', async () => {
    const [{ width, height }] = await inspectStoredImages(
      (await importSample('pdf/scan-rotate.pdf')).phone,
    );

    expect(height).toBeGreaterThan(width);
  });

  it('large-mediabox.pdf is scaled to the long-edge limit', async () => {
    const { phone } = await importSample('pdf/large-mediabox.pdf');

    expect(await inspectStoredImages(phone)).toMatchObject([{ width: 1280, height: 2560 }]);
  });
});

describe('sample images', () => {
  it.each([1, 3, 6, 8])(
    'exif-orientation-%i.jpg is upright and not mirrored',
    async (orientation) => {
      const { phone } = await importSample(`images/exif-orientation-${orientation}.jpg`);

      const [image] = await loadStoredImages(phone);
      expect(await sharp(image).metadata()).toMatchObject({ width: 1200, height: 1800 });
      expect(
        await compareImages(image, readSample('files/images/exif-orientation-1.jpg')),
      ).toBeLessThan(3);
    },
  );

  it('transparent.png is black ink on white', async () => {
    const [image] = await loadStoredImages((await importSample('images/transparent.png')).phone);

    const [{ mean, min }] = (await sharp(image).stats()).channels;
    expect(mean).toBeGreaterThan(200);
    expect(min).toBeLessThan(80);
  });

  it('photo.heic reaches the manipulator unchanged when it is named page.jpg', async () => {
    const phone = await createPhone();
    const { imageManipulator, temporaryFiles } = phone.dependencies;
    const heic = readSample('files/images/photo.heic');
    let receivedContent;
    vi.spyOn(imageManipulator, 'renderJpeg').mockImplementationOnce(async (uri) => {
      receivedContent = await temporaryFiles.readFile(uri);
      return temporaryFiles.createFile('decoded.jpg', await createJpeg());
    });

    expect(await importFiles(phone, { 'page.jpg': heic })).toEqual([]);
    expect(heic.equals(receivedContent)).toBe(true);
  });

  it('photo.heic is rejected when truncated', async () => {
    const files = { 'photo.heic': readSample('files/images/photo.heic').subarray(0, -1000) };

    expect((await openBatch(await createPhone(), files)).rejections).toMatchObject([
      { errorCode: 'image_unreadable' },
    ]);
  });
});

describe('handwriting samples with a replayed reading', () => {
  it.each(JSON.parse(readSample('handwriting/manifest.json')))(
    '$name gets a transcript and a mirror',
    async ({ set, name }) => {
      const phone = await createPhone();
      const photo = readSample(`handwriting/${set}/${name}.jpg`);
      const reply = JSON.parse(readSample(`handwriting/${set}/${name}.reply.json`));
      await phone.devApi.addKnownPage(photo, reply);

      await importFiles(phone, { photo });
      await phone.waitForJobs();

      const [{ id }] = await listPagesOfDate(phone.journal, TODAY);
      const { transcript } = await readPage(phone.journal, id);
      const mirror = await readReflection(phone.journal, getDayPeriod(TODAY));
      expect(transcript.text.match(/\p{L}+/gu)).toEqual(
        reply.text.replace(/\[\[|\]\]/g, '').match(/\p{L}+/gu),
      );
      expect(transcript.text).toContain(mirror.question.citations[0].quote);
    },
  );
});
