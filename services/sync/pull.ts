import { readResponse } from '../api/client';
import { readLocalValue, writeLocalValue, type LocalValue } from '../database/localValues';
import { getErrorCode } from '../errors';
import type { JobDefinition } from '../jobs/jobDefinition';
import { enqueueJob } from '../jobs/jobQueue';
import type { Journal, Transaction } from '../journal/types';
import { deleteOrphanedImages } from '../pages/imageCache';
import { deletePageImages } from '../pages/pageImages';
import { ACCOUNT_TARGET_ID, pullSettings } from '../settings/settings';
import { PAGE_CURSOR, RECORD_CURSOR } from './cursors';
import { mergePageBatch, mergeRecordBatch } from './mergeBatch';
import { finishRecovery, startRecovery } from './recovery';

/** Items for each transaction. Reads and user actions wait while a transaction is open. */
const MERGE_BATCH_SIZE = 20;

interface ChangeFeed<Item> {
  storedCursor: LocalValue<string>;
  fetchChanges(cursor?: string): Promise<{ items: Item[]; cursor: string; hasMore: boolean }>;
  mergeBatch(items: Item[]): Promise<void>;
}

export function enqueuePull(transaction: Transaction): Promise<void> {
  return enqueueJob(transaction, 'pull', ACCOUNT_TARGET_ID);
}

export const pullJob: JobDefinition = {
  type: 'pull',
  priority: 'sync',
  requirement: 'network',
  retriesIndefinitely: true,
  async run(journal) {
    try {
      await pullChanges(journal);
    } catch (error) {
      if (getErrorCode(error) !== 'cursor_expired') throw error;
      await startRecovery(journal);
      await pullChanges(journal);
    }
    await finishRecovery(journal);
    // After the feeds, since only they tell that the server's settings are those of a backup.
    await pullSettings(journal);
    await deleteOrphanedImages(journal);
  },
};

/** Records are pulled before pages, so the phone has every page that a pulled mirror quotes. */
async function pullChanges(journal: Journal): Promise<void> {
  const { api, runTransaction } = journal;
  await pullFeed(journal, {
    storedCursor: RECORD_CURSOR,
    fetchChanges: (cursor?: string) =>
      readResponse(api.GET('/records', { params: { query: { cursor } } })),
    mergeBatch: (items) => runTransaction((transaction) => mergeRecordBatch(transaction, items)),
  });
  await pullFeed(journal, {
    storedCursor: PAGE_CURSOR,
    fetchChanges: (cursor?: string) =>
      readResponse(api.GET('/pages', { params: { query: { cursor } } })),
    async mergeBatch(items) {
      const deletedPages = await runTransaction((transaction) =>
        mergePageBatch(transaction, items),
      );
      for (const page of deletedPages) await deletePageImages(journal, page);
    },
  });
}

/** The cursor is stored after its items. Merging an item twice changes nothing. */
async function pullFeed<Item>(journal: Journal, feed: ChangeFeed<Item>): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const cursor = await readLocalValue(journal, feed.storedCursor);
    const changes = await feed.fetchChanges(cursor ?? undefined);
    for (let index = 0; index < changes.items.length; index += MERGE_BATCH_SIZE) {
      await feed.mergeBatch(changes.items.slice(index, index + MERGE_BATCH_SIZE));
    }
    if (changes.cursor !== cursor) {
      await journal.runSilentTransaction((transaction) =>
        writeLocalValue(transaction, feed.storedCursor, changes.cursor),
      );
    }
    hasMore = changes.hasMore;
  }
}
