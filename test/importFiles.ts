import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { DraftBatch, type Rejection } from '@/services/imports/draftBatch';
import type { PickedFile } from '@/services/imports/filePicker';
import { loadPageImage } from '@/services/pages/pageImages';
import { listPagesOfDate } from '@/services/pages/pageViews';
import { getToday } from '@/services/settings/settings';
import type { TestPhone } from './TestPhone';

/** File contents by file name. */
type Files = Record<string, Uint8Array>;

/** Returns an image with a black top left quarter, which shows its orientation. */
export function drawMarkedImage(width: number, height: number, background = 'white') {
  return sharp(
    Buffer.from(
      `<svg width="${width}" height="${height}">
        <rect width="100%" height="100%" fill="${background}" /><rect width="50%" height="50%" />
      </svg>`,
    ),
  );
}

export function createJpeg(width = 60, height = 80): Promise<Buffer> {
  return drawMarkedImage(width, height).jpeg().toBuffer();
}

/** Each page size is a width and a height in points. */
export async function createPdf(pageSizes: [number, number][]): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  for (const [index, pageSize] of pageSizes.entries()) {
    document.addPage(pageSize).drawText(`Page ${index + 1}`, { x: 20, y: 20 });
  }
  return document.save();
}

/** Returns the size of `image`, and the names of its quarters that are mostly black. */
async function inspectImage(image: Uint8Array) {
  const { width, height } = await sharp(image).metadata();
  const levels = await sharp(image).resize(2, 2, { fit: 'fill' }).grayscale().raw().toBuffer();
  const darkQuarters = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'].filter(
    (_name, index) => levels.readUInt8(index) < 100,
  );
  return { width, height, darkQuarters };
}

export function createPickedFiles(phone: TestPhone, files: Files): Promise<PickedFile[]> {
  const { temporaryFiles } = phone.dependencies;
  return Promise.all(
    Object.entries(files).map(async ([name, content]) => ({
      name,
      uri: await temporaryFiles.createFile(name, content),
    })),
  );
}

/** Opens `files` for review. */
export async function openBatch(phone: TestPhone, files: Files) {
  const batch = new DraftBatch(phone.journal);
  return { batch, rejections: await batch.addFiles(await createPickedFiles(phone, files)) };
}

/** Opens `files` and saves them unedited under today's date. Does not wait for their jobs. */
export async function importFiles(
  phone: TestPhone,
  files: Files,
  usesWrittenDates = false,
): Promise<Rejection[]> {
  const { batch, rejections } = await openBatch(phone, files);
  const result = await batch.saveDrafts({ entryDate: getToday(phone.journal), usesWrittenDates });
  return [...rejections, ...result.rejections];
}

/** Returns the decrypted images of today's pages, in order. */
export async function loadStoredImages({ journal }: TestPhone): Promise<Uint8Array[]> {
  const pages = await listPagesOfDate(journal, getToday(journal));
  return Promise.all(pages.map((page) => loadPageImage(journal, page, 'image')));
}

export async function inspectStoredImages(phone: TestPhone) {
  return Promise.all((await loadStoredImages(phone)).map(inspectImage));
}
