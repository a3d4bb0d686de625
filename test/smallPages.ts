import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { NewPage } from '@/services/pages/addPage';
import type { TestPhone } from './TestPhone';

const EDGE_PIXELS = 16;

const stripedJpeg = sharp(Buffer.alloc(EDGE_PIXELS ** 2, Uint8Array.of(0, 0, 255, 255)), {
  raw: { width: EDGE_PIXELS, height: EDGE_PIXELS, channels: 1 },
})
  .jpeg()
  .toBuffer();

/** Returns a tiny JPEG that differs for each `name`. The stand-in model reads it as sample text. */
export async function createSmallImage(name: string) {
  return new Uint8Array(Buffer.concat([await stripedJpeg, Buffer.from(name)]));
}

/** Like `TestPhone.addPage`, but much faster, for tests in which the recognised text is irrelevant. */
export async function addSmallPage(
  phone: TestPhone,
  name: string = randomUUID(),
  overrides: Partial<NewPage> = {},
) {
  return phone.addImage(await createSmallImage(name), name, overrides);
}

/** Also waits until the page is on the server and has a mirror. */
export async function addProcessedSmallPage(...parameters: Parameters<typeof addSmallPage>) {
  const [phone] = parameters;
  const pageId = await addSmallPage(...parameters);
  await phone.waitForJobs();
  return pageId;
}
