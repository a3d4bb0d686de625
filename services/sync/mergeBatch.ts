// On a new phone every pulled item is new, so new items are inserted with few statements.
import { inArray } from 'drizzle-orm';
import type { ApiPage, ApiRecord, ApiSchemas } from '../api/types';
import { pages, pageTombstones, records, type PageRow } from '../database/schema';
import type { Transaction } from '../journal/types';
import { deletePageRow } from '../pages/pageWrites';
import { enqueuePeriodJobs, getDayPeriod } from '../reflections/periods';
import { mergeServerPage } from './mergePage';
import { mergeServerRecord } from './mergeRecord';

/** Returns the pages that were deleted. */
export async function mergePageBatch(
  transaction: Transaction,
  items: (ApiPage | ApiSchemas['PageTombstone'])[],
): Promise<PageRow[]> {
  const knownIds = await findKnownPageIds(
    transaction,
    items.map(({ id }) => id),
  );
  const newPages: ApiPage[] = [];
  const deletedPages: PageRow[] = [];
  for (const item of items) {
    if (item.isDeleted) {
      const deletedPage = await deletePageRow(transaction, item.id);
      if (deletedPage) deletedPages.push(deletedPage);
    } else if (knownIds.has(item.id)) {
      await mergeServerPage(transaction, item);
    } else {
      newPages.push(item);
    }
  }

  if (newPages.length > 0) {
    await transaction.database.insert(pages).values(newPages);
    const dates = new Set(newPages.map(({ entryDate }) => entryDate));
    await enqueuePeriodJobs(transaction, 'checkPeriod', [...dates].map(getDayPeriod));
  }
  return deletedPages;
}

export async function mergeRecordBatch(
  transaction: Transaction,
  items: ApiRecord[],
): Promise<void> {
  const { database } = transaction;
  for (const kind of new Set(items.map((item) => item.kind))) {
    const kindItems = items.filter((item) => item.kind === kind);
    const insertedRows = await database
      .insert(records)
      .values(kindItems)
      .onConflictDoNothing()
      .returning({ id: records.id });
    if (kind !== 'source') {
      const periods = insertedRows.map(({ id }) => ({ kind, id }));
      await enqueuePeriodJobs(transaction, 'checkPeriod', periods);
    }

    const insertedIds = new Set(insertedRows.map(({ id }) => id));
    for (const item of kindItems) {
      if (!insertedIds.has(item.id)) await mergeServerRecord(transaction, item);
    }
  }
}

async function findKnownPageIds({ database }: Transaction, ids: string[]): Promise<Set<string>> {
  const deletedIds = database
    .select({ id: pageTombstones.id })
    .from(pageTombstones)
    .where(inArray(pageTombstones.id, ids));
  const rows = await database
    .select({ id: pages.id })
    .from(pages)
    .where(inArray(pages.id, ids))
    .unionAll(deletedIds);
  return new Set(rows.map(({ id }) => id));
}
