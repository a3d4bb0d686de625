import sharp from 'sharp';
import type { RecognitionReply } from '../../src/recognition/schemas.js';

const SIGNATURE_EDGE_PIXELS = 128;
/** Root mean square difference of gray levels. Resizing and re-encoding a page stays below it. */
const MAX_LEVEL_DIFFERENCE = 5;
const MAX_SQUARED_DISTANCE = (MAX_LEVEL_DIFFERENCE * SIGNATURE_EDGE_PIXELS) ** 2;

const UNKNOWN_PAGE_REPLY: RecognitionReply = {
  text:
    'This is sample text, because no model is configured.\n\n' +
    'Took the long way home and did not look at my phone once. I keep calling that wasted time, ' +
    'but it was the only [[quiet]] part of the day.',
  languages: ['en'],
  writtenDate: null,
};

export interface KnownPages {
  addPage(image: Buffer, reply: RecognitionReply): Promise<void>;
  /**
   * Returns the reply of the most similar page; of equally similar ones, the last added.
   * Returns sample text if no page is similar.
   */
  findReply(image: Buffer): Promise<RecognitionReply>;
}

export function createKnownPages(): KnownPages {
  const pages: { signature: Buffer; reply: RecognitionReply }[] = [];
  return {
    async addPage(image, reply) {
      pages.push({ signature: await computeSignature(image), reply });
    },

    async findReply(image) {
      const signature = await computeSignature(image);
      let nearest = { reply: UNKNOWN_PAGE_REPLY, distance: MAX_SQUARED_DISTANCE };
      for (const page of pages) {
        const distance = computeSquaredDistance(signature, page.signature, nearest.distance);
        if (distance <= nearest.distance) nearest = { reply: page.reply, distance };
      }
      return nearest.reply;
    },
  };
}

function computeSignature(image: Buffer): Promise<Buffer> {
  return sharp(image)
    .autoOrient()
    .flatten({ background: 'white' })
    .resize(SIGNATURE_EDGE_PIXELS, SIGNATURE_EDGE_PIXELS, { fit: 'fill', fastShrinkOnLoad: false })
    .toColorspace('b-w')
    .raw()
    .toBuffer();
}

/**
 * Squaring makes one changed word outweigh compression noise across the page.
 * Stops as soon as the sum exceeds `maxDistance`.
 */
function computeSquaredDistance(first: Buffer, second: Buffer, maxDistance: number): number {
  let distance = 0;
  for (let index = 0; index < first.length && distance <= maxDistance; index += 1) {
    distance += ((first[index] ?? 0) - (second[index] ?? 0)) ** 2;
  }
  return distance;
}
