import { createHash } from 'node:crypto';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { encodePageImage, MAX_EDGE_PIXELS } from '../../rendering/pageImage.js';
import { sampleInk, type InkMark, type RenderedPart } from '../ink.js';
import { parsePage, type PageFile } from './parsePage.js';
import { splitPage } from './splitPage.js';
import { SCREEN_HEIGHT, SCREEN_WIDTH, type Bounds, type MeasuredStroke } from './strokes.js';

const MARGIN = 40;
const MIN_STROKE_WIDTH = 2.5;
const MAX_STROKE_WIDTH = 60;
const MAX_DOT_LENGTH = 4;
const WHITE = 2;
/** By the tablet's color number, darkened to stay legible on white. Any other number is black. */
const COLORS: Record<number, string> = {
  1: '#707070',
  [WHITE]: '#fff',
  3: '#b08a00',
  4: '#2e7d32',
  5: '#c2407e',
  6: '#2f4fc0',
  7: '#c03030',
  10: '#4f8a2f',
  11: '#1a8a9e',
  12: '#a03cb0',
  13: '#b08a00',
};

/** Returns the parts of a `.rm` page that have ink. Typed text is not drawn. */
export async function renderRemarkablePage(file: PageFile): Promise<RenderedPart[]> {
  const parts: RenderedPart[] = [];
  for (const [partIndex, strokes] of splitPage(parsePage(file)).entries()) {
    const marks = strokes.filter((stroke) => stroke.color !== WHITE).map(createInkMark);
    if (marks.length === 0) continue;
    const paths = strokes.map(formatPath).join('');
    const image = await drawPaths(paths, getFrame(strokes, partIndex, file.isLandscape));
    parts.push({ partIndex, image, inkHash: hashStrokes(strokes), ...sampleInk(marks) });
  }
  return parts;
}

/** Returns an area that holds all of `strokes` and is at least as large as the screen. */
function getFrame(strokes: MeasuredStroke[], partIndex: number, isLandscape: boolean): Bounds {
  const width = isLandscape ? SCREEN_HEIGHT : SCREEN_WIDTH;
  const height = isLandscape ? SCREEN_WIDTH : SCREEN_HEIGHT;
  const top = partIndex === 0 ? 0 : Infinity;
  const frame = { left: -width / 2, top, right: width / 2, bottom: -Infinity };
  for (const stroke of strokes) {
    frame.left = Math.min(frame.left, stroke.left - MARGIN);
    frame.top = Math.min(frame.top, stroke.top - MARGIN);
    frame.right = Math.max(frame.right, stroke.right + MARGIN);
    frame.bottom = Math.max(frame.bottom, stroke.bottom + MARGIN);
  }
  return { ...frame, bottom: Math.max(frame.bottom, frame.top + height) };
}

function formatPath({ points, width, color }: MeasuredStroke): string {
  const coordinates = points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  const strokeWidth = Math.min(Math.max(width, MIN_STROKE_WIDTH), MAX_STROKE_WIDTH).toFixed(1);
  // The first point is repeated, so that a stroke of one point is drawn as a dot.
  const path = `M${coordinates[0]}L${coordinates.join(' ')}`;
  return `<path d="${path}" stroke="${COLORS[color] ?? '#000'}" stroke-width="${strokeWidth}"/>`;
}

function drawPaths(paths: string, { left, top, right, bottom }: Bounds): Promise<string> {
  const width = right - left;
  const height = bottom - top;
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(width, height));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${left} ${top} ${width} ${height}"
    width="${Math.round(width * scale)}" height="${Math.round(height * scale)}"
    fill="none" stroke-linecap="round" stroke-linejoin="round">${paths}</svg>`;
  // `unlimited` lifts the XML parser's size limit; `parsePage` has bounded the ink.
  const image = sharp(Buffer.from(svg), { unlimited: true });
  return encodePageImage(image.flatten({ background: 'white' }));
}

/** Hashes the points and not the image, so that a change of the drawing style is not an edit. */
function hashStrokes(strokes: MeasuredStroke[]): string {
  const hash = createHash('sha256');
  for (const { points } of strokes) {
    hash.update(new Float32Array(points.map((point) => point.x)));
    hash.update(new Float32Array(points.map((point) => point.y)));
  }
  return hash.digest('hex');
}

/** Hashes the shape and not the position, so that moved writing does not count as erased. */
function createInkMark({ points, left, top, right, bottom, pathLength }: MeasuredStroke): InkMark {
  const lengths = [right - left, bottom - top, pathLength].map((length) => Math.round(length * 16));
  // A dot has no shape of its own, and would match any other dot.
  const position = pathLength <= MAX_DOT_LENGTH ? [left, top] : [];
  return {
    hash: crc32([points.length, ...lengths, ...position].join()),
    inkAmount: pathLength + 1,
  };
}
