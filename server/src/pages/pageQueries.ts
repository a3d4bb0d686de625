import { and, eq, getTableColumns, gt, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../database/client.js';
import { cachePreparedQuery } from '../database/preparedQuery.js';
import { pages, type PageRow } from '../database/schema.js';
import { ApiError } from '../http/errors.js';
import { MAX_PAGES_PER_ENTRY_DATE } from '../limits.js';
import type { Change } from '../sync/writeChange.js';
import type { UploadQuery } from './schemas.js';

const getInsertQuery = cachePreparedQuery((database) => {
  const userId = sql.placeholder('userId');
  const entryDate = sql.placeholder('entryDate');
  return database
    .insert(pages)
    .values({
      userId,
      entryDate,
      id: sql.placeholder('pageId'),
      changeNumber: sql.placeholder('changeNumber'),
      contentHash: sql.placeholder('contentHash'),
      sourceKind: sql.placeholder('sourceKind'),
      createdAt: sql.placeholder('createdAt'),
      imageKey: sql.placeholder('imageKey'),
      status: 'queued',
    })
    .onConflictDoNothing()
    .returning({
      ...getTableColumns(pages),
      // The subquery does not see the row that its own statement inserts.
      otherPageCount: database.$count(pages, matchEntryDate(userId, entryDate)),
    })
    .prepare('insert_page');
});

export async function findPage(
  database: Database | Transaction,
  userId: string,
  pageId: string,
): Promise<PageRow | undefined> {
  const [page] = await database
    .select()
    .from(pages)
    .where(and(eq(pages.userId, userId), eq(pages.id, pageId)));
  return page;
}

/** Like `findPage`, but throws for a missing page or a tombstone. */
export async function getPage(
  database: Database | Transaction,
  userId: string,
  pageId: string,
): Promise<PageRow> {
  const page = await findPage(database, userId, pageId);
  if (!page) throw new ApiError('not_found', `Page ${pageId} does not exist`);
  assertNotDeleted(page);
  return page;
}

export function listChangedPages(
  database: Database,
  userId: string,
  afterChangeNumber: number,
  limit: number,
): Promise<PageRow[]> {
  return database
    .select()
    .from(pages)
    .where(and(eq(pages.userId, userId), gt(pages.changeNumber, afterChangeNumber)))
    .orderBy(pages.changeNumber)
    .limit(limit);
}

export async function listReferencedBlobKeys(
  database: Database,
  userId: string,
): Promise<Set<string | null>> {
  const rows = await database
    .select({ imageKey: pages.imageKey, thumbnailKey: pages.thumbnailKey })
    .from(pages)
    .where(eq(pages.userId, userId));
  return new Set(rows.flatMap(({ imageKey, thumbnailKey }) => [imageKey, thumbnailKey]));
}

/** Takes one round trip. Returns `undefined` if the user has a page with the id or `contentHash`. */
export async function insertPage(
  { transaction, userId, changeNumber }: Change,
  pageId: string,
  query: UploadQuery,
  imageKey: string,
): Promise<PageRow | undefined> {
  const createdAt = new Date(query.createdAt);
  const values = { ...query, createdAt, userId, pageId, changeNumber, imageKey };
  const [page] = await getInsertQuery(transaction).execute(values);
  if (page) assertCountBelowDailyLimit(page.otherPageCount, query.entryDate);
  return page;
}

/** Inserts or updates the page, and stamps it with the change number. */
export async function savePage(
  { transaction, userId, changeNumber }: Change,
  pageId: string,
  values: Partial<PageRow>,
): Promise<PageRow> {
  const [page] = await transaction
    .insert(pages)
    .values({ ...values, userId, id: pageId, changeNumber })
    .onConflictDoUpdate({ target: [pages.userId, pages.id], set: { ...values, changeNumber } })
    .returning();
  if (!page) throw new Error('The upsert into pages returned no row');
  return page;
}

export function assertNotDeleted(page: PageRow): void {
  if (page.isDeleted) throw new ApiError('page_deleted', `Page ${page.id} was deleted`);
}

export async function hasContentHash(
  { transaction, userId }: Change,
  contentHash: string,
): Promise<boolean> {
  const condition = and(eq(pages.userId, userId), eq(pages.contentHash, contentHash));
  return (await transaction.$count(pages, condition)) > 0;
}

export async function assertBelowDailyLimit(change: Change, entryDate: string): Promise<void> {
  const pageCount = await change.transaction.$count(
    pages,
    matchEntryDate(change.userId, entryDate),
  );
  assertCountBelowDailyLimit(pageCount, entryDate);
}

function assertCountBelowDailyLimit(pageCount: number, entryDate: string): void {
  if (pageCount >= MAX_PAGES_PER_ENTRY_DATE) {
    throw new ApiError('daily_page_limit', `entryDate ${entryDate} already has ${pageCount} pages`);
  }
}

function matchEntryDate(
  userId: string | Placeholder,
  entryDate: string | Placeholder,
): SQL | undefined {
  return and(eq(pages.userId, userId), eq(pages.entryDate, entryDate));
}
