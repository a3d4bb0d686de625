import type { MeasuredStroke } from './strokes.js';

/** Taller than the largest screen, so that a page that was never scrolled has one part. */
const PART_HEIGHT = 2400;
/** How far above a multiple of `PART_HEIGHT` a split can lie. */
const SEARCH_HEIGHT = 800;
const SEARCH_STEP = 4;
/** Keeps a split from passing between a letter and its dot or accent. */
const STROKE_CLEARANCE = 12;
/** Leaves room for the ascenders of a line that has only been started. */
const LINE_CLEARANCE = 40;

/**
 * Divides `strokes`, which are in the order of writing, into parts from top to bottom. A part can
 * be empty. Each split depends only on the strokes that existed when the writing first reached its
 * limit, so later writing does not move it and no offset has to be stored.
 */
export function splitPage(strokes: MeasuredStroke[]): MeasuredStroke[][] {
  const offsets = [-Infinity];
  for (;;) {
    const offset = findSplitOffset(strokes, offsets.length * PART_HEIGHT);
    if (offset === undefined) break;
    offsets.push(offset);
  }
  return offsets.map((offset, index) =>
    strokes.filter(({ top, bottom }) => {
      const center = (top + bottom) / 2;
      return center >= offset && center < (offsets[index + 1] ?? Infinity);
    }),
  );
}

/** Returns the y nearest above `limit` that the fewest strokes cross, if any ink passes `limit`. */
function findSplitOffset(strokes: MeasuredStroke[], limit: number): number | undefined {
  const crossingStroke = strokes.find((stroke) => stroke.bottom > limit);
  if (!crossingStroke) return undefined;
  const earlierStrokes = strokes.slice(0, strokes.indexOf(crossingStroke));
  const minY = limit - SEARCH_HEIGHT;
  const maxY = Math.max(minY, Math.min(limit, crossingStroke.top - LINE_CLEARANCE));

  let best = { y: maxY, strokeCount: Infinity };
  for (let y = maxY; y >= minY && best.strokeCount > 0; y -= SEARCH_STEP) {
    const strokeCount = earlierStrokes.filter(
      ({ top, bottom }) => top - STROKE_CLEARANCE < y && y < bottom + STROKE_CLEARANCE,
    ).length;
    if (strokeCount < best.strokeCount) best = { y, strokeCount };
  }
  return best.y;
}
