import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import { readResponse } from '../api/client';
import { readLocalValue, writeLocalValue } from '../database/localValues';
import { imageFiles } from '../database/schema';
import { getErrorCode, REJECTION_ERROR_CODES, type ErrorCode } from '../errors';
import type { JobDefinition } from '../jobs/jobDefinition';
import { enqueueJob, isJobCurrent } from '../jobs/jobQueue';
import type { Journal, Transaction } from '../journal/types';
import { readEncryptedImage, type ImageVariant } from '../pages/pageImages';
import { findPageRow } from '../pages/pageRows';
import { sendImages } from './sendImages';

const LAST_REPAIRED_PAGE_ID = { key: 'lastRepairedPageId', schema: z.string() };
/** The page has changed on the server, or the server will not take this phone's copy. */
const SKIPPED_ERROR_CODES: ErrorCode[] = [
  ...REJECTION_ERROR_CODES,
  'page_deleted',
  'version_conflict',
];

export async function enqueueImageRepair(transaction: Transaction): Promise<void> {
  await writeLocalValue(transaction, LAST_REPAIRED_PAGE_ID, null);
  await enqueueJob(transaction, 'repairImages', 'images');
}

/** A restored backup can hold a page without its image. This sends those that the phone has. */
export const repairImagesJob: JobDefinition = {
  type: 'repairImages',
  priority: 'processing',
  requirement: 'entitlement',
  retriesIndefinitely: true,

  async run(journal, job) {
    const lastPageId = (await readLocalValue(journal, LAST_REPAIRED_PAGE_ID)) ?? '';
    const files = await journal.database
      .selectDistinct({ pageId: imageFiles.pageId })
      .from(imageFiles)
      .where(and(eq(imageFiles.variant, 'image'), gt(imageFiles.pageId, lastPageId)))
      .orderBy(imageFiles.pageId);

    for (const { pageId } of files) {
      try {
        await repairPageImages(journal, pageId);
      } catch (error) {
        if (!SKIPPED_ERROR_CODES.includes(getErrorCode(error))) throw error;
      }
      await journal.runSilentTransaction(async (transaction) => {
        if (await isJobCurrent(transaction, job)) {
          await writeLocalValue(transaction, LAST_REPAIRED_PAGE_ID, pageId);
        }
      });
    }
  },
};

async function repairPageImages(journal: Journal, pageId: string): Promise<void> {
  const page = await findPageRow(journal, pageId);
  if (!page || page.isImageUnsent) return;
  const isIntact =
    (await hasServerFile(journal, pageId, 'image')) &&
    (await hasServerFile(journal, pageId, 'thumbnail'));
  if (isIntact) return;

  const image = await readEncryptedImage(journal, page, 'image');
  const thumbnail = await readEncryptedImage(journal, page, 'thumbnail');
  if (image) await sendImages(journal, { ...page, version: null }, image, thumbnail);
}

/** Cancels the download as soon as its status is known. */
async function hasServerFile(
  { api }: Journal,
  id: string,
  variant: ImageVariant,
): Promise<boolean> {
  // On a phone, cancelling an unread body stream does not stop the transfer.
  const controller = new AbortController();
  const options = {
    params: { path: { id } },
    parseAs: 'stream',
    signal: controller.signal,
  } as const;
  try {
    await readResponse(api.GET(`/pages/{id}/${variant}`, options));
    controller.abort();
    return true;
  } catch (error) {
    if (getErrorCode(error) === 'not_found') return false;
    throw error;
  }
}
