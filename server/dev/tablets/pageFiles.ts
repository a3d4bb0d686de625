import type { RenderedPart } from '../../src/tablets/ink.js';
import { renderRemarkablePage } from '../../src/tablets/remarkable/renderPage.js';
import type { TabletKind } from '../../src/tablets/schemas.js';
import { renderSupernotePage } from '../../src/tablets/supernote/renderPage.js';
import type { KnownPages } from '../model/knownPages.js';
import type { PageEncoder } from './fakeAccount.js';
import { drawHandwriting, traceStrokes } from './handwriting.js';
import { encodeVersion6Page } from './remarkableFiles.js';
import { encodeLayer } from './supernoteFiles.js';

/** Returns a `.rm` file or a `.note` layer that shows `text`. */
export async function generatePageFile(kind: TabletKind, text: string): Promise<Buffer> {
  const pixels = await drawHandwriting(text);
  return kind === 'remarkable'
    ? encodeVersion6Page([{ strokes: traceStrokes(pixels) }])
    : encodeLayer(pixels);
}

/** Renders a result of `generatePageFile`, by default on the calling thread. */
export function renderPageFile(
  kind: TabletKind,
  bytes: Buffer,
  renderer = { renderRemarkablePage, renderSupernotePage },
): Promise<RenderedPart[]> {
  if (kind === 'remarkable') return renderer.renderRemarkablePage({ bytes, isLandscape: false });
  const layers = [{ protocol: 'RATTA_RLE', bitmap: bytes }];
  return renderer.renderSupernotePage({ layers, isLandscape: false });
}

/** Generates each text's file on first use, and registers its image with the stand-in model. */
export function createPageEncoder(kind: TabletKind, knownPages: KnownPages): PageEncoder {
  const filesByText = new Map<string, Promise<Buffer>>();

  async function generateKnownPage(text: string): Promise<Buffer> {
    const bytes = await generatePageFile(kind, text);
    const reply = { text, languages: ['en'], writtenDate: null };
    for (const { image } of await renderPageFile(kind, bytes)) {
      await knownPages.addPage(Buffer.from(image, 'base64'), reply);
    }
    return bytes;
  }

  return async ({ content }) => {
    if (typeof content !== 'string') return content;
    const file = filesByText.get(content) ?? generateKnownPage(content);
    filesByText.set(content, file);
    return file;
  };
}
