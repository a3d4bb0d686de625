import type { ApiPage } from '../api/types';
import { isReadable, UNREADABLE } from '../crypto/envelope';
import type { JournalKeys } from '../crypto/keys';
import { pages, type PageRow } from '../database/schema';
import { cancelJobs } from '../jobs/jobQueue';
import type { Transaction } from '../journal/types';
import { findPageRow, isPageDeleted } from '../pages/pageRows';
import { updatePageRow } from '../pages/pageWrites';
import { decryptTranscript, encryptTranscript } from '../pages/transcript';
import { enqueueDayCheck } from '../reflections/periods';
import { mergeTranscripts } from './mergeTranscripts';

/** Takes each field of the server's copy unless this phone has an unsent change to that field. */
export async function mergeServerPage(
  transaction: Transaction,
  serverPage: ApiPage,
): Promise<void> {
  const page = await findPageRow(transaction, serverPage.id);
  if (!page) {
    if (await isPageDeleted(transaction, serverPage.id)) return;
    await transaction.database.insert(pages).values(serverPage);
    await enqueueDayCheck(transaction, serverPage.entryDate);
    return;
  }
  if (serverPage.changeNumber <= page.changeNumber) return;

  const { changeNumber, createdAt, contentHash, entryDate, status, errorCode } = serverPage;
  const mergedPage = await updatePageRow(transaction, page, {
    changeNumber,
    createdAt,
    ...(!page.isImageUnsent && { contentHash }),
    ...(!page.isEntryDateUnsent && { entryDate }),
    ...(!page.isStatusUnsent && { status, errorCode }),
    ...mergeTranscriptFields(transaction.keys, page, serverPage),
  });

  const hasNewContent =
    mergedPage.transcript !== page.transcript || mergedPage.contentHash !== page.contentHash;
  if (hasNewContent) await cancelJobs(transaction, ['recognizePage'], page.id);
}

function mergeTranscriptFields(
  keys: JournalKeys,
  page: PageRow,
  serverPage: ApiPage,
): Partial<PageRow> {
  const { version } = serverPage;
  const serverFields = { version, transcript: serverPage.transcript, isTranscriptUnsent: false };
  if (!page.isTranscriptUnsent || page.transcript === serverPage.transcript) return serverFields;

  const localTranscript = decryptTranscript(keys, page);
  const serverTranscript = decryptTranscript(keys, serverPage);
  // Keeping the old version makes the server reject the push, so neither text is overwritten.
  if (serverTranscript === UNREADABLE) return {};
  if (serverTranscript === null) return { version };
  if (!isReadable(localTranscript)) return serverFields;

  const mergedTranscript = mergeTranscripts(localTranscript, serverTranscript);
  if (mergedTranscript === serverTranscript) return serverFields;
  if (mergedTranscript === localTranscript) return { version };
  return { version, transcript: encryptTranscript(keys, page.id, mergedTranscript) };
}
