import { z } from 'zod';
import { readResponse } from '../api/client';
import { readLocalValue, writeLocalValue } from '../database/localValues';
import type { JobDefinition } from '../jobs/jobDefinition';
import { enqueueJob } from '../jobs/jobQueue';
import type { Journal, Transaction } from '../journal/types';
import { deletePageImages } from '../pages/pageImages';
import { deletePageRow } from '../pages/pageWrites';
import { ACCOUNT_TARGET_ID, pullSettings } from '../settings/settings';
import { mergeServerPage } from './mergePage';
import { mergeServerRecord } from './mergeRecord';

interface ChangeFeed<Item> {
  cursorKey: string;
  fetchChanges(cursor?: string): Promise<{ items: Item[]; cursor: string; hasMore: boolean }>;
  mergeItem(transaction: Transaction, item: Item): Promise<void>;
}

export function enqueuePull(transaction: Transaction): Promise<void> {
  return enqueueJob(transaction, 'pull', ACCOUNT_TARGET_ID);
}

/** Records are pulled before pages, so the phone has every page that a pulled mirror quotes. */
export const pullJob: JobDefinition = {
  type: 'pull',
  priority: 'sync',
  requirement: 'network',
  retriesIndefinitely: true,
  async run(journal) {
    const { api } = journal;
    await pullSettings(journal);
    await pullFeed(journal, {
      cursorKey: 'recordCursor',
      fetchChanges: (cursor?: string) =>
        readResponse(api.GET('/records', { params: { query: { cursor } } })),
      mergeItem: mergeServerRecord,
    });
    await pullFeed(journal, {
      cursorKey: 'pageCursor',
      fetchChanges: (cursor?: string) =>
        readResponse(api.GET('/pages', { params: { query: { cursor } } })),
      async mergeItem(transaction, item) {
        if (!item.isDeleted) return mergeServerPage(transaction, item);
        const deletedPage = await deletePageRow(transaction, item.id);
        if (deletedPage) await deletePageImages(journal, deletedPage);
      },
    });
  },
};

/** Each batch commits together with its cursor. */
async function pullFeed<Item>(journal: Journal, feed: ChangeFeed<Item>): Promise<void> {
  const storedCursor = { key: feed.cursorKey, schema: z.string() };
  let hasMore = true;
  while (hasMore) {
    const batch = await feed.fetchChanges(
      (await readLocalValue(journal, storedCursor)) ?? undefined,
    );
    await journal.runTransaction(async (transaction) => {
      for (const item of batch.items) await feed.mergeItem(transaction, item);
      await writeLocalValue(transaction, storedCursor, batch.cursor);
    });
    hasMore = batch.hasMore;
  }
}
