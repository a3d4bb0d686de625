import type { ApiRecord } from '../api/types';
import { records } from '../database/schema';
import { enqueueJob } from '../jobs/jobQueue';
import type { Transaction } from '../journal/types';
import { findPageRow } from '../pages/pageRows';
import { enqueuePageJob, updatePageRow } from '../pages/pageWrites';
import { formatRecordKey, matchRecord } from '../records/records';
import { enqueuePeriodJob } from '../reflections/periods';

/** Queues a page that the server no longer has. Its upload then queues the push of its text. */
export async function resendPage(transaction: Transaction, pageId: string): Promise<void> {
  const page = await findPageRow(transaction, pageId);
  if (!page) return;
  const hasTranscript = page.transcript !== null;
  await updatePageRow(transaction, page, {
    version: null,
    changeNumber: 0,
    blockReason: null,
    isUnconfirmed: false,
    isImageUnsent: true,
    isTranscriptUnsent: hasTranscript,
    // Without a transcript, another phone may hold a later status.
    isStatusUnsent: hasTranscript,
  });
  await enqueuePageJob(transaction, 'uploadPage', page);
}

/** Queues this phone's copy of a record to replace `serverCopy`, which is older. */
export async function resendRecord(
  transaction: Transaction,
  serverCopy: Omit<ApiRecord, 'isDeleted'>,
): Promise<void> {
  const { kind, id, version, ciphertext } = serverCopy;
  await transaction.database
    .update(records)
    .set({ version, baseCiphertext: ciphertext, isUnsent: true, isUnconfirmed: false })
    .where(matchRecord(serverCopy));
  if (kind === 'source') await enqueueJob(transaction, 'pushRecord', formatRecordKey(serverCopy));
  else await enqueuePeriodJob(transaction, 'pushRecord', { kind, id });
}
