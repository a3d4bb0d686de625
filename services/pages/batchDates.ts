import { eq } from 'drizzle-orm';
import { formatIsoDate, type IsoDate } from '@/utils/dates';
import { resolveBatchDate } from '@/utils/writtenDate';
import { isReadable } from '../crypto/envelope';
import { pages, type PageRow } from '../database/schema';
import type { Transaction } from '../journal/types';
import { getPageRow, isEntryDateFull } from './pageRows';
import { enqueuePageJob, updatePageRow } from './pageWrites';
import { decryptTranscript } from './transcript';

/** Dates the undated pages of a batch in order, up to the first one that has not been read. */
export async function assignBatchDates(
  transaction: Transaction,
  batchId: string | null,
  currentTime: Date,
): Promise<void> {
  if (batchId === null) return;
  const { id, entryDate, isUndated, status, blockReason } = pages;
  const batchPages = await transaction.database
    .select({ id, entryDate, isUndated, status, blockReason })
    .from(pages)
    .where(eq(pages.batchId, batchId))
    .orderBy(pages.createdAt);

  let previousDate: IsoDate | null = null;
  for (const page of batchPages) {
    if (page.isUndated && page.status === 'queued') return;
    if (!page.isUndated) {
      previousDate = page.entryDate;
    } else if (page.blockReason !== 'date_required' || previousDate !== null) {
      const row = await getPageRow(transaction, page.id);
      previousDate = await assignPageDate(
        transaction,
        row,
        previousDate,
        formatIsoDate(currentTime),
      );
    }
  }
}

/** Returns the assigned date, or null when the user has to choose one. */
async function assignPageDate(
  transaction: Transaction,
  page: PageRow,
  previousDate: IsoDate | null,
  latestDate: IsoDate,
): Promise<IsoDate | null> {
  const transcript = decryptTranscript(transaction.keys, page);
  // A page that could not be read may start a new entry, so it does not inherit a date.
  const entryDate = isReadable(transcript)
    ? resolveBatchDate(transcript.writtenDate, previousDate, latestDate)
    : null;
  if (entryDate === null) {
    await updatePageRow(transaction, page, { blockReason: 'date_required' });
    return null;
  }

  const blockReason = (await isEntryDateFull(transaction, entryDate)) ? 'daily_page_limit' : null;
  const datedPage = await updatePageRow(transaction, page, {
    entryDate,
    blockReason,
    isUndated: false,
  });
  if (!blockReason) await enqueuePageJob(transaction, 'uploadPage', datedPage);
  return entryDate;
}
