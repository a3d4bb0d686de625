import { fileURLToPath } from 'node:url';
import escapeHtml from 'escape-html';
import sharp from 'sharp';
import {
  SCREEN_HEIGHT,
  SCREEN_WIDTH,
  type Point,
  type Stroke,
} from '../../src/tablets/remarkable/strokes.js';

const FONT_URL = new URL('../../../assets/fonts/Caveat_500Medium.ttf', import.meta.url);
const MARGIN = 110;
/** sharp trims text to its ink. This unseen first line keeps the text in place as it grows. */
const ORIGIN_MARKUP = '<span foreground="white">j</span>\n';
const TRACE_STEP = 2;
const FINELINER = { tool: 17, color: 0, width: 3 };

/** Draws `text` in a handwriting font, and returns the gray levels of a whole screen. */
export function drawHandwriting(text: string): Promise<Buffer> {
  const handwriting = {
    text: ORIGIN_MARKUP + escapeHtml(text),
    font: 'Caveat Medium 76',
    fontfile: fileURLToPath(FONT_URL),
    width: SCREEN_WIDTH - 2 * MARGIN,
    rgba: true,
  };
  return sharp({
    create: { width: SCREEN_WIDTH, height: SCREEN_HEIGHT, channels: 3, background: 'white' },
  })
    .composite([{ input: { text: handwriting }, left: MARGIN, top: MARGIN / 2 }])
    .extractChannel(0)
    .raw()
    .toBuffer();
}

/** Converts each connected shape of `drawHandwriting`'s result to a stroke that fills it. */
export function traceStrokes(pixels: Buffer): Stroke[] {
  const unvisitedOffsets = new Set<number>();
  for (let y = 0; y < SCREEN_HEIGHT; y += TRACE_STEP) {
    for (let x = 0; x < SCREEN_WIDTH; x += TRACE_STEP) {
      const offset = y * SCREEN_WIDTH + x;
      if (pixels.readUInt8(offset) < 64) unvisitedOffsets.add(offset);
    }
  }
  const steps = [-TRACE_STEP, 0, TRACE_STEP];
  const neighborSteps = steps.flatMap((y) => steps.map((x) => y * SCREEN_WIDTH + x));

  const strokes: Stroke[] = [];
  for (const startOffset of unvisitedOffsets) {
    const points: Point[] = [];
    const path = [startOffset];
    let drawnPointCount = 1;
    // A depth-first walk. The pen also draws the way back, except after the last new point.
    for (let offset = path.at(-1); offset !== undefined; offset = path.at(-1)) {
      points.push(convertToPoint(offset));
      if (unvisitedOffsets.delete(offset)) drawnPointCount = points.length;
      const step = neighborSteps.find((candidate) => unvisitedOffsets.has(offset + candidate));
      if (step === undefined) path.pop();
      else path.push(offset + step);
    }
    strokes.push({ ...FINELINER, points: points.slice(0, drawnPointCount) });
  }
  return strokes;
}

/** Distorts by position, so that no two letters have the same shape, as in real handwriting. */
function convertToPoint(offset: number): Point {
  const x = (offset % SCREEN_WIDTH) - SCREEN_WIDTH / 2;
  const y = Math.floor(offset / SCREEN_WIDTH);
  return { x: x + Math.sin((x + y) / 13), y: y + Math.sin((x - y) / 17) };
}
