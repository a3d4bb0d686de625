import { BYTES_BODY_OPTIONS, readResponse } from '../api/client';
import { UNREADABLE } from '../crypto/envelope';
import type { JobDefinition } from '../jobs/jobDefinition';
import { completeJob, isJobCurrent } from '../jobs/jobQueue';
import { assignBatchDates } from './batchDates';
import { loadPageImage } from './pageImages';
import { findPageRow, getPageRow } from './pageRows';
import { updatePageRow } from './pageWrites';
import { decryptTranscript, EMPTY_TRANSCRIPT, encryptTranscript } from './transcript';

/** An edit, a deletion or a new image cancels this job, and its result is then discarded. */
export const recognizePageJob: JobDefinition = {
  type: 'recognizePage',
  priority: 'processing',
  requirement: 'entitlement',
  retriesIndefinitely: false,

  async run(journal, job) {
    const queuedPage = await findPageRow(journal, job.targetId);
    if (!queuedPage) return;
    const body = await loadPageImage(journal, queuedPage, 'image');
    const query = {
      languages: journal.settings.getState().languages.join(','),
      dateOrder: journal.dependencies.locale.getRegionalFormat().dateOrder,
    };
    const recognition = await readResponse(
      journal.api.POST('/process', { ...BYTES_BODY_OPTIONS, params: { query }, body }),
    );

    await journal.runTransaction(async (transaction) => {
      if (!(await isJobCurrent(transaction, job))) return;
      const page = await getPageRow(transaction, job.targetId);
      const previousTranscript = decryptTranscript(journal.keys, page) ?? EMPTY_TRANSCRIPT;
      if (previousTranscript === UNREADABLE) return;

      // Edits that await the user's choice outlast a new reading.
      const conflictingTexts = previousTranscript.conflictingTexts.filter(
        (text) => text !== recognition.text,
      );
      const transcript = encryptTranscript(journal.keys, page.id, {
        ...recognition,
        editedByUser: conflictingTexts.length > 0,
        editIds: previousTranscript.editIds,
        conflictingTexts,
      });
      await completeJob(transaction, job);
      await updatePageRow(transaction, page, {
        transcript,
        status: 'done',
        errorCode: null,
        blockReason: page.isUndated ? null : page.blockReason,
        isTranscriptUnsent: true,
        isStatusUnsent: true,
      });
      await assignBatchDates(
        transaction,
        page.batchId,
        journal.dependencies.clock.getCurrentTime(),
      );
    });
  },

  // The failure moves from the job to the page, where other phones can see it.
  async recordFailure(transaction, { job, errorCode, failedAt }) {
    const page = await getPageRow(transaction, job.targetId);
    await completeJob(transaction, job);
    await updatePageRow(transaction, page, { status: 'failed', errorCode, isStatusUnsent: true });
    await assignBatchDates(transaction, page.batchId, failedAt);
  },
};
