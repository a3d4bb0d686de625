import { and, eq, inArray, isNull, lt, sum } from 'drizzle-orm';
import { MAX_IMAGE_CACHE_BYTES } from '@/constants/limits';
import { imageFiles, pages, type ImageFile } from '../database/schema';
import type { Journal, Store, Transaction } from '../journal/types';

/** A file is written before its page is committed, so a recent file without a page is in use. */
const MIN_ORPHAN_AGE_MS = 10 * 60_000;
const DELETION_BATCH_SIZE = 20;

const IS_FILE_OF_PAGE = and(
  eq(pages.id, imageFiles.pageId),
  eq(pages.contentHash, imageFiles.contentHash),
);
const IS_ON_SERVER = and(eq(pages.isImageUnsent, false), eq(pages.isUnconfirmed, false));

export async function writeImageFile(
  journal: Journal,
  file: Omit<ImageFile, 'byteCount' | 'usedAt'>,
  envelope: Uint8Array,
): Promise<void> {
  const { clock, fileStore } = journal.dependencies;
  const usage = { byteCount: envelope.length, usedAt: clock.getCurrentTime().getTime() };
  await journal.runSilentTransaction(({ database }) =>
    database
      .insert(imageFiles)
      .values({ ...file, ...usage })
      .onConflictDoUpdate({ target: imageFiles.path, set: usage }),
  );
  await fileStore.writeFile(file.path, envelope);
}

export async function recordImageUse(journal: Journal, path: string): Promise<void> {
  const usedAt = journal.dependencies.clock.getCurrentTime().getTime();
  await journal.runSilentTransaction(({ database }) =>
    database.update(imageFiles).set({ usedAt }).where(eq(imageFiles.path, path)),
  );
}

/**
 * Keeps the files that the server also has under `MAX_IMAGE_CACHE_BYTES`. Full images are evicted
 * before thumbnails, the least recently used first.
 */
export async function trimImageCache(journal: Journal): Promise<void> {
  const [allFiles] = await journal.database
    .select({ byteCount: sum(imageFiles.byteCount) })
    .from(imageFiles);
  if (Number(allFiles?.byteCount) > MAX_IMAGE_CACHE_BYTES) {
    await deleteImageFiles(journal, listExcessPaths);
  }
}

/** Deletes the files of replaced images, and those that a crash left without a page. */
export function deleteOrphanedImages(journal: Journal): Promise<void> {
  const maxUsedAt = journal.dependencies.clock.getCurrentTime().getTime() - MIN_ORPHAN_AGE_MS;
  return deleteImageFiles(journal, async ({ database }) => {
    const files = await database
      .select({ path: imageFiles.path })
      .from(imageFiles)
      .leftJoin(pages, IS_FILE_OF_PAGE)
      .where(and(isNull(pages.id), lt(imageFiles.usedAt, maxUsedAt)))
      .limit(DELETION_BATCH_SIZE);
    return files.map(({ path }) => path);
  });
}

async function listExcessPaths({ database }: Store): Promise<string[]> {
  const [cachedFiles] = await database
    .select({ byteCount: sum(imageFiles.byteCount) })
    .from(imageFiles)
    .innerJoin(pages, and(IS_FILE_OF_PAGE, IS_ON_SERVER));
  const oldestFiles = await database
    .select({ path: imageFiles.path, byteCount: imageFiles.byteCount })
    .from(imageFiles)
    .innerJoin(pages, and(IS_FILE_OF_PAGE, IS_ON_SERVER))
    .orderBy(imageFiles.variant, imageFiles.usedAt)
    .limit(DELETION_BATCH_SIZE);

  const paths: string[] = [];
  let excessByteCount = Number(cachedFiles?.byteCount) - MAX_IMAGE_CACHE_BYTES;
  for (const { path, byteCount } of oldestFiles) {
    if (excessByteCount > 0) paths.push(path);
    excessByteCount -= byteCount;
  }
  return paths;
}

/** Each batch is listed and deleted in one transaction, so no file comes into use in between. */
async function deleteImageFiles(
  journal: Journal,
  listNextPaths: (transaction: Transaction) => Promise<string[]>,
): Promise<void> {
  let deletedCount: number;
  do {
    deletedCount = await journal.runSilentTransaction(async (transaction) => {
      const paths = await listNextPaths(transaction);
      for (const path of paths) await journal.dependencies.fileStore.deleteFile(path);
      await transaction.database.delete(imageFiles).where(inArray(imageFiles.path, paths));
      return paths.length;
    });
  } while (deletedCount === DELETION_BATCH_SIZE);
}
