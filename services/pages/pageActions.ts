import type { IsoDate } from '@/utils/dates';
import { enqueueJob } from '../jobs/jobQueue';
import type { Journal } from '../journal/types';
import { prunePeriodsOfDate } from '../reflections/prunePeriod';
import { assignBatchDates } from './batchDates';
import { deletePageImages } from './pageImages';
import { assertDateHasCapacity, getPageRow } from './pageRows';
import { deletePageRow, enqueuePageJob, updatePageRow } from './pageWrites';
import { enqueueRecognition, type ReprocessOutcome } from './reprocessing';

/** Also dates an undated page and unblocks one that was over the daily limit. */
export function changeEntryDate(
  journal: Journal,
  pageId: string,
  entryDate: IsoDate,
): Promise<void> {
  return journal.runTransaction(async (transaction) => {
    const page = await getPageRow(transaction, pageId);
    const hasEntryDate = !page.isUndated && (page.blockReason === null || page.version !== null);
    const isSameDate = hasEntryDate && page.entryDate === entryDate;
    if (!isSameDate) await assertDateHasCapacity(transaction, entryDate);

    const movedPage = await updatePageRow(transaction, page, {
      entryDate,
      isEntryDateUnsent: true,
      isUndated: false,
      blockReason: null,
    });
    if (page.isImageUnsent) await enqueuePageJob(transaction, 'uploadPage', movedPage);
    await prunePeriodsOfDate(transaction, page.entryDate);
    await assignBatchDates(transaction, page.batchId, journal.dependencies.clock.getCurrentTime());
  });
}

/** Reads the page again. Replacing an edited text requires `replacesEdit`. */
export function reprocessPage(
  journal: Journal,
  pageId: string,
  { replacesEdit = false } = {},
): Promise<ReprocessOutcome> {
  return journal.runTransaction(async (transaction) =>
    enqueueRecognition(transaction, await getPageRow(transaction, pageId), replacesEdit),
  );
}

/** Acknowledges that the server rejected a change of the page's date. */
export function dismissRejectedDate(journal: Journal, pageId: string): Promise<void> {
  return journal.runTransaction(async (transaction) => {
    const page = await getPageRow(transaction, pageId);
    if (page.version !== null) await updatePageRow(transaction, page, { blockReason: null });
  });
}

/** Accepts the earlier text of a page that could not be read again. */
export function keepEarlierText(journal: Journal, pageId: string): Promise<void> {
  return journal.runTransaction(async (transaction) => {
    const page = await getPageRow(transaction, pageId);
    if (page.transcript === null) return;
    await updatePageRow(transaction, page, {
      status: 'done',
      errorCode: null,
      isStatusUnsent: true,
    });
  });
}

export async function deletePage(journal: Journal, pageId: string): Promise<void> {
  const deletedPage = await journal.runTransaction(async (transaction) => {
    const page = await deletePageRow(transaction, pageId);
    if (!page) return undefined;
    await enqueueJob(transaction, 'deletePage', pageId);
    await prunePeriodsOfDate(transaction, page.entryDate);
    await assignBatchDates(transaction, page.batchId, journal.dependencies.clock.getCurrentTime());
    return page;
  });
  if (deletedPage) await deletePageImages(journal, deletedPage);
}
