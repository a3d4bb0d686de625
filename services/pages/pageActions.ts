import type { IsoDate } from '@/utils/dates';
import { AppError } from '../errors';
import { enqueueJob } from '../jobs/jobQueue';
import type { Journal } from '../journal/types';
import { prunePeriodsOfDate } from '../reflections/prunePeriod';
import { assignBatchDates } from './batchDates';
import { deletePageImages } from './pageImages';
import { getPageRow, isEntryDateFull } from './pageRows';
import { deletePageRow, enqueuePageJob, updatePageRow } from './pageWrites';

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
    if (!isSameDate && (await isEntryDateFull(transaction, entryDate))) {
      throw new AppError('daily_page_limit', `entryDate ${entryDate} has reached its page limit`);
    }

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

/** Reads the page again, or retries its upload. The caller confirms first if the text was edited. */
export function reprocessPage(journal: Journal, pageId: string): Promise<void> {
  return journal.runTransaction(async (transaction) => {
    const page = await getPageRow(transaction, pageId);
    if (page.isImageUnsent && !page.isUndated) {
      await updatePageRow(transaction, page, {
        blockReason: null,
        status: 'queued',
        errorCode: null,
      });
      await enqueuePageJob(transaction, 'uploadPage', page);
    } else {
      await enqueuePageJob(transaction, 'recognizePage', page);
    }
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
