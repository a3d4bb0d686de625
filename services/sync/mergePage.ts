import type { ApiPage } from '../api/types';
import { isReadable, UNREADABLE } from '../crypto/envelope';
import type { JournalKeys } from '../crypto/keys';
import type { PageRow } from '../database/schema';
import { cancelJobs, enqueueJob } from '../jobs/jobQueue';
import type { Transaction } from '../journal/types';
import { getLostImageHash } from '../pages/pageImages';
import { findPageRow, isPageDeleted } from '../pages/pageRows';
import { enqueuePageJob, updatePageRow } from '../pages/pageWrites';
import { decryptTranscript, encryptTranscript } from '../pages/transcript';
import { includesEdits, mergeTranscripts } from './mergeTranscripts';

/**
 * Merges the server's copy of a page that this phone has or has deleted. Takes each field unless
 * this phone has an unsent change to it, or a change that the server has lost.
 */
export async function mergeServerPage(
  transaction: Transaction,
  serverPage: ApiPage,
): Promise<void> {
  const { id, changeNumber, createdAt, contentHash, entryDate } = serverPage;
  const storedPage = await findPageRow(transaction, id);
  if (!storedPage) {
    if (await isPageDeleted(transaction, id)) await enqueueJob(transaction, 'deletePage', id);
    return;
  }
  if (changeNumber <= storedPage.changeNumber && !storedPage.isUnconfirmed) return;

  const lostChanges = findLostChanges(transaction.keys, storedPage, serverPage);
  const page = { ...storedPage, ...lostChanges };
  const transcriptFields = mergeTranscriptFields(transaction.keys, page, serverPage);
  const hasNewText = { ...page, ...transcriptFields }.transcript !== page.transcript;
  const mergedPage = await updatePageRow(transaction, storedPage, {
    ...lostChanges,
    changeNumber,
    createdAt,
    isUnconfirmed: false,
    // The server has the page, so what blocked its first upload no longer applies.
    ...(page.version === null && { blockReason: null }),
    ...(!page.isImageUnsent && { contentHash }),
    ...(!page.isEntryDateUnsent && { entryDate }),
    ...mergeStatusFields(page, serverPage, hasNewText),
    ...transcriptFields,
  });

  const hasNewContent = hasNewText || mergedPage.contentHash !== page.contentHash;
  if (hasNewContent) await cancelJobs(transaction, ['recognizePage'], id);
  if (mergedPage.isImageUnsent && mergedPage.blockReason === null) {
    await enqueuePageJob(transaction, 'uploadPage', mergedPage);
  }
}

/** Returns the unsent flags of the changes that the server had before a backup restore. */
function findLostChanges(keys: JournalKeys, page: PageRow, serverPage: ApiPage): Partial<PageRow> {
  const isServerCopyOlder =
    serverPage.changeNumber < page.changeNumber ||
    serverPage.version < (page.version ?? 0) ||
    (serverPage.transcript === null && page.transcript !== null && !page.isTranscriptUnsent);
  const isLost = (field: keyof ApiPage & keyof PageRow): boolean =>
    isServerCopyOlder && page[field] !== serverPage[field];
  const isImageLost =
    page.contentHash !== serverPage.contentHash &&
    (isServerCopyOlder || serverPage.contentHash === getLostImageHash(keys, page.id));
  const isStatusLost = (isLost('status') || isLost('errorCode')) && page.status !== 'queued';
  return {
    ...(isImageLost && { isImageUnsent: true }),
    ...(isLost('transcript') && { isTranscriptUnsent: true }),
    ...(isLost('entryDate') && { isEntryDateUnsent: true }),
    ...(isStatusLost && { isStatusUnsent: true }),
  };
}

function mergeStatusFields(
  page: PageRow,
  { status, errorCode }: ApiPage,
  hasNewText: boolean,
): Partial<PageRow> {
  if (!hasNewText || page.status === 'done')
    return page.isStatusUnsent ? {} : { status, errorCode };
  // Text from another phone ends this phone's wait or failure, also one that it has already sent.
  return status === 'done'
    ? { status, errorCode }
    : { status: 'done', errorCode: null, isStatusUnsent: true };
}

function mergeTranscriptFields(
  keys: JournalKeys,
  page: PageRow,
  serverPage: ApiPage,
): Partial<PageRow> {
  const { version } = serverPage;
  const serverFields = { version, transcript: serverPage.transcript, isTranscriptUnsent: false };
  const localFields = { version, isTranscriptUnsent: true };
  if (page.transcript === null || page.transcript === serverPage.transcript) return serverFields;

  const localTranscript = decryptTranscript(keys, page);
  const serverTranscript = decryptTranscript(keys, serverPage);
  // Keeping the old version makes the server reject the push, so neither text is overwritten.
  if (serverTranscript === UNREADABLE) return page.isTranscriptUnsent ? {} : serverFields;
  if (serverTranscript === null) return localFields;
  if (!isReadable(localTranscript)) return serverFields;
  // After a backup restore, a later copy on the server can lack an edit that was already sent.
  if (!page.isTranscriptUnsent && includesEdits(serverTranscript, localTranscript)) {
    return serverFields;
  }

  const mergedTranscript = mergeTranscripts(localTranscript, serverTranscript);
  if (mergedTranscript === serverTranscript) return serverFields;
  if (mergedTranscript === localTranscript) return localFields;
  return { ...localFields, transcript: encryptTranscript(keys, page.id, mergedTranscript) };
}
