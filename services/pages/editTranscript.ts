import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { MAX_PAGE_TEXT_LENGTH } from '@/constants/limits';
import { shiftSpan, type TextSpan } from '@/utils/textSpans';
import { remapSpans } from '@/utils/words';
import { UNREADABLE } from '../crypto/envelope';
import type { PageRow } from '../database/schema';
import { AppError } from '../errors';
import { cancelJobs } from '../jobs/jobQueue';
import type { Journal, Store } from '../journal/types';
import { prunePeriodsOfDate } from '../reflections/prunePeriod';
import { mergeTranscripts } from '../sync/mergeTranscripts';
import { assignBatchDates } from './batchDates';
import { getPageRow } from './pageRows';
import { updatePageRow } from './pageWrites';
import {
  decryptTranscript,
  EMPTY_TRANSCRIPT,
  encryptTranscript,
  type Transcript,
} from './transcript';

const EDIT_ID_BYTES = 6;

type Edit = Pick<Transcript, 'text'> &
  Partial<Pick<Transcript, 'lowConfidenceSpans' | 'conflictingTexts'>>;

/** Replaces the page's text with the user's. Conflicting texts are kept. */
export function editTranscript(
  journal: Journal,
  pageId: string,
  text: string,
  baseTranscript?: Transcript,
): Promise<Transcript> {
  return saveEdit(journal, pageId, { text }, baseTranscript);
}

/** Keeps `text`, and discards the other texts of `baseTranscript`. */
export function resolveConflict(
  journal: Journal,
  pageId: string,
  text: string,
  baseTranscript?: Transcript,
): Promise<Transcript> {
  return saveEdit(journal, pageId, { text, conflictingTexts: [] }, baseTranscript);
}

/** Replaces the uncertain word at `span` of `baseTranscript`. */
export function correctWord(
  journal: Journal,
  pageId: string,
  { span, replacement }: { span: TextSpan; replacement: string },
  baseTranscript: Transcript,
): Promise<Transcript> {
  const prefix = baseTranscript.text.slice(0, span.start);
  const suffix = baseTranscript.text.slice(span.end);
  // A removed word takes the space before it along.
  const text = (replacement === '' ? prefix.replace(/ $/, '') : prefix + replacement) + suffix;
  const lengthChange = text.length - baseTranscript.text.length;
  const lowConfidenceSpans = omitSpan(baseTranscript.lowConfidenceSpans, span).map((otherSpan) =>
    otherSpan.start < span.start ? otherSpan : shiftSpan(otherSpan, lengthChange),
  );
  return saveEdit(journal, pageId, { text, lowConfidenceSpans }, baseTranscript);
}

/** Removes the underline at `span`. The text is unchanged, so this conflicts with no edit. */
export function confirmWord(journal: Journal, pageId: string, span: TextSpan): Promise<Transcript> {
  return journal.runTransaction(async (transaction) => {
    const page = await getPageRow(transaction, pageId);
    const storedTranscript = getEditableTranscript(transaction, page);
    const lowConfidenceSpans = omitSpan(storedTranscript.lowConfidenceSpans, span);
    const transcript = { ...storedTranscript, lowConfidenceSpans };
    await updatePageRow(transaction, page, {
      transcript: encryptTranscript(journal.keys, pageId, transcript),
      isTranscriptUnsent: true,
    });
    return transcript;
  });
}

/**
 * Applies `edit` to `baseTranscript`, the transcript that the user saw, which defaults to the stored
 * one. If another edit has arrived since, both texts are kept. Returns the stored result.
 */
async function saveEdit(
  journal: Journal,
  pageId: string,
  edit: Edit,
  baseTranscript?: Transcript,
): Promise<Transcript> {
  if (edit.text.length > MAX_PAGE_TEXT_LENGTH) {
    const message = `text.length must be at most ${MAX_PAGE_TEXT_LENGTH}, received ${edit.text.length}`;
    throw new AppError('page_text_too_long', message);
  }
  return journal.runTransaction(async (transaction) => {
    const page = await getPageRow(transaction, pageId);
    const storedTranscript = getEditableTranscript(transaction, page);
    const editedTranscript = applyEdit(baseTranscript ?? storedTranscript, edit);
    const transcript = mergeTranscripts(editedTranscript, storedTranscript);

    await cancelJobs(transaction, ['recognizePage'], pageId);
    await updatePageRow(transaction, page, {
      transcript: encryptTranscript(journal.keys, pageId, transcript),
      status: 'done',
      errorCode: null,
      isTranscriptUnsent: true,
      isStatusUnsent: true,
    });
    if (transcript.text.trim() === '') await prunePeriodsOfDate(transaction, page.entryDate);
    await assignBatchDates(transaction, page.batchId, journal.dependencies.clock.getCurrentTime());
    return transcript;
  });
}

function applyEdit(transcript: Transcript, edit: Edit): Transcript {
  return {
    ...transcript,
    ...edit,
    lowConfidenceSpans:
      edit.lowConfidenceSpans ??
      remapSpans(transcript.lowConfidenceSpans, transcript.text, edit.text),
    editedByUser: true,
    editIds: [...transcript.editIds, bytesToHex(randomBytes(EDIT_ID_BYTES))],
  };
}

function getEditableTranscript({ keys }: Store, page: PageRow): Transcript {
  const transcript = decryptTranscript(keys, page);
  if (transcript === UNREADABLE) {
    throw new AppError('unreadable_record', `The transcript of page ${page.id} is unreadable`);
  }
  return transcript ?? EMPTY_TRANSCRIPT;
}

function omitSpan(spans: TextSpan[], span: TextSpan): TextSpan[] {
  return spans.filter(({ start, end }) => start !== span.start || end !== span.end);
}
