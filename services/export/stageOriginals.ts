import { AppError, getErrorCode } from '../errors';
import { readPdfContent, readPdfMetadata } from '../imports/pdfQueue';
import { listPhotoBackups, readPhotoBackup } from '../imports/photoBackups';
import { listJobs } from '../jobs/jobQueue';
import { loadPageImage } from '../pages/pageImages';
import { escapeFileName } from './escapeText';
import type { PageListing } from './exportedPages';
import type { ExportContext } from './types';

const CONCURRENT_IMAGE_COUNT = 4;

export async function stageImages(context: ExportContext, pages: PageListing[]): Promise<void> {
  const { journal, signal } = context;
  for (let index = 0; index < pages.length; index += CONCURRENT_IMAGE_COUNT) {
    context.reportProgress({ phase: 'images', completedCount: index, totalCount: pages.length });
    // Every write must have ended before a failure starts the cleanup.
    const results = await Promise.allSettled(
      pages
        .slice(index, index + CONCURRENT_IMAGE_COUNT)
        .map((page) =>
          stageOriginal(context, page.imagePath, () =>
            loadPageImage(journal, page, 'image', { cachesDownload: false, signal }),
          ),
        ),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }
}

export async function stageQueuedPdfs(context: ExportContext): Promise<void> {
  const { journal } = context;
  for (const [index, { targetId }] of (await listJobs(journal, ['renderPdf'])).entries()) {
    const metadata = await readPdfMetadata(journal, targetId).catch((error: unknown) => {
      if (getErrorCode(error) !== 'unreadable_record') throw error;
      return null;
    });
    const nameParts = [index + 1, metadata?.entryDate, metadata?.name?.replace(/\.pdf$/i, '')];
    const path = `waiting-pdfs/${escapeFileName(nameParts.filter(Boolean).join('_'))}.pdf`;
    await stageOriginal(context, path, () => readPdfContent(journal, targetId));
  }
}

export async function stageUnsavedPhotos(context: ExportContext): Promise<void> {
  const { journal } = context;
  for (const [index, { id, dateChoice }] of (await listPhotoBackups(journal)).entries()) {
    const path = `waiting-photos/${index + 1}_${dateChoice.entryDate}.jpg`;
    await stageOriginal(context, path, () => readPhotoBackup(journal, id));
  }
}

/** A file that cannot be fetched or decrypted becomes an omission; a failed write rejects. */
async function stageOriginal(
  { stagingArea, omissions }: ExportContext,
  path: string,
  loadContent: () => Promise<Uint8Array>,
): Promise<void> {
  let content: Uint8Array;
  try {
    content = await loadContent();
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    const reason = error.code === 'unreadable_record' ? 'fileUnreadable' : 'fileUnavailable';
    omissions.push({ path, reason });
    return;
  }
  await stagingArea.stageFile(path, content);
}
