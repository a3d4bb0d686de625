import { describe, expect, it } from 'vitest';
import { encodeLayer, encodeNote } from '../../../dev/tablets/supernoteFiles.js';
import { decodeImage, drawSquare } from '../../../test/ink.js';
import { parseNote } from './parseNote.js';
import { renderSupernotePage } from './renderPage.js';

const createLayer = (x, y, size) => ({ bitmap: encodeLayer(drawSquare(x, y, size)) });
const renderPage = (page) => renderSupernotePage(parseNote(encodeNote([page]))[0].ink);

describe('parseNote', () => {
  it('orders pages by number and identifies those without a PAGEID by position', () => {
    const pages = parseNote(encodeNote(Array(11).fill({ layers: [] })));

    expect(pages.slice(8)).toMatchObject(
      ['PAGE9', 'PAGE10', 'PAGE11'].map((id) => ({ id, createdAt: null })),
    );
  });

  it('ignores an impossible time in a PAGEID', () => {
    const [page] = parseNote(encodeNote([{ id: 'P20261340120000000000abc', layers: [] }]));

    expect(page.createdAt).toBeNull();
  });

  it('attempts an unknown format version', () => {
    expect(parseNote(encodeNote([{ layers: [] }]).fill('9', 16, 24))).toHaveLength(1);
  });
});

describe('renderSupernotePage', () => {
  it.each([
    { width: 1404, height: 1872 },
    { width: 1920, height: 2560 },
    { width: 2560, height: 1920 },
  ])('draws a page of $width by $height pixels', async (size) => {
    const isLandscape = size.width > size.height;

    const [part] = await renderPage({ isLandscape, layers: [createLayer(100, 900, size)] });

    const image = await decodeImage(part);
    expect(image).toMatchObject(size);
    expect([image.hasInkAt(100, 949), image.hasInkAt(99, 949)]).toEqual([true, false]);
  });

  it('combines the visible layers and omits a hidden one', async () => {
    const layers = [
      createLayer(100, 0),
      createLayer(200, 0),
      { ...createLayer(300, 0), isHidden: true },
    ];

    const image = await decodeImage((await renderPage({ layers }))[0]);

    expect([110, 210, 310].map((x) => image.hasInkAt(x, 10))).toEqual([true, true, false]);
  });

  it('rejects a layer that matches no screen', async () => {
    const layers = [createLayer(0, 0, { width: 100, height: 100 })];

    await expect(renderPage({ layers })).rejects.toMatchObject({ code: 'file_unreadable' });
  });
});
