import type { Readable } from 'node:stream';
import { assertAccountExists } from '../account/deleteAccount.js';
import type { PageRow } from '../database/schema.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import {
  assertBaseVersion,
  getNextVersion,
  writeChange,
  type Change,
} from '../sync/writeChange.js';
import {
  assertNotDeleted,
  findPage,
  getPage,
  hasContentHash,
  insertPage,
  savePage,
} from './pageQueries.js';
import type { UploadQuery } from './schemas.js';

interface Upload {
  userId: string;
  pageId: string;
  content: Readable;
}

interface BlobAttachment {
  page: PageRow;
  unreferencedKeys: (string | null)[];
}

/**
 * Creates the page or replaces its image. Repeating an upload changes nothing, unless the stored
 * blob is missing after a backup restore: then the page refers to the new blob.
 */
export function uploadImage(
  dependencies: Dependencies,
  upload: Upload,
  query: UploadQuery,
): Promise<PageRow> {
  return storeBlob(dependencies, upload, async (change, imageKey) => {
    const newPage = await insertPage(change, upload.pageId, query, imageKey);
    if (newPage) return { page: newPage, unreferencedKeys: [] };

    const storedPage = await findPage(change.transaction, upload.userId, upload.pageId);
    if (!storedPage) throw createDuplicateError();
    assertNotDeleted(storedPage);
    if (storedPage.contentHash === query.contentHash) {
      if (storedPage.imageKey && (await dependencies.blobStore.hasBlob(storedPage.imageKey))) {
        return { page: storedPage, unreferencedKeys: [imageKey] };
      }
      return { page: await savePage(change, upload.pageId, { imageKey }), unreferencedKeys: [] };
    }
    const page = await replaceImage(change, storedPage, query, imageKey);
    return { page, unreferencedKeys: [storedPage.imageKey, storedPage.thumbnailKey] };
  });
}

export async function uploadThumbnail(dependencies: Dependencies, upload: Upload): Promise<void> {
  await storeBlob(dependencies, upload, async (change, thumbnailKey) => {
    const storedPage = await getPage(change.transaction, upload.userId, upload.pageId);
    const page = await savePage(change, upload.pageId, { thumbnailKey });
    return { page, unreferencedKeys: [storedPage.thumbnailKey] };
  });
}

/** The blob is durable before `attachBlob` commits the row that refers to it. */
async function storeBlob(
  { database, blobStore }: Dependencies,
  { userId, content }: Upload,
  attachBlob: (change: Change, key: string) => Promise<BlobAttachment>,
): Promise<PageRow> {
  let writtenKey: string | undefined;
  try {
    const key = await blobStore.writeBlob(userId, content, () =>
      assertAccountExists(database, userId),
    );
    writtenKey = key;
    const attachment = await writeChange(database, userId, (change) => attachBlob(change, key));
    await blobStore.deleteBlobs(attachment.unreferencedKeys);
    return attachment.page;
  } catch (error) {
    // After any other error the transaction may have committed, so the blob has to stay.
    if (error instanceof ApiError) {
      const isAccountDeleted = error.code === 'unauthorized';
      await (isAccountDeleted
        ? blobStore.deleteUserBlobs(userId)
        : blobStore.deleteBlobs([writtenKey]));
    }
    throw error;
  }
}

async function replaceImage(
  change: Change,
  page: PageRow,
  { contentHash, baseVersion }: UploadQuery,
  imageKey: string,
): Promise<PageRow> {
  assertBaseVersion(baseVersion, page.version);
  if (await hasContentHash(change, contentHash)) throw createDuplicateError();
  const version = getNextVersion(change, page.version);
  return savePage(change, page.id, { contentHash, imageKey, thumbnailKey: null, version });
}

function createDuplicateError(): ApiError {
  return new ApiError('duplicate_page', 'Another page has the same contentHash');
}
