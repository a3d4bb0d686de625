import type { CloudSession } from './cloudAdapter.js';
import { decodePullCursor, encodePullCursor, type NotebookState } from './pullCursor.js';
import { pullNotebook, type PullOptions } from './pullNotebook.js';
import type { PullResult } from './schemas.js';

/** Pulls one batch from the first picked notebook that has changed. */
export async function pullPages(session: CloudSession, options: PullOptions): Promise<PullResult> {
  const states = decodePullCursor(options);
  const notebooks = await session.findNotebooks(
    states.filter((state) => state.failureCode !== 'notebook_missing'),
  );

  const changes = [];
  for (const state of states) {
    const notebook = notebooks.find(({ id }) => id === state.id);
    if (!notebook) {
      state.failureCode = 'notebook_missing';
      continue;
    }
    state.location = notebook.location;
    if (notebook.version !== state.version) changes.push({ notebook, state });
  }

  const [change, ...laterChanges] = changes;
  const batch =
    change && (await pullNotebook(change.notebook, change.state, session.pageBatchSize, options));
  const nextStates = states.map((state) => (state.id === batch?.state.id ? batch.state : state));
  const remainingPageCount = batch?.remainingPageCount ?? 0;
  const hasMore = remainingPageCount > 0 || laterChanges.length > 0;
  return {
    pages: batch?.pages ?? [],
    failures: nextStates.flatMap(listFailures),
    cursor: encodePullCursor(options, nextStates, hasMore),
    hasMore,
    remainingPageCount,
    remainingNotebookCount: laterChanges.length,
    renewedCredentials: session.getRenewedCredentials(),
  };
}

function listFailures({
  id: notebookId,
  failureCode,
  pages,
}: NotebookState): PullResult['failures'] {
  if (failureCode) return [{ notebookId, pageNumber: null, code: failureCode }];
  return pages.flatMap(({ failureCode: code }, index) =>
    code ? { notebookId, pageNumber: index + 1, code } : [],
  );
}
