import type { PageRow } from '../database/schema.js';
import type { Dependencies } from '../dependencies.js';
import { writeChange } from '../sync/writeChange.js';
import { findPage, savePage } from './pageQueries.js';

const TOMBSTONE: Omit<PageRow, 'userId' | 'id' | 'changeNumber' | 'version'> = {
  isDeleted: true,
  entryDate: null,
  contentHash: null,
  sourceKind: null,
  createdAt: null,
  status: null,
  errorCode: null,
  transcript: null,
  imageKey: null,
  thumbnailKey: null,
};

/** Leaves a permanent tombstone, also for an unknown id, so that a late upload is rejected. */
export async function deletePage(
  { database, blobStore }: Dependencies,
  userId: string,
  pageId: string,
): Promise<void> {
  const deletedPage = await writeChange(database, userId, async (change) => {
    const page = await findPage(change.transaction, userId, pageId);
    await savePage(change, pageId, TOMBSTONE);
    return page;
  });
  await blobStore.deleteBlobs([deletedPage?.imageKey, deletedPage?.thumbnailKey]);
}
