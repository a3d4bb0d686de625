import { RenderingTimeoutError, type RenderingPool } from '../rendering/renderingPool.js';
import type { RenderedPart } from './ink.js';
import { NotebookError } from './notebookError.js';
import type { PageFile } from './remarkable/parsePage.js';
import type { NoteInk, NotePage } from './supernote/parseNote.js';
import type { TaskResult } from './workerTasks.js';

const TASK_TIMEOUT_MS = 30_000;

/** Runs the parsers and renderers in the worker pool. A bad file throws a `NotebookError`. */
export interface NotebookRenderer {
  parseNote(bytes: Uint8Array): Promise<NotePage[]>;
  renderRemarkablePage(file: PageFile): Promise<RenderedPart[]>;
  renderSupernotePage(ink: NoteInk | null): Promise<RenderedPart[]>;
}

export function createNotebookRenderer(pool: RenderingPool, signal: AbortSignal): NotebookRenderer {
  const options = { timeoutMs: TASK_TIMEOUT_MS, signal };
  return {
    parseNote: (bytes) => unwrapResult(pool.runTask('parseNote', bytes, options)),
    renderRemarkablePage: (file) =>
      unwrapResult(pool.runTask('renderRemarkablePage', file, options)),
    renderSupernotePage: (ink) => unwrapResult(pool.runTask('renderSupernotePage', ink, options)),
  };
}

async function unwrapResult<Value>(task: Promise<TaskResult<Value>>): Promise<Value> {
  const result = await task.catch((error: unknown) => {
    if (!(error instanceof RenderingTimeoutError)) throw error;
    throw new NotebookError(error.message, 'file_too_large');
  });
  if ('errorCode' in result) throw new NotebookError(result.message, result.errorCode);
  return result.value;
}
