import type { TabletPage } from './schemas.js';

const INK_SAMPLE_SIZE = 64;

/** A tablet page, or one part of a tall page. */
export interface RenderedPart extends Pick<
  TabletPage,
  'image' | 'inkHash' | 'inkMarks' | 'inkSample'
> {
  partIndex: number;
}

/** A stroke or bitmap tile. Its `hash` survives edits elsewhere on the page. */
export interface InkMark {
  hash: number;
  inkAmount: number;
}

/**
 * Samples `marks` at equal steps of ink, so that the share of `inkSample` found in a later
 * version's `inkMarks` estimates the share of the ink that is still on the page.
 */
export function sampleInk(marks: InkMark[]): Pick<TabletPage, 'inkMarks' | 'inkSample'> {
  const step = marks.reduce((sum, mark) => sum + mark.inkAmount, 0) / INK_SAMPLE_SIZE;
  const inkSample: number[] = [];
  let cumulativeAmount = 0;
  for (const { hash, inkAmount } of marks) {
    cumulativeAmount += inkAmount;
    while ((inkSample.length + 0.5) * step < cumulativeAmount) inkSample.push(hash);
  }
  return { inkMarks: [...new Set(marks.map((mark) => mark.hash))], inkSample };
}
