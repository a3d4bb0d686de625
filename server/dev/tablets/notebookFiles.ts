import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { dirname, extname, resolve } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import type { RenderedPart } from '../../src/tablets/ink.js';
import type { NotebookRenderer } from '../../src/tablets/notebookRenderer.js';
import { parseContent } from '../../src/tablets/remarkable/documentFiles.js';

const EXTENSIONS = ['.note', '.rm', '.rmdoc', '.zip'];

export type PageRenderer = () => Promise<RenderedPart[]>;

/** Returns the paths, relative to `directory`, of the files that `openNotebookFile` reads. */
export async function listNotebookFiles(directory: string): Promise<string[]> {
  const paths = await readdir(directory, { recursive: true });
  return paths.filter((path) => EXTENSIONS.includes(extname(path))).sort();
}

/** Returns one function for each page of a local tablet file, in order. */
export async function openNotebookFile(
  path: string,
  renderer: NotebookRenderer,
): Promise<PageRenderer[]> {
  const extension = extname(path).toLowerCase();
  if (!EXTENSIONS.includes(extension)) {
    throw new Error(`Expected a file ending in ${EXTENSIONS.join(', ')}; received ${path}`);
  }
  const bytes = await readFile(path);
  if (extension === '.note') {
    const pages = await renderer.parseNote(bytes);
    return pages.map((page) => () => renderer.renderSupernotePage(page.ink));
  }
  if (extension === '.rm') {
    // On the tablet, <id>.content sits beside the directory <id> that holds the pages.
    const contentPath = `${dirname(resolve(path))}.content`;
    const isLandscape =
      existsSync(contentPath) && parseContent(await readFile(contentPath, 'utf8')).isLandscape;
    return [() => renderer.renderRemarkablePage({ bytes, isLandscape })];
  }
  return openBundle(bytes, renderer);
}

function openBundle(archive: Buffer, renderer: NotebookRenderer): PageRenderer[] {
  const files = Object.entries(unzipSync(archive));
  const findFile = (suffix: string): Uint8Array | undefined =>
    files.find(([name]) => name.endsWith(suffix))?.[1];
  const content = findFile('.content');
  if (!content) throw new Error('The archive has no .content file');

  const { pages, isLandscape } = parseContent(strFromU8(content));
  return pages.map((page) => async () => {
    const bytes = findFile(`/${page.id}.rm`);
    return bytes ? renderer.renderRemarkablePage({ bytes, isLandscape }) : [];
  });
}
