import { isReadable } from '../crypto/envelope';
import type { PageRow } from '../database/schema';
import { rescheduleJob } from '../jobs/jobQueue';
import type { Journal, Transaction } from '../journal/types';
import { assertDateHasCapacity, findPageRow } from './pageRows';
import { isStalled } from './pageState';
import { listPendingPages, type PageSummary } from './pageViews';
import { enqueuePageJob, updatePageRow } from './pageWrites';
import { decryptTranscript } from './transcript';

export type ReprocessOutcome = 'queued' | 'confirmationRequired';

/** Repeats the step at which the page stalled, unless that would replace an edited text. */
export function retryPage(
  journal: Journal,
  summary: PageSummary,
): Promise<ReprocessOutcome | undefined> {
  return journal.runTransaction((transaction) => enqueueRetry(transaction, summary));
}

/** Does `retryPage` for every stalled page. */
export async function retryStalledPages(journal: Journal): Promise<{ skippedCount: number }> {
  const stalledPages = (await listPendingPages(journal)).filter(({ state }) => isStalled(state));
  return journal.runTransaction(async (transaction) => {
    let skippedCount = 0;
    for (const summary of stalledPages) {
      if ((await enqueueRetry(transaction, summary)) === 'confirmationRequired') skippedCount += 1;
    }
    return { skippedCount };
  });
}

/** Returns undefined for a page that was deleted after `summary` was read. */
async function enqueueRetry(
  transaction: Transaction,
  summary: PageSummary,
): Promise<ReprocessOutcome | undefined> {
  const page = await findPageRow(transaction, summary.id);
  if (!page) return undefined;
  if (summary.job) {
    await rescheduleJob(transaction, summary.job, { runAt: 0, attemptCount: 0, errorCode: null });
  } else if (page.blockReason === 'upload_rejected') {
    await enqueueUpload(transaction, page);
  } else {
    return enqueueRecognition(transaction, page, false);
  }
  return 'queued';
}

export async function enqueueRecognition(
  transaction: Transaction,
  page: PageRow,
  replacesEdit: boolean,
): Promise<ReprocessOutcome> {
  const transcript = decryptTranscript(transaction.keys, page);
  if (isReadable(transcript) && transcript.editedByUser && !replacesEdit)
    return 'confirmationRequired';

  if (page.isImageUnsent && !page.isUndated) {
    // The upload of a `queued` page ends by queueing its recognition.
    await enqueueUpload(transaction, page, { status: 'queued', errorCode: null });
  } else {
    await enqueuePageJob(transaction, 'recognizePage', page);
  }
  return 'queued';
}

async function enqueueUpload(
  transaction: Transaction,
  page: PageRow,
  changes?: Partial<PageRow>,
): Promise<void> {
  const isOutsideItsDay = page.blockReason !== null && page.version === null;
  if (isOutsideItsDay) await assertDateHasCapacity(transaction, page.entryDate);
  await updatePageRow(transaction, page, { ...changes, blockReason: null });
  await enqueuePageJob(transaction, 'uploadPage', page);
}
