import { desc, eq } from 'drizzle-orm';
import { isReadable } from '../crypto/envelope';
import { pages, type PageRow } from '../database/schema';
import { cancelJobs, findJob } from '../jobs/jobQueue';
import type { Journal, Store, Transaction } from '../journal/types';
import { deleteUnusedPageImages, writePageImages, type PageImages } from '../pages/pageImages';
import { findPageRow } from '../pages/pageRows';
import { enqueuePageJob, updatePageRow } from '../pages/pageWrites';
import { decryptTranscript } from '../pages/transcript';

/**
 * The `errorCode` of an edited page whose ink has changed since. It reaches every phone, and is
 * cleared when the page is read again, edited, or its text is kept.
 */
const INK_CHANGED = 'ink_changed';

type ChangedInkPage = Pick<PageRow, 'id' | 'entryDate' | 'contentHash'>;

export function listChangedInkPages({ database }: Store): Promise<ChangedInkPage[]> {
  return database
    .select({ id: pages.id, entryDate: pages.entryDate, contentHash: pages.contentHash })
    .from(pages)
    .where(eq(pages.errorCode, INK_CHANGED))
    .orderBy(desc(pages.entryDate));
}

/** False as soon as the user has asked for the page to be read again. */
export async function hasChangedInk(store: Store, pageId: string): Promise<boolean> {
  const isBeingRead = (await findJob(store, 'recognizePage', pageId)) !== undefined;
  const page = await findPageRow(store, pageId);
  return page?.errorCode === INK_CHANGED && !isBeingRead;
}

/** Returns false, and changes nothing, when the page was deleted or got another image meanwhile. */
export async function replacePageInk(
  journal: Journal,
  previousPage: PageRow,
  contentHash: string,
  images: PageImages,
): Promise<boolean> {
  const { id } = previousPage;
  await writePageImages(journal, { id, contentHash }, images);
  try {
    return await journal.runTransaction(async (transaction) => {
      const page = await findPageRow(transaction, id);
      if (page?.contentHash !== previousPage.contentHash) return false;
      await recordNewImage(transaction, page, contentHash);
      return true;
    });
  } finally {
    await deleteUnusedPageImages(journal, previousPage);
    await deleteUnusedPageImages(journal, { id, contentHash });
  }
}

async function recordNewImage(
  transaction: Transaction,
  page: PageRow,
  contentHash: string,
): Promise<void> {
  const transcript = decryptTranscript(transaction.keys, page);
  const isEdited = isReadable(transcript) && transcript.editedByUser;
  const isWaitingForDate = page.blockReason === 'daily_page_limit' && page.version === null;
  await cancelJobs(transaction, ['recognizePage'], page.id);
  await updatePageRow(transaction, page, {
    contentHash,
    isImageUnsent: true,
    ...(!isWaitingForDate && { blockReason: null }),
    ...(isEdited && { status: 'done', errorCode: INK_CHANGED, isStatusUnsent: true }),
  });
  if (isWaitingForDate) return;

  await enqueuePageJob(transaction, 'uploadPage', page);
  // Queued now and not by the upload, so that an edit arriving from another phone cancels it.
  if (isReadable(transcript) && !isEdited) await enqueuePageJob(transaction, 'recognizePage', page);
}
