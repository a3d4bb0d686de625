import sharp from 'sharp';
import type { RecognitionReply } from '../../src/recognition/schemas.js';

const SIGNATURE_EDGE_PIXELS = 96;
/** Mean absolute difference of gray levels. Re-encoding a page stays below it. */
const MAX_SIGNATURE_DISTANCE = 2;

export interface KnownPages {
  addPage(image: Buffer, reply: RecognitionReply): Promise<void>;
  /** Returns the reply of the most similar page; of equally similar ones, the last added. */
  findReply(image: Buffer): Promise<RecognitionReply | undefined>;
}

export function createKnownPages(): KnownPages {
  const pages: { signature: Buffer; reply: RecognitionReply }[] = [];
  return {
    async addPage(image, reply) {
      pages.unshift({ signature: await computeSignature(image), reply });
    },

    async findReply(image) {
      const signature = await computeSignature(image);
      const [nearestPage] = pages
        .map((page) => ({ ...page, distance: computeDistance(signature, page.signature) }))
        .filter(({ distance }) => distance <= MAX_SIGNATURE_DISTANCE)
        .sort((first, second) => first.distance - second.distance);
      return nearestPage?.reply;
    },
  };
}

function computeSignature(image: Buffer): Promise<Buffer> {
  return sharp(image)
    .autoOrient()
    .flatten({ background: 'white' })
    .resize(SIGNATURE_EDGE_PIXELS, SIGNATURE_EDGE_PIXELS, { fit: 'fill', fastShrinkOnLoad: false })
    .grayscale()
    .raw()
    .toBuffer();
}

function computeDistance(first: Buffer, second: Buffer): number {
  let differenceSum = 0;
  for (let index = 0; index < first.length; index += 1) {
    differenceSum += Math.abs((first[index] ?? 0) - (second[index] ?? 0));
  }
  return differenceSum / first.length;
}
