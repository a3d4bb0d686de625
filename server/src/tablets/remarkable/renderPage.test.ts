import { describe, expect, it } from 'vitest';
import { encodeVersion5Page, encodeVersion6Page } from '../../../dev/tablets/remarkableFiles.js';
import { createStroke, decodeImage, getRetainedInkRatio } from '../../../test/ink.js';
import { parsePage } from './parsePage.js';
import { renderRemarkablePage } from './renderPage.js';

const renderFile = (bytes, isLandscape = false) => renderRemarkablePage({ bytes, isLandscape });
const renderStrokes = (strokes) => renderFile(encodeVersion6Page([{ strokes }]));

/** Returns one stroke of a distinct size on each line. */
function createLines(lineCount, x = 0) {
  return Array.from({ length: lineCount }, (_, index) =>
    createStroke(x, 80 + index * 100, { size: 40 + index / 8 }),
  );
}

describe('renderRemarkablePage', () => {
  it('draws version 6 ink from the top center', async () => {
    const image = await decodeImage((await renderStrokes([createStroke(0, 100)]))[0]);

    expect(image).toMatchObject({ width: 1404, height: 1872 });
    expect([image.hasInkAt(722, 120), image.hasInkAt(20, 120)]).toEqual([true, false]);
  });

  it('rotates a version 5 landscape page clockwise', async () => {
    const [part] = await renderFile(encodeVersion5Page([createStroke(100, 1700)]), true);

    const image = await decodeImage(part);
    expect(image).toMatchObject({ width: 1872, height: 1404 });
    expect(image.hasInkAt(151, 120)).toBe(true);
  });

  it('scales ink that is wider than the screen to 2,560 pixels', async () => {
    const [part] = await renderStrokes([createStroke(-3000, 100), createStroke(3000, 100)]);

    expect((await decodeImage(part)).width).toBe(2560);
  });

  it.each([
    ['a hidden layer', { strokes: createLines(1), isHidden: true }],
    ['erased strokes', { strokes: createLines(1), isErased: true }],
    ["an eraser's path", { strokes: [createStroke(0, 0, { tool: 6 })] }],
    ['a highlighter', { strokes: [createStroke(0, 0, { tool: 18 })] }],
    ['white ink', { strokes: [createStroke(0, 0, { color: 2 })] }],
  ])('treats typed text with %s as blank', async (_description, layer) => {
    expect(await renderFile(encodeVersion6Page([layer], 'Typed'))).toEqual([]);
  });

  it('skips a block of an unknown type', async () => {
    const unknownBlock = Buffer.of(2, 0, 0, 0, 0, 1, 1, 99, 0xff, 0xff);
    const bytes = Buffer.concat([encodeVersion6Page([{ strokes: createLines(1) }]), unknownBlock]);

    expect(await renderFile(bytes)).toHaveLength(1);
  });

  it('reports an unknown version as unsupported', async () => {
    const bytes = encodeVersion6Page([]).fill('7', 32, 33);

    await expect(renderFile(bytes)).rejects.toMatchObject({ code: 'file_unsupported' });
  });

  it('refuses more ink than it can draw in bounded time', async () => {
    const strokes = Array(100).fill(createStroke(0, 0, { size: 90_000 }));

    await expect(renderStrokes(strokes)).rejects.toMatchObject({ code: 'file_too_large' });
  });
});

describe('ink anchored to typed text', () => {
  it.each([
    ['a paragraph', 'One\nTwo', 70],
    ['a wrapped line', 'word '.repeat(20), 46],
  ])('moves down by %s', (_description, text, expectedOffset) => {
    const layers = [0, text.length - 1].map((anchorIndex) => ({
      strokes: createLines(1),
      anchorIndex,
    }));

    const [first, second] = parsePage({ bytes: encodeVersion6Page(layers, text) });

    expect(second.top - first.top).toBe(expectedOffset);
  });
});

describe('a tall page', () => {
  it('is split above the line that crosses the limit', async () => {
    const startOfLine = createStroke(-200, 2380, { size: 10 });

    const parts = await renderStrokes(createLines(30).toSpliced(23, 0, startOfLine));

    expect(parts.map((part) => part.inkMarks.length)).toEqual([23, 8]);
  });

  it('keeps its finished parts as it grows', async () => {
    const [shorter, longer] = await Promise.all(
      [createLines(50), createLines(80)].map(renderStrokes),
    );

    expect(longer).toHaveLength(4);
    expect(longer.slice(0, 2)).toEqual(shorter.slice(0, 2));
  });

  it('keeps a split when a later stroke crosses its blank band', async () => {
    const lines = createLines(30);

    const before = await renderStrokes(lines);
    const after = await renderStrokes([...lines, createStroke(-600, 2000, { size: 450 })]);

    expect(after[1].inkHash).toBe(before[1].inkHash);
  });

  it('keeps the index of a part below a blank part', async () => {
    const parts = await renderStrokes([createStroke(0, 100), createStroke(0, 5000)]);

    expect(parts.map((part) => part.partIndex)).toEqual([0, 2]);
  });
});

describe('the ink sample', () => {
  it.each([
    ['moved', createLines(20, 123.4), 1],
    ['erased by 40 %', createLines(12), 0.6],
    ['erased by 60 %', createLines(8), 0.4],
  ])(
    'returns the retained ink of writing that was %s',
    async (_description, strokes, expectedRatio) => {
      const [[earlier], [later]] = await Promise.all([createLines(20), strokes].map(renderStrokes));

      expect(getRetainedInkRatio(earlier, later)).toBeCloseTo(expectedRatio, 1);
    },
  );
});
