import { desc, sql } from 'drizzle-orm';
import { pages, type PageRow } from '../database/schema';
import type { Store } from '../journal/types';
import { PAGE_ORDER } from '../pages/pageRows';

const BATCH_ROW_COUNT = 100;
/** This many base64 characters cover the format version and the random nonce of an envelope. */
const REVISION_LENGTH = 18;

export interface SearchRow extends Pick<
  PageRow,
  'id' | 'entryDate' | 'createdAt' | 'contentHash' | 'isUndated' | 'transcript'
> {
  /** Changes whenever the transcript is written. */
  revision: string | null;
}

/** Returns the next batch of pages after `previousRow`, newest first. */
export function listSearchRows({ database }: Store, previousRow?: SearchRow): Promise<SearchRow[]> {
  const { id, entryDate, createdAt, contentHash, isUndated, transcript } = pages;
  const revision = sql<string | null>`substr(${transcript}, 1, ${REVISION_LENGTH})`;
  const isOlder =
    previousRow &&
    sql`${PAGE_ORDER} < ${[previousRow.entryDate, previousRow.createdAt, previousRow.id]}`;
  return database
    .select({ id, entryDate, createdAt, contentHash, isUndated, transcript, revision })
    .from(pages)
    .where(isOlder)
    .orderBy(...PAGE_ORDER.map(desc))
    .limit(BATCH_ROW_COUNT);
}
