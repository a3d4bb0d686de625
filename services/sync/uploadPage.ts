import { BYTES_BODY_OPTIONS, readResponse } from '../api/client';
import type { ApiPage } from '../api/types';
import type { PageRow } from '../database/schema';
import { AppError, getErrorCode } from '../errors';
import type { JobDefinition } from '../jobs/jobDefinition';
import { isJobCurrent } from '../jobs/jobQueue';
import type { Journal, Transaction } from '../journal/types';
import { readEncryptedImage } from '../pages/pageImages';
import { findPageRow, getPageRow } from '../pages/pageRows';
import { enqueuePageJob, updatePageRow } from '../pages/pageWrites';
import { mergeServerPage } from './mergePage';
import { enqueuePull } from './pull';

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
      const serverPage = await sendImages(journal, page);
      await journal.runTransaction((transaction) => recordUpload(transaction, serverPage));
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode === 'duplicate_page' || errorCode === 'daily_page_limit') {
        return journal.runTransaction(async (transaction) => {
          if (!(await isJobCurrent(transaction, job))) return;
          const rejectedPage = await getPageRow(transaction, page.id);
          await updatePageRow(transaction, rejectedPage, { blockReason: errorCode });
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

async function sendImages(journal: Journal, page: PageRow): Promise<ApiPage> {
  const { id, entryDate, contentHash, sourceKind, createdAt, version } = page;
  const image = await readEncryptedImage(journal, page, 'image');
  const thumbnail = await readEncryptedImage(journal, page, 'thumbnail');
  if (!image) throw new AppError('image_missing', `Page ${id} has no local image file`);

  const path = { id };
  const query = {
    entryDate,
    contentHash,
    sourceKind,
    createdAt,
    baseVersion: version ?? undefined,
  };
  const serverPage = await readResponse(
    journal.api.PUT('/pages/{id}', { ...BYTES_BODY_OPTIONS, params: { path, query }, body: image }),
  );
  if (thumbnail) {
    const options = { ...BYTES_BODY_OPTIONS, params: { path }, body: thumbnail };
    await readResponse(journal.api.PUT('/pages/{id}/thumbnail', options));
  }
  return serverPage;
}

async function recordUpload(transaction: Transaction, serverPage: ApiPage): Promise<void> {
  await mergeServerPage(transaction, serverPage);
  const page = await findPageRow(transaction, serverPage.id);
  if (page?.contentHash !== serverPage.contentHash) return;
  await updatePageRow(transaction, page, { isImageUnsent: false });
  if (page.status === 'queued') await enqueuePageJob(transaction, 'recognizePage', page);
}
