import { readResponse } from '../api/client';
import type { ApiPage } from '../api/types';
import type { PageRow } from '../database/schema';
import { getErrorCode } from '../errors';
import type { JobDefinition } from '../jobs/jobDefinition';
import type { Journal, Transaction } from '../journal/types';
import { findPageRow } from '../pages/pageRows';
import { hasUnsentFields, updatePageRow } from '../pages/pageWrites';
import { mergeServerPage } from './mergePage';
import { enqueuePull } from './pull';
import { resendPage } from './resend';

export const pushPageJob: JobDefinition = {
  type: 'pushPage',
  priority: 'sync',
  requirement: 'network',
  retriesIndefinitely: true,
  // Only a pull detects a restored backup, whose older date a push would take for a change.
  waitsForAll: ['deletePage', 'pull'],

  async run(journal, job) {
    const page = await findPageRow(journal, job.targetId);
    if (!page || page.version === null || !hasUnsentFields(page)) return;
    try {
      const serverPage = await sendUnsentFields(journal, page);
      await journal.runTransaction((transaction) => recordPush(transaction, serverPage));
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode === 'version_conflict' || errorCode === 'page_deleted') {
        // Merging the server's copy queues this job again if anything is left to send.
        await journal.runTransaction(enqueuePull);
      } else if (errorCode === 'daily_page_limit') {
        await journal.runTransaction((transaction) => discardEntryDate(transaction, page));
      } else if (errorCode === 'not_found') {
        await journal.runTransaction(async (transaction) => {
          await resendPage(transaction, page.id);
          await enqueuePull(transaction);
        });
      } else {
        throw error;
      }
    }
  },
};

function sendUnsentFields({ api }: Journal, page: PageRow): Promise<ApiPage> {
  const { id, entryDate, status, errorCode, transcript, version } = page;
  const body = {
    ...(page.isEntryDateUnsent && { entryDate }),
    ...(page.isStatusUnsent && { status, errorCode }),
    ...(page.isTranscriptUnsent && transcript && { transcript, baseVersion: version ?? 0 }),
  };
  return readResponse(api.PATCH('/pages/{id}', { params: { path: { id } }, body }));
}

/** A field counts as sent only if it has not changed since the request. */
async function recordPush(transaction: Transaction, serverPage: ApiPage): Promise<void> {
  const page = await findPageRow(transaction, serverPage.id);
  // A pull that completed before the response has merged a later copy and queued another push.
  if (!page || serverPage.changeNumber < page.changeNumber) return;

  const hasNewStatus = page.status !== serverPage.status || page.errorCode !== serverPage.errorCode;
  await updatePageRow(transaction, page, {
    isEntryDateUnsent: page.isEntryDateUnsent && page.entryDate !== serverPage.entryDate,
    isStatusUnsent: page.isStatusUnsent && hasNewStatus,
    isTranscriptUnsent: page.isTranscriptUnsent && page.transcript !== serverPage.transcript,
  });
  await mergeServerPage(transaction, serverPage);
}

/** The next push omits the rejected date, and its response restores the server's date. */
async function discardEntryDate(transaction: Transaction, sentPage: PageRow): Promise<void> {
  const page = await findPageRow(transaction, sentPage.id);
  if (page?.entryDate !== sentPage.entryDate) return;
  await updatePageRow(transaction, page, {
    isEntryDateUnsent: false,
    isStatusUnsent: true,
    blockReason: 'daily_page_limit',
  });
}
