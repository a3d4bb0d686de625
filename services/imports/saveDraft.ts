import { v4 as generateUuid } from 'uuid';
import { MAX_PDF_PAGE_COUNT } from '@/constants/limits';
import type { IsoDate } from '@/utils/dates';
import type { Journal } from '../journal/types';
import type { Draft } from './drafts';
import { addDraftPage } from './addDraftPage';
import { enqueuePdf } from './pdfQueue';

export interface DateChoice {
  /** Provisional when `usesWrittenDates` is true. */
  entryDate: IsoDate;
  usesWrittenDates: boolean;
}

/** Where the next draft of a batch goes. */
export interface BatchCursor {
  batchId: string;
  minCreatedAtMs: number;
}

export function createBatchCursor(minCreatedAtMs = 0): BatchCursor {
  return { batchId: generateUuid(), minCreatedAtMs };
}

/** Adds `draft` as a page, or queues it if it is a PDF. Returns the cursor for the next draft. */
export async function saveDraft(
  journal: Journal,
  draft: Draft,
  { entryDate, usesWrittenDates }: DateChoice,
  { batchId, minCreatedAtMs }: BatchCursor,
): Promise<BatchCursor> {
  const { clock, temporaryFiles } = journal.dependencies;
  const createdAtMs = Math.max(clock.getCurrentTime().getTime(), minCreatedAtMs);

  if (draft.format === 'pdf') {
    const { uri, name, fileHash } = draft;
    const metadata = { name, fileHash, entryDate, usesWrittenDates, createdAtMs };
    await enqueuePdf(journal, await temporaryFiles.readFile(uri), metadata);
    // Later pages sort after the PDF's pages, and inherit no date from a page before the PDF.
    return createBatchCursor(createdAtMs + MAX_PDF_PAGE_COUNT);
  }

  await addDraftPage(journal, draft, {
    entryDate,
    createdAt: new Date(createdAtMs),
    batchId: usesWrittenDates ? batchId : undefined,
  });
  return { batchId, minCreatedAtMs: createdAtMs + 1 };
}
