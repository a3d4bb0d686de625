import { PDFiumLibrary, type PDFiumDocument, type PDFiumPage } from '@hyzyla/pdfium';
import sharp from 'sharp';
import type { ErrorCode } from '../http/errors.js';
import { MAX_PDF_PAGE_COUNT } from '../limits.js';
import { encodePageImage, MAX_EDGE_PIXELS } from '../rendering/pageImage.js';

type PdfResult = { images: string[] } | { errorCode: ErrorCode; message: string };

/** Runs in a worker thread. Each PDF gets its own PDFium instance, whose heap never shrinks. */
export async function renderPdfPages(pdf: Uint8Array): Promise<PdfResult> {
  const library = await PDFiumLibrary.init();
  try {
    return await renderDocument(await library.loadDocument(pdf));
  } catch (error) {
    // The library distinguishes its errors only by their messages.
    return error instanceof Error && /password|security scheme/i.test(error.message)
      ? { errorCode: 'pdf_password_protected', message: 'The PDF is encrypted' }
      : { errorCode: 'pdf_unreadable', message: 'The body is not a complete PDF' };
  }
}

async function renderDocument(document: PDFiumDocument): Promise<PdfResult> {
  const pageCount = document.getPageCount();
  if (pageCount === 0) return { errorCode: 'pdf_empty', message: 'The PDF has no pages' };
  if (pageCount > MAX_PDF_PAGE_COUNT) {
    const message = `The PDF has ${pageCount} pages; the limit is ${MAX_PDF_PAGE_COUNT}`;
    return { errorCode: 'pdf_too_many_pages', message };
  }
  const images: string[] = [];
  for (const page of document.pages()) images.push(await renderPage(page));
  return { images };
}

/** The page size says nothing about a scan's resolution, so every page gets the longest edge. */
async function renderPage(page: PDFiumPage): Promise<string> {
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = MAX_EDGE_PIXELS / Math.max(originalWidth, originalHeight);
  const { data, width, height } = await page.render({
    scale: 1,
    width: Math.max(1, Math.round(originalWidth * scale)),
    height: Math.max(1, Math.round(originalHeight * scale)),
    render: 'bitmap',
  });
  return encodePageImage(sharp(data, { raw: { width, height, channels: 4 } }).removeAlpha());
}
