import { and, between, count, eq, isNotNull, isNull, or, type SQL } from 'drizzle-orm';
import { MAX_PAGES_PER_ENTRY_DATE } from '@/constants/limits';
import { getDayRange, type DateRange, type IsoDate } from '@/utils/dates';
import { pages, pageTombstones, type PageRow } from '../database/schema';
import { AppError } from '../errors';
import type { Store } from '../journal/types';

export const PAGE_ORDER = [pages.entryDate, pages.createdAt, pages.id];

/** Excludes pages that are undated, and pages that are blocked before their upload. */
export function matchPagesInRange({ firstDate, lastDate }: DateRange): SQL | undefined {
  return and(
    between(pages.entryDate, firstDate, lastDate),
    eq(pages.isUndated, false),
    or(isNull(pages.blockReason), isNotNull(pages.version)),
  );
}

export function listPageRows({ database }: Store, dateRange: DateRange): Promise<PageRow[]> {
  return database
    .select()
    .from(pages)
    .where(matchPagesInRange(dateRange))
    .orderBy(...PAGE_ORDER);
}

export async function listPageIds({ database }: Store, dateRange: DateRange): Promise<string[]> {
  const rows = await database
    .select({ id: pages.id })
    .from(pages)
    .where(matchPagesInRange(dateRange))
    .orderBy(...PAGE_ORDER);
  return rows.map(({ id }) => id);
}

export async function findPageRow(
  { database }: Store,
  pageId: string,
): Promise<PageRow | undefined> {
  const [page] = await database.select().from(pages).where(eq(pages.id, pageId));
  return page;
}

export async function getPageRow(store: Store, pageId: string): Promise<PageRow> {
  const page = await findPageRow(store, pageId);
  if (!page) throw new AppError('page_deleted', `Page ${pageId} does not exist`);
  return page;
}

export async function isPageDeleted({ database }: Store, pageId: string): Promise<boolean> {
  const rows = await database.select().from(pageTombstones).where(eq(pageTombstones.id, pageId));
  return rows.length > 0;
}

export async function hasContentHash(store: Store, contentHash: string): Promise<boolean> {
  return (await countPages(store, eq(pages.contentHash, contentHash))) > 0;
}

export async function isEntryDateFull(store: Store, entryDate: IsoDate): Promise<boolean> {
  const pageCount = await countPages(store, matchPagesInRange(getDayRange(entryDate)));
  return pageCount >= MAX_PAGES_PER_ENTRY_DATE;
}

export async function assertDateHasCapacity(store: Store, entryDate: IsoDate): Promise<void> {
  if (await isEntryDateFull(store, entryDate)) {
    throw new AppError('daily_page_limit', `entryDate ${entryDate} has reached its page limit`);
  }
}

export async function countPages({ database }: Store, condition?: SQL): Promise<number> {
  const [row] = await database.select({ pageCount: count() }).from(pages).where(condition);
  return row?.pageCount ?? 0;
}
