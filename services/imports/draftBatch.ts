import { createStore } from 'zustand/vanilla';
import { getErrorCode, type ErrorCode } from '../errors';
import type { Journal } from '../journal/types';
import type { Draft } from './drafts';
import type { PickedFile } from './filePicker';
import { isDuplicateDraft, openFile } from './openFile';
import { deletePhotoBackup } from './photoBackups';
import { createBatchCursor, saveDraft, type DateChoice } from './saveDraft';
import { deleteSourceFiles } from './sourceFile';

/** After one of these errors, every later draft would fail in the same way. */
const BLOCKING_ERROR_CODES: ErrorCode[] = ['daily_page_limit', 'storage_full'];

export interface BatchProgress {
  completedCount: number;
  totalCount: number;
}

export interface BatchState {
  drafts: Draft[];
  /** Set while files are being opened or drafts are being saved. */
  progress: BatchProgress | null;
}

/** A file or page that was not accepted. */
export interface Rejection {
  name: string | null;
  pdfPageIndex: number | null;
  errorCode: ErrorCode;
}

export interface SaveResult {
  savedCount: number;
  rejections: Rejection[];
}

/** The pages in review. Deletes each temporary file and photo backup when no draft uses it. */
export class DraftBatch {
  readonly state = createStore<BatchState>(() => ({ drafts: [], progress: null }));

  private cursor = createBatchCursor();
  private abortController = new AbortController();

  constructor(private readonly journal: Journal) {}

  /** Appends the pages of `files`. A page that is already in the batch is skipped. */
  async addFiles(files: PickedFile[]): Promise<Rejection[]> {
    const { signal } = this.abortController;
    const rejections: Rejection[] = [];
    for (const [index, file] of files.entries()) {
      if (signal.aborted) break;
      this.state.setState({ progress: { completedCount: index, totalCount: files.length } });
      try {
        rejections.push(...(await this.addFile(file, signal)));
      } catch (error) {
        rejections.push({
          name: file.name,
          pdfPageIndex: null,
          errorCode: this.classifyError(error),
        });
      }
    }
    this.state.setState({ progress: null });
    await this.deleteUnusedFiles(files);
    if (signal.aborted) return [];

    // After an unexpected error the backups remain, so that the next batch opens them again.
    const hasUnexpectedError = rejections.some(({ errorCode }) => errorCode === 'unknown_error');
    if (!hasUnexpectedError) await this.deleteUnusedBackups(files);
    return rejections;
  }

  async updateDrafts(update: (drafts: Draft[]) => Draft[]): Promise<void> {
    const previousDrafts = this.state.getState().drafts;
    this.state.setState({ drafts: update(previousDrafts) });
    await this.deleteUnusedFiles(previousDrafts);
    await this.deleteUnusedBackups(previousDrafts);
  }

  removeDraft(draftId: string): Promise<void> {
    return this.updateDrafts((drafts) => drafts.filter(({ id }) => id !== draftId));
  }

  /** Adds the drafts to the journal in order. A rejected draft stays, unless it is a duplicate. */
  async saveDrafts(dateChoice: DateChoice): Promise<SaveResult> {
    const { signal } = this.abortController;
    const { drafts } = this.state.getState();
    const result: SaveResult = { savedCount: 0, rejections: [] };
    for (const [index, draft] of drafts.entries()) {
      if (signal.aborted) break;
      this.state.setState({ progress: { completedCount: index, totalCount: drafts.length } });
      try {
        this.cursor = await saveDraft(this.journal, draft, dateChoice, this.cursor);
        result.savedCount += 1;
        await this.removeDraft(draft.id);
      } catch (error) {
        if (signal.aborted) break;
        const errorCode = this.classifyError(error);
        if (BLOCKING_ERROR_CODES.includes(errorCode)) {
          result.rejections.push(...createRejections(drafts.slice(index), errorCode));
          break;
        }
        result.rejections.push(...createRejections([draft], errorCode));
        if (errorCode === 'duplicate_page') await this.removeDraft(draft.id);
      }
    }
    this.state.setState({ progress: null });
    return result;
  }

  /** Removes every draft, and stops a running `addFiles` or `saveDrafts`. Keeps the photo backups. */
  async closeDrafts(): Promise<void> {
    const { drafts } = this.state.getState();
    this.abortController.abort();
    this.abortController = new AbortController();
    this.cursor = createBatchCursor();
    this.state.setState({ drafts: [] });
    await this.deleteUnusedFiles(drafts);
  }

  /** Like `closeDrafts`, but also deletes the photo backups. */
  async discardDrafts(): Promise<void> {
    const { drafts } = this.state.getState();
    await this.closeDrafts();
    await this.deleteUnusedBackups(drafts);
  }

  private async addFile(file: PickedFile, signal: AbortSignal): Promise<Rejection[]> {
    const openedDrafts = await openFile(this.journal, file, signal);
    const duplicates: Draft[] = [];
    try {
      for (const draft of openedDrafts) {
        if (await isDuplicateDraft(this.journal, draft)) duplicates.push(draft);
        else if (!signal.aborted && !this.hasSamePage(draft)) {
          this.state.setState(({ drafts }) => ({ drafts: [...drafts, draft] }));
        }
      }
    } finally {
      await this.deleteUnusedFiles(openedDrafts);
    }
    return createRejections(duplicates, 'duplicate_page');
  }

  private hasSamePage({ fileHash, pdfPageIndex }: Draft): boolean {
    const { drafts } = this.state.getState();
    return drafts.some(
      (draft) => draft.fileHash === fileHash && draft.pdfPageIndex === pdfPageIndex,
    );
  }

  private listUnusedFiles(files: PickedFile[]): PickedFile[] {
    const usedUris = new Set(this.state.getState().drafts.map(({ uri }) => uri));
    return files.filter(({ uri }) => !usedUris.has(uri));
  }

  /** Never rejects: a file that cannot be deleted now is deleted at the next launch. */
  private deleteUnusedFiles(files: PickedFile[]): Promise<void> {
    const { dependencies } = this.journal;
    return deleteSourceFiles(dependencies, this.listUnusedFiles(files)).catch(
      dependencies.crashReporter.reportError,
    );
  }

  /** Never rejects: a backup that cannot be deleted is offered again with the next batch. */
  private async deleteUnusedBackups(files: PickedFile[]): Promise<void> {
    const { reportError } = this.journal.dependencies.crashReporter;
    for (const { backupId } of this.listUnusedFiles(files)) {
      if (backupId) await deletePhotoBackup(this.journal, backupId).catch(reportError);
    }
  }

  /** Returns the code of `error`, and reports an unexpected one. */
  private classifyError(error: unknown): ErrorCode {
    const errorCode = getErrorCode(error);
    if (errorCode === 'unknown_error') this.journal.dependencies.crashReporter.reportError(error);
    return errorCode;
  }
}

function createRejections(drafts: Draft[], errorCode: ErrorCode): Rejection[] {
  return drafts.map(({ name, pdfPageIndex }) => ({ name, pdfPageIndex, errorCode }));
}
