import { createHash } from 'node:crypto';
import sharp from 'sharp';

const EDGE_PIXELS = 8;

/** Returns a tiny JPEG drawn from the hash of `text`, so each text looks different. */
export async function createPatternImage(text: string) {
  const pixels = createHash('sha512').update(text).digest();
  const raw = { width: EDGE_PIXELS, height: EDGE_PIXELS, channels: 1 } as const;
  return new Uint8Array(
    await sharp(pixels, { raw })
      .resize(8 * EDGE_PIXELS)
      .jpeg()
      .toBuffer(),
  );
}
