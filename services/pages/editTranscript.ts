import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { MAX_PAGE_TEXT_LENGTH } from '@/constants/limits';
import { UNREADABLE } from '../crypto/envelope';
import { AppError } from '../errors';
import { cancelJobs } from '../jobs/jobQueue';
import type { Journal } from '../journal/types';
import { assignBatchDates } from './batchDates';
import { getPageRow } from './pageRows';
import { updatePageRow } from './pageWrites';
import { decryptTranscript, encryptTranscript } from './transcript';

const EDIT_ID_BYTES = 6;

/** Replaces the page's text with the user's, which also resolves a conflict between edits. */
export async function editTranscript(
  journal: Journal,
  pageId: string,
  text: string,
): Promise<void> {
  if (text.length > MAX_PAGE_TEXT_LENGTH) {
    const message = `text.length must be at most ${MAX_PAGE_TEXT_LENGTH}, received ${text.length}`;
    throw new AppError('page_text_too_long', message);
  }
  await journal.runTransaction(async (transaction) => {
    const page = await getPageRow(transaction, pageId);
    const previous = decryptTranscript(journal.keys, page);
    if (previous === UNREADABLE) {
      throw new AppError('unreadable_record', `The transcript of page ${pageId} is unreadable`);
    }

    const transcript = encryptTranscript(journal.keys, pageId, {
      text,
      languages: previous?.languages ?? [],
      lowConfidenceSpans: [],
      writtenDate: previous?.writtenDate ?? null,
      editedByUser: true,
      editIds: [...(previous?.editIds ?? []), bytesToHex(randomBytes(EDIT_ID_BYTES))],
      conflictingTexts: [],
    });
    await cancelJobs(transaction, ['recognizePage'], pageId);
    await updatePageRow(transaction, page, {
      transcript,
      status: 'done',
      errorCode: null,
      isTranscriptUnsent: true,
      isStatusUnsent: true,
    });
    await assignBatchDates(transaction, page.batchId, journal.dependencies.clock.getCurrentTime());
  });
}
