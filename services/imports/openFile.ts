import { AppError } from '../errors';
import type { Journal } from '../journal/types';
import { hasContentHash } from '../pages/pageRows';
import { computeContentHash } from './contentHash';
import { createDraft, type Draft } from './drafts';
import type { PickedFile } from './filePicker';
import { listQueuedPdfs } from './pdfQueue';
import { readSourceFile } from './sourceFile';
import { splitPdf } from './splitPdf';

/** Content Too Large and Unprocessable Content: the PDF is at fault, so a retry cannot help. */
const PDF_REJECTION_STATUSES = [413, 422];

/** Returns a draft for each page of `file`. A PDF that cannot be split now becomes one draft. */
export async function openFile(
  journal: Journal,
  file: PickedFile,
  signal: AbortSignal,
): Promise<Draft[]> {
  const { format, content, fileHash } = await readSourceFile(journal.dependencies, file);
  const draft = createDraft({ ...file, format, fileHash });
  if (format !== 'pdf' || !journal.jobRunner.state.getState().isOnline) return [draft];
  try {
    return await splitPdf(journal, content, draft, signal);
  } catch (error) {
    if (isTransientError(error)) return [draft];
    throw error;
  }
}

function isTransientError(error: unknown): boolean {
  if (!(error instanceof AppError)) return false;
  return !error.response || !PDF_REJECTION_STATUSES.includes(error.response.status);
}

/** An unsplit PDF is a duplicate when it is already queued, or its first page is in the journal. */
export async function isDuplicateDraft(journal: Journal, draft: Draft): Promise<boolean> {
  if (draft.format !== 'pdf') {
    return hasContentHash(journal, computeContentHash(journal.keys, draft));
  }
  const queuedPdfs = await listQueuedPdfs(journal);
  if (queuedPdfs.some(({ fileHash }) => fileHash === draft.fileHash)) return true;
  return hasContentHash(journal, computeContentHash(journal.keys, { ...draft, pdfPageIndex: 0 }));
}
