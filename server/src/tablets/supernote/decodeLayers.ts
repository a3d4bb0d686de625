import { NotebookError } from '../notebookError.js';
import type { NoteInk } from './parseNote.js';

/** The short and long edge of each screen. The pixel count of a layer selects one. */
const SCREEN_SIZES = [
  [1404, 1872],
  [1920, 2560],
] as const;
const TRANSPARENT = 0x62;
const WHITE_LEVEL = 0xff;
/** Any other color code is the gray level itself, as on the antialiased edge of a stroke. */
const GRAY_LEVELS: Record<number, number> = {
  0x61: 0x00,
  0x63: 0x9d,
  0x64: 0xc9,
  0x65: WHITE_LEVEL,
  0x66: 0x00,
  0x67: 0x9d,
  0x68: 0xc9,
};

/** One gray level for each pixel, row by row. */
export interface GrayBitmap {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** Draws the layers over white. Returns undefined for a page without layers. */
export function decodeLayers({ layers, isLandscape }: NoteInk): GrayBitmap | undefined {
  if (layers.length === 0) return undefined;
  if (layers.some((layer) => layer.protocol !== 'RATTA_RLE')) {
    throw new NotebookError('Expected LAYERPROTOCOL RATTA_RLE', 'file_unsupported');
  }
  const pixelCounts = layers.map(({ bitmap }) => readRuns(bitmap));
  const size = SCREEN_SIZES.find(([shortEdge, longEdge]) =>
    pixelCounts.every((pixelCount) => pixelCount === shortEdge * longEdge),
  );
  if (!size) throw new NotebookError(`No screen has ${pixelCounts.join(' and ')} pixels`);

  const [width, height] = isLandscape ? [size[1], size[0]] : size;
  const pixels = new Uint8Array(width * height).fill(WHITE_LEVEL);
  for (const { bitmap } of layers) {
    readRuns(bitmap, (color, start, end) => {
      if (color !== TRANSPARENT) pixels.fill(GRAY_LEVELS[color] ?? color, start, end);
    });
  }
  return { pixels, width, height };
}

/** Reads pairs of a color code and a length code, and returns the number of pixels. */
function readRuns(
  bitmap: Uint8Array,
  onRun?: (color: number, start: number, end: number) => void,
): number {
  let pixelCount = 0;
  for (let offset = 0; offset + 1 < bitmap.length; offset += 2) {
    const color = bitmap[offset] ?? 0;
    const lengthCode = bitmap[offset + 1] ?? 0;
    const isLongRun = lengthCode >= 0x80;
    let length = isLongRun ? ((lengthCode & 0x7f) + 1) * 128 : lengthCode + 1;
    // After a long run other than 0xff, a pair of the same color holds a remainder of 8 bits.
    if (isLongRun && lengthCode !== 0xff && bitmap[offset + 2] === color) {
      offset += 2;
      length += (bitmap[offset + 1] ?? 0) + 1;
    }
    onRun?.(color, pixelCount, pixelCount + length);
    pixelCount += length;
  }
  return pixelCount;
}
