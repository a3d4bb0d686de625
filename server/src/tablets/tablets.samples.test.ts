import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { listNotebookFiles, openNotebookFile } from '../../dev/tablets/notebookFiles.js';
import { DEVELOPMENT_WORKER_URL } from '../../dev/workerUrl.js';
import { decodeImage, getRetainedInkRatio } from '../../test/ink.js';
import { createRenderingPool } from '../rendering/renderingPool.js';
import { createNotebookRenderer } from './notebookRenderer.js';
import { parseContent } from './remarkable/documentFiles.js';

/** The orientation of each part of each page, for files other than a single portrait page. */
const EXPECTED_PAGES = {
  '15-6ba0cccb-5972-4b82-8c42-3dc6ed106964.rm': [Array(4).fill('portrait')],
  'erasers.rm': [['portrait', 'portrait']],
  'text_multiple_lines.rm': [[]],
  'horizontal_rmapi.zip': [['landscape'], []],
  'version3.zip': Array(2).fill(['portrait']),
  'blank-a6x-3.26.40-two-pages.note': [[], []],
  'demo-a5x-20230015-1to10.note': Array(10).fill(['portrait']),
  'erase-n5-20260016-no-white-pen.note': [[]],
  'heading-n5-20260016-backgrounds-marker.note': Array(3).fill(['portrait']),
  'layout-n5-20230015-horizontal-1090.note': [['landscape']],
  'test-a5x-20220011-old-pen-ids.note': Array(2).fill(['portrait']),
};

const directory = join(process.env.SAMPLES_DIRECTORY, 'tablets');
const paths = await listNotebookFiles(directory);
const pool = createRenderingPool(DEVELOPMENT_WORKER_URL);
const renderer = createNotebookRenderer(pool, new AbortController().signal);
afterAll(() => pool.close());

async function renderSample(path) {
  const pageRenderers = await openNotebookFile(join(directory, path), renderer);
  return Promise.all(pageRenderers.map((renderPage) => renderPage()));
}

async function describePart(part) {
  const { pixels, width, height } = await decodeImage(part);
  const inkRatio = pixels.filter((level) => level < 160).length / pixels.length;
  if (inkRatio === 0 || inkRatio > 0.2) return `ink ratio ${inkRatio}`;
  return width > height ? 'landscape' : 'portrait';
}

describe('files from real tablets', () => {
  it.each(paths)('renders %s', async (path) => {
    const pages = await renderSample(path);

    const descriptions = await Promise.all(
      pages.map((parts) => Promise.all(parts.map(describePart))),
    );

    expect(descriptions).toEqual(EXPECTED_PAGES[basename(path)] ?? [['portrait']]);
  });

  it('finds no shared ink in two writings of the same text', async () => {
    const [[[neat]], [[rushed]]] = await Promise.all(
      paths.filter((path) => /^0[12]-/.test(basename(path))).map(renderSample),
    );

    expect(getRetainedInkRatio(neat, rushed)).toBe(0);
  });

  it('reads the page times of a .content file', async () => {
    const path = join(directory, 'remarkable/paper-pro-notebook/scenes/content.json');

    const { pages } = parseContent(await readFile(path, 'utf8'));

    expect(pages.map((page) => page.modifiedAt?.slice(0, 7))).toEqual([
      ...Array(14).fill('2026-08'),
      undefined,
    ]);
  });
});
