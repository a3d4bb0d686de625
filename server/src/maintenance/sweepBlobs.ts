import type { Dependencies } from '../dependencies.js';
import { UNREFERENCED_BLOB_RETENTION_MS } from '../limits.js';
import { listReferencedBlobKeys } from '../pages/pageQueries.js';

/**
 * Deletes the blobs that no page has referred to for `UNREFERENCED_BLOB_RETENTION_MS`. The period
 * starts when a sweep first finds a blob unreferenced, not when the blob was written, so starting
 * on an old backup or on the wrong database deletes nothing at once.
 */
export async function sweepBlobs(dependencies: Dependencies, signal?: AbortSignal): Promise<void> {
  for (const userId of await dependencies.blobStore.listUserIds()) {
    if (signal?.aborted) return;
    await sweepUserBlobs(dependencies, userId);
  }
}

async function sweepUserBlobs(
  { database, blobStore, getCurrentTime }: Dependencies,
  userId: string,
): Promise<void> {
  const blobs = await blobStore.listBlobs(userId);
  const referencedKeys = await listReferencedBlobKeys(database, userId);
  const currentTime = getCurrentTime();

  for (const { key, markedAt } of blobs) {
    if (referencedKeys.has(key)) {
      if (markedAt) await blobStore.unmarkBlob(key);
    } else if (!markedAt) {
      await blobStore.markBlob(key, currentTime);
    } else if (currentTime.getTime() - markedAt.getTime() >= UNREFERENCED_BLOB_RETENTION_MS) {
      await blobStore.deleteBlobs([key]);
      await blobStore.unmarkBlob(key);
    }
  }
}
