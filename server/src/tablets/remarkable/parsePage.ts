import { ByteReader } from '../byteReader.js';
import { NotebookError } from '../notebookError.js';
import { parseVersion5 } from './parseVersion5.js';
import { parseVersion6 } from './parseVersion6.js';
import { measureStroke, type MeasuredStroke, type Stroke } from './strokes.js';

const HEADER_BYTES = 43;
/** Bounds the time to draw a page, which happens outside the thread that a timeout ends. */
const MAX_PATH_LENGTH = 5_000_000;
/** Two highlighters and the shader, which would cover the writing. */
const TRANSLUCENT_TOOLS = [5, 18, 23];
/** The tablet removes erased ink from the other strokes, and can keep the eraser's own path. */
const ERASER_TOOLS = [6, 8];

export interface PageFile {
  bytes: Uint8Array;
  isLandscape: boolean;
}

/** Returns the visible ink of a `.rm` file, upright and in the order of writing. */
export function parsePage(file: PageFile): MeasuredStroke[] {
  const strokes = parseStrokes(file).filter(isInk).map(measureStroke);
  if (strokes.reduce((sum, stroke) => sum + stroke.pathLength, 0) > MAX_PATH_LENGTH) {
    throw new NotebookError(`The strokes exceed ${MAX_PATH_LENGTH} pixels`, 'file_too_large');
  }
  return strokes;
}

function parseStrokes({ bytes, isLandscape }: PageFile): Stroke[] {
  const reader = new ByteReader(bytes);
  const header = reader.readBytes(HEADER_BYTES).toString();
  const version = /^reMarkable \.lines file, version=(\d+)/.exec(header)?.[1];
  if (!version) throw new NotebookError('The file has no .rm header');
  if (version === '5') return parseVersion5(reader, isLandscape);
  if (version === '6') return parseVersion6(reader);
  throw new NotebookError(`Expected .rm version 5 or 6, received ${version}`, 'file_unsupported');
}

function isInk({ tool, points }: Stroke): boolean {
  return points.length > 0 && !TRANSLUCENT_TOOLS.includes(tool) && !ERASER_TOOLS.includes(tool);
}
