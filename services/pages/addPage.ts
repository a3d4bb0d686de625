import { v4 as generateUuid } from 'uuid';
import { shiftDate, type IsoDate } from '@/utils/dates';
import type { SourceKind } from '../api/types';
import { pages } from '../database/schema';
import { AppError } from '../errors';
import type { Journal, Transaction } from '../journal/types';
import { deleteUnusedPageImages, writePageImages, type PageImages } from './pageImages';
import { hasContentHash, isEntryDateFull, isPageDeleted } from './pageRows';
import { enqueuePageJob } from './pageWrites';

export interface NewPage {
  /** Random unless given. */
  id?: string;
  images: PageImages;
  contentHash: string;
  sourceKind: SourceKind;
  entryDate: IsoDate;
  /** Must increase from page to page of a batch. */
  createdAt: Date;
  /** When set, the page is read first and then dated by what is written on it. */
  batchId?: string;
  /** When true, a page over the daily limit is stored as blocked instead of being rejected. */
  waitsWhenDateIsFull?: boolean;
}

/** Encrypts and stores a page, queues its processing, and returns its id. */
export async function addPage(journal: Journal, newPage: NewPage): Promise<string> {
  const page = { ...newPage, id: newPage.id ?? generateUuid() };
  // The files are written first, so a committed row always has its image.
  await writePageImages(journal, page, page.images);
  try {
    await journal.runTransaction((transaction) => insertPage(transaction, page));
  } catch (error) {
    await deleteUnusedPageImages(journal, page);
    throw error;
  }
  return page.id;
}

async function insertPage(transaction: Transaction, page: NewPage & { id: string }): Promise<void> {
  const { id, contentHash, sourceKind, entryDate, batchId } = page;
  if (await isPageDeleted(transaction, id)) {
    throw new AppError('page_deleted', `Page ${id} was deleted`);
  }
  if (await hasContentHash(transaction, contentHash)) {
    throw new AppError('duplicate_page', 'Another page has the same contentHash');
  }
  const isUndated = batchId !== undefined;
  const isOverLimit = !isUndated && (await isEntryDateFull(transaction, entryDate));
  if (isOverLimit && !page.waitsWhenDateIsFull) {
    throw new AppError('daily_page_limit', `entryDate ${entryDate} has reached its page limit`);
  }

  await transaction.database.insert(pages).values({
    id,
    contentHash,
    sourceKind,
    entryDate,
    batchId,
    isUndated,
    createdAt: page.createdAt.toISOString(),
    status: 'queued',
    isImageUnsent: true,
    blockReason: isOverLimit ? 'daily_page_limit' : null,
  });
  if (isUndated) {
    // Jobs run latest date first. On the day before, an old notebook delays neither today's pages
    // nor today's mirror, and is read to its end before any of its own mirrors is generated.
    await enqueuePageJob(transaction, 'recognizePage', { id, entryDate: shiftDate(entryDate, -1) });
  } else if (!isOverLimit) {
    await enqueuePageJob(transaction, 'uploadPage', page);
  }
}
