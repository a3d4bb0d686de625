import { v5 as deriveUuid } from 'uuid';
import { getErrorCode } from '../errors';
import type { JobDefinition } from '../jobs/jobDefinition';
import { isJobCurrent } from '../jobs/jobQueue';
import { addDraftPage } from './addDraftPage';
import { deleteQueuedPdf, readPdfContent, readPdfMetadata } from './pdfQueue';
import { deleteSourceFiles } from './sourceFile';
import { splitPdf } from './splitPdf';

/** Page ids derive from the PDF's id, so a second run adds no page twice and restores no deleted one. */
const renderPdfJob: JobDefinition = {
  type: 'renderPdf',
  priority: 'processing',
  requirement: 'entitlement',
  retriesIndefinitely: false,

  async run(journal, job) {
    const pdfId = job.targetId;
    const metadata = await readPdfMetadata(journal, pdfId);
    if (!metadata) return;

    const drafts = await splitPdf(journal, await readPdfContent(journal, pdfId), metadata);
    try {
      for (const [pageIndex, draft] of drafts.entries()) {
        if (!(await isJobCurrent(journal, job))) return;
        await addDraftPage(journal, draft, {
          id: deriveUuid(String(pageIndex), pdfId),
          entryDate: metadata.entryDate,
          createdAt: new Date(metadata.createdAtMs + pageIndex),
          batchId: metadata.usesWrittenDates ? pdfId : undefined,
          waitsWhenDateIsFull: true,
        }).catch(ignoreKnownPage);
      }
    } finally {
      await deleteSourceFiles(journal.dependencies, drafts);
    }
    await deleteQueuedPdf(journal, pdfId);
  },
};

function ignoreKnownPage(error: unknown): void {
  const errorCode = getErrorCode(error);
  if (errorCode !== 'duplicate_page' && errorCode !== 'page_deleted') throw error;
}

export const importJobs: JobDefinition[] = [renderPdfJob];
