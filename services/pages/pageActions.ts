import type { IsoDate } from '@/utils/dates';
import { isReadable } from '../crypto/envelope';
import type { Job, PageRow } from '../database/schema';
import { AppError } from '../errors';
import { enqueueJob, rescheduleJob } from '../jobs/jobQueue';
import type { Journal, Store, Transaction } from '../journal/types';
import { prunePeriodsOfDate } from '../reflections/prunePeriod';
import { assignBatchDates } from './batchDates';
import { deletePageImages } from './pageImages';
import { findPageRow, getPageRow, isEntryDateFull } from './pageRows';
import { isStalled } from './pageState';
import { listPendingPages } from './pageViews';
import { deletePageRow, enqueuePageJob, updatePageRow } from './pageWrites';
import { decryptTranscript } from './transcript';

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

/** Reads the page again. An edited text needs `replacesEdit`. */
export function reprocessPage(
  journal: Journal,
  pageId: string,
  { replacesEdit = false } = {},
): Promise<'queued' | 'confirmationRequired'> {
  return journal.runTransaction(async (transaction) => {
    const page = await getPageRow(transaction, pageId);
    if (!replacesEdit && isEdited(transaction, page)) return 'confirmationRequired';
    await enqueueReprocessing(transaction, page);
    return 'queued';
  });
}

/** Restarts every stalled page, except those whose edited text it would replace. */
export async function reprocessStalledPages(journal: Journal): Promise<{ skippedCount: number }> {
  const stalledPages = (await listPendingPages(journal)).filter(({ state }) => isStalled(state));
  return journal.runTransaction(async (transaction) => {
    let skippedCount = 0;
    for (const { id, job } of stalledPages) {
      const page = await findPageRow(transaction, id);
      if (!page) continue;
      if (job) await endRetryDelay(transaction, job);
      else if (isEdited(transaction, page)) skippedCount += 1;
      else await enqueueReprocessing(transaction, page);
    }
    return { skippedCount };
  });
}

export function retryPageJob(journal: Journal, job: Job): Promise<void> {
  return journal.runTransaction((transaction) => endRetryDelay(transaction, job));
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

function isEdited({ keys }: Store, page: PageRow): boolean {
  const transcript = decryptTranscript(keys, page);
  return isReadable(transcript) && transcript.editedByUser;
}

function endRetryDelay(transaction: Transaction, job: Job): Promise<void> {
  return rescheduleJob(transaction, job, { runAt: 0, attemptCount: 0, errorCode: null });
}

/** A page that the server lacks is uploaded first, which then queues its recognition. */
async function enqueueReprocessing(transaction: Transaction, page: PageRow): Promise<void> {
  if (!page.isImageUnsent || page.isUndated)
    return enqueuePageJob(transaction, 'recognizePage', page);

  if (page.blockReason !== null) await assertDateHasCapacity(transaction, page.entryDate);
  await updatePageRow(transaction, page, { blockReason: null, status: 'queued', errorCode: null });
  await enqueuePageJob(transaction, 'uploadPage', page);
}

async function assertDateHasCapacity(store: Store, entryDate: IsoDate): Promise<void> {
  if (await isEntryDateFull(store, entryDate)) {
    throw new AppError('daily_page_limit', `entryDate ${entryDate} has reached its page limit`);
  }
}
