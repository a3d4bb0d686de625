import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../database/client.js';
import { pages, type PageRow } from '../database/schema.js';
import { ApiError } from '../http/errors.js';
import { MAX_PAGES_PER_ENTRY_DATE } from '../limits.js';
import type { Change } from '../sync/writeChange.js';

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

export async function assertUniqueContent(change: Change, contentHash: string): Promise<void> {
  if ((await countPages(change, eq(pages.contentHash, contentHash))) > 0) {
    throw new ApiError('duplicate_page', 'Another page has the same contentHash');
  }
}

export async function assertBelowDailyLimit(change: Change, entryDate: string): Promise<void> {
  if ((await countPages(change, eq(pages.entryDate, entryDate))) >= MAX_PAGES_PER_ENTRY_DATE) {
    throw new ApiError(
      'daily_page_limit',
      `entryDate ${entryDate} already has ${MAX_PAGES_PER_ENTRY_DATE} pages`,
    );
  }
}

function countPages({ transaction, userId }: Change, condition: SQL): Promise<number> {
  return transaction.$count(pages, and(eq(pages.userId, userId), condition));
}
