import { eq } from 'drizzle-orm';
import { getDayRange } from '@/utils/dates';
import { jobs, pages, pageTombstones, type JobType, type PageRow } from '../database/schema';
import { cancelJobs, enqueueJob } from '../jobs/jobQueue';
import type { Transaction } from '../journal/types';
import { enqueueDayCheck } from '../reflections/periods';
import { deleteUnsavedEdit } from './unsavedEdit';

/** A change to only these fields affects no reflection. */
const SYNC_STATE_FIELDS: (keyof PageRow)[] = ['changeNumber', 'version', 'isUnconfirmed'];

export function enqueuePageJob(
  transaction: Transaction,
  type: JobType,
  page: Pick<PageRow, 'id' | 'entryDate'>,
): Promise<void> {
  return enqueueJob(transaction, type, page.id, getDayRange(page.entryDate));
}

export function hasUnsentFields(page: PageRow): boolean {
  return page.isTranscriptUnsent || page.isEntryDateUnsent || page.isStatusUnsent;
}

/** Every change to a page goes through here, which queues its push and the check of its day. */
export async function updatePageRow(
  transaction: Transaction,
  page: PageRow,
  changes: Partial<PageRow>,
): Promise<PageRow> {
  const { database } = transaction;
  const updatedPage = { ...page, ...changes };
  await database.update(pages).set(changes).where(eq(pages.id, page.id));

  if (hasUnsentFields(updatedPage) && updatedPage.version !== null) {
    await enqueuePageJob(transaction, 'pushPage', updatedPage);
  }
  if (updatedPage.entryDate !== page.entryDate) {
    const dateRange = getDayRange(updatedPage.entryDate);
    await database.update(jobs).set(dateRange).where(eq(jobs.targetId, page.id));
    await enqueueDayCheck(transaction, page.entryDate);
  }
  if (affectsDay(page, updatedPage)) await enqueueDayCheck(transaction, updatedPage.entryDate);
  return updatedPage;
}

function affectsDay(page: PageRow, updatedPage: PageRow): boolean {
  const fields = Object.keys(page) as (keyof PageRow)[];
  return fields.some(
    (field) => page[field] !== updatedPage[field] && !SYNC_STATE_FIELDS.includes(field),
  );
}

/** Replaces the page with a tombstone, and returns the row that was removed, if any. */
export async function deletePageRow(
  transaction: Transaction,
  pageId: string,
): Promise<PageRow | undefined> {
  const { database } = transaction;
  await database
    .insert(pageTombstones)
    .values({ id: pageId })
    .onConflictDoUpdate({ target: pageTombstones.id, set: { isUnconfirmed: false } });
  const [page] = await database.delete(pages).where(eq(pages.id, pageId)).returning();
  if (page) {
    await cancelJobs(transaction, ['uploadPage', 'recognizePage', 'pushPage'], pageId);
    await deleteUnsavedEdit(transaction, pageId);
    await enqueueDayCheck(transaction, page.entryDate);
  }
  return page;
}
