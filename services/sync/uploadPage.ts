import type { ApiPage } from '../api/types';
import { encryptFile } from '../crypto/envelope';
import type { BlockReason, PageRow } from '../database/schema';
import { getErrorCode, REJECTION_ERROR_CODES, type ErrorCode } from '../errors';
import type { JobDefinition } from '../jobs/jobDefinition';
import { isJobCurrent } from '../jobs/jobQueue';
import type { Journal, Transaction } from '../journal/types';
import { trimImageCache } from '../pages/imageCache';
import { getLostImageHash, readEncryptedImage } from '../pages/pageImages';
import { findPageRow, getPageRow } from '../pages/pageRows';
import { enqueuePageJob, updatePageRow } from '../pages/pageWrites';
import { mergeServerPage } from './mergePage';
import { enqueuePull } from './pull';
import { sendImages } from './sendImages';

export const uploadPageJob: JobDefinition = {
  type: 'uploadPage',
  priority: 'processing',
  requirement: 'entitlement',
  retriesIndefinitely: true,
  // A pending deletion may free the content hash or the daily limit that this upload needs.
  waitsForAll: ['deletePage'],

  async run(journal, job) {
    const page = await findPageRow(journal, job.targetId);
    if (!page?.isImageUnsent) return;
    try {
      await uploadPage(journal, page);
    } catch (error) {
      const errorCode = getErrorCode(error);
      const blockReason = getBlockReason(errorCode);
      if (blockReason) {
        return journal.runTransaction(async (transaction) => {
          if (!(await isJobCurrent(transaction, job))) return;
          await updatePageRow(transaction, await getPageRow(transaction, page.id), { blockReason });
          await enqueuePull(transaction);
        });
      }
      if (errorCode === 'page_deleted' || errorCode === 'version_conflict') {
        await journal.runTransaction(enqueuePull);
      }
      throw error;
    }
  },
};

function getBlockReason(errorCode: ErrorCode): BlockReason | null {
  if (errorCode === 'duplicate_page' || errorCode === 'daily_page_limit') return errorCode;
  return REJECTION_ERROR_CODES.includes(errorCode) ? 'upload_rejected' : null;
}

async function uploadPage(journal: Journal, page: PageRow): Promise<void> {
  const image = await readEncryptedImage(journal, page, 'image');
  const thumbnail = await readEncryptedImage(journal, page, 'thumbnail');
  if (image) {
    const serverPage = await sendImages(journal, page, image, thumbnail);
    await journal.runTransaction((transaction) => recordUpload(transaction, serverPage));
    await trimImageCache(journal);
    return;
  }

  // The server stores text only for a page that it has, so a page without its image is still sent.
  const serverPage = page.version === null ? await sendEmptyImage(journal, page, thumbnail) : null;
  await journal.runTransaction(async (transaction) => {
    await recordLostImage(transaction, page);
    if (serverPage) await mergeServerPage(transaction, serverPage);
  });
}

async function sendEmptyImage(
  journal: Journal,
  page: PageRow,
  thumbnail: Uint8Array | null,
): Promise<ApiPage> {
  const { dependencies, keys } = journal;
  const name = { kind: 'image', id: page.id } as const;
  const image = await encryptFile(dependencies.imageCipher, keys, name, new Uint8Array());
  const contentHash = getLostImageHash(keys, page.id);
  return sendImages(journal, { ...page, contentHash }, image, thumbnail);
}

/** The image counts as sent only if it has not been replaced since the request. */
async function recordUpload(transaction: Transaction, serverPage: ApiPage): Promise<void> {
  const sentPage = await findPageRow(transaction, serverPage.id);
  if (!sentPage) return;
  const isImageUnsent = sentPage.contentHash !== serverPage.contentHash;
  await updatePageRow(transaction, sentPage, { isImageUnsent });
  await mergeServerPage(transaction, serverPage);

  const page = await getPageRow(transaction, serverPage.id);
  const needsRecognition = page.status === 'queued' || page.transcript === null;
  if (needsRecognition && !isImageUnsent) await enqueuePageJob(transaction, 'recognizePage', page);
}

/** If the server has an image, the response to the status push restores its `contentHash`. */
async function recordLostImage(transaction: Transaction, sentPage: PageRow): Promise<void> {
  const page = await findPageRow(transaction, sentPage.id);
  if (page?.contentHash !== sentPage.contentHash) return;
  const isUnreadable = page.transcript === null && page.version === null;
  await updatePageRow(transaction, page, {
    contentHash: getLostImageHash(transaction.keys, page.id),
    isImageUnsent: false,
    isStatusUnsent: true,
    ...(isUnreadable && { status: 'failed', errorCode: 'image_missing' }),
  });
}
