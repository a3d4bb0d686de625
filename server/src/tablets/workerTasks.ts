import { NotebookError, type NotebookErrorCode } from './notebookError.js';
import { renderRemarkablePage } from './remarkable/renderPage.js';
import { parseNote } from './supernote/parseNote.js';
import { renderSupernotePage } from './supernote/renderPage.js';

export type TaskResult<Value> =
  { value: Value } | { errorCode: NotebookErrorCode; message: string };

function createTask<Input, Value>(
  run: (input: Input) => Value | Promise<Value>,
): (input: Input) => Promise<TaskResult<Value>> {
  return async (input) => {
    try {
      return { value: await run(input) };
    } catch (error) {
      if (!(error instanceof NotebookError)) throw error;
      return { errorCode: error.code, message: error.message };
    }
  };
}

export const tabletTasks = {
  parseNote: createTask(parseNote),
  renderRemarkablePage: createTask(renderRemarkablePage),
  renderSupernotePage: createTask(renderSupernotePage),
};
