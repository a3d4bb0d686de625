import { hash } from 'node:crypto';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { encodePageImage } from '../../rendering/pageImage.js';
import { sampleInk, type InkMark, type RenderedPart } from '../ink.js';
import { NotebookError } from '../notebookError.js';
import { decodeLayers, type GrayBitmap } from './decodeLayers.js';
import type { NoteInk } from './parseNote.js';

/** One row of a tile fits a 32-bit mask. */
const TILE_EDGE = 32;
/** The light gray pen is below this level. */
const MAX_INK_LEVEL = 0xd0;
/** A tile with less ink is a speck left by the eraser, or would match unrelated writing. */
const MIN_TILE_INK_PIXELS = 24;

/** Returns the page as one part, or no part when it is blank. */
export async function renderSupernotePage(ink: NoteInk | null): Promise<RenderedPart[]> {
  if (!ink) throw new NotebookError('The blocks of the page are corrupt');
  const bitmap = decodeLayers(ink);
  const marks = bitmap ? listInkMarks(bitmap) : [];
  if (!bitmap || marks.length === 0) return [];

  const { pixels, width, height } = bitmap;
  const image = await encodePageImage(sharp(pixels, { raw: { width, height, channels: 1 } }));
  return [{ partIndex: 0, image, inkHash: hash('sha256', pixels), ...sampleInk(marks) }];
}

function listInkMarks(bitmap: GrayBitmap): InkMark[] {
  const marks: InkMark[] = [];
  for (let top = 0; top < bitmap.height; top += TILE_EDGE) {
    for (let left = 0; left < bitmap.width; left += TILE_EDGE) {
      const mark = createTileMark(bitmap, left, top);
      if (mark) marks.push(mark);
    }
  }
  return marks;
}

function createTileMark(bitmap: GrayBitmap, left: number, top: number): InkMark | undefined {
  const { pixels, width, height } = bitmap;
  const right = Math.min(left + TILE_EDGE, width);
  const bottom = Math.min(top + TILE_EDGE, height);
  const rowMasks: number[] = [];
  let inkAmount = 0;
  for (let y = top; y < bottom; y += 1) {
    let rowMask = 0;
    for (let x = left; x < right; x += 1) {
      if ((pixels[y * width + x] ?? 0) > MAX_INK_LEVEL) continue;
      rowMask |= 1 << (x - left);
      inkAmount += 1;
    }
    rowMasks.push(rowMask);
  }
  if (inkAmount < MIN_TILE_INK_PIXELS) return undefined;
  return { hash: crc32([left, top, ...rowMasks].join()), inkAmount };
}
