import type { ByteReader } from '../byteReader.js';
import { NotebookError } from '../notebookError.js';

export const SCREEN_WIDTH = 1404;
export const SCREEN_HEIGHT = 1872;
export const FLOAT_POINT_BYTES = 24;
const MAX_COORDINATE = 100_000;

/** In screen pixels from the top center of the page. */
export interface Point {
  x: number;
  y: number;
}

export interface Stroke {
  tool: number;
  color: number;
  width: number;
  points: Point[];
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface MeasuredStroke extends Stroke, Bounds {
  pathLength: number;
}

/** Reads all of `reader` as points, and returns them with their mean width. */
export function readPoints(
  reader: ByteReader,
  encoding: 'float' | 'packed',
): Pick<Stroke, 'points' | 'width'> {
  const points: Point[] = [];
  let widthSum = 0;
  while (reader.remainingByteCount > 0) {
    points.push({ x: reader.readFloat32(), y: reader.readFloat32() });
    if (encoding === 'float') {
      reader.skipBytes(8); // Speed and direction.
      widthSum += reader.readFloat32();
      reader.skipBytes(4); // Pressure.
    } else {
      reader.skipBytes(2); // Speed.
      widthSum += reader.readUint16() / 4;
      reader.skipBytes(2); // Direction and pressure.
    }
  }
  return { points, width: widthSum / points.length || 0 };
}

export function measureStroke(stroke: Stroke): MeasuredStroke {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  let pathLength = 0;
  stroke.points.forEach(({ x, y }, index) => {
    // False for NaN too.
    const isInRange = Math.abs(x) <= MAX_COORDINATE && Math.abs(y) <= MAX_COORDINATE;
    if (!isInRange) throw new NotebookError(`A coordinate exceeds ${MAX_COORDINATE} pixels`);
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
    const next = stroke.points[index + 1];
    if (next) pathLength += Math.hypot(next.x - x, next.y - y);
  });
  return { ...stroke, ...bounds, pathLength };
}
