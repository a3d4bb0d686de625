import pLimit from 'p-limit';
import type { CloudNotebook, CloudPage } from './cloudAdapter.js';
import { hasErrorCode, MAX_CONCURRENT_CLOUD_REQUESTS } from './cloudRequest.js';
import { NotebookError } from './notebookError.js';
import { shortenValue, type NotebookState, type PageState } from './pullCursor.js';
import type { FailureCode, PullRequest, TabletKind, TabletPage } from './schemas.js';
import { createDateFormatter } from './timestamps.js';

export interface PullOptions extends PullRequest {
  kind: TabletKind;
  timezone: string;
}

interface Batch {
  pages: TabletPage[];
  remainingPageCount: number;
  state: NotebookState;
}

interface PendingPage extends Required<CloudPage> {
  pageNumber: number;
  writtenAt: string;
  /** Updated when the page has been delivered or has failed. */
  state: PageState;
}

/** Renders up to `batchSize` changed pages. A failure of the notebook or a page goes in `state`. */
export async function pullNotebook(
  notebook: CloudNotebook,
  previousState: NotebookState,
  batchSize: number,
  options: PullOptions,
): Promise<Batch> {
  const { id, location, version } = notebook;
  const pagesOrFailure = (await notebook.listPages().catch(getFailureCode)) ?? 'notebook_missing';
  if (typeof pagesOrFailure === 'string') {
    const state = { ...previousState, version, failureCode: pagesOrFailure };
    return { pages: [], remainingPageCount: 0, state };
  }

  const { pageStates, pendingPages } = comparePages(pagesOrFailure, previousState.pages, options);
  const batch = pendingPages.slice(0, batchSize);
  const parts = await pLimit(MAX_CONCURRENT_CLOUD_REQUESTS).map(batch, (page) =>
    pullPage(page, options.kind, id),
  );
  const remainingPageCount = pendingPages.length - batch.length;
  return {
    pages: parts.flat(),
    remainingPageCount,
    state: {
      id,
      location,
      version: remainingPageCount === 0 ? version : undefined,
      pages: pageStates,
    },
  };
}

/** Returns a state for every page, and the changed pages that have to be rendered. */
function comparePages(
  pages: CloudPage[],
  previousStates: PageState[],
  { importFrom, timezone }: PullOptions,
): { pageStates: PageState[]; pendingPages: PendingPage[] } {
  const statesByKey = new Map(previousStates.map((state) => [state.key, state]));
  const formatDate = createDateFormatter(timezone);
  const pendingPages: PendingPage[] = [];

  const pageStates = renameDuplicateIds(pages).map(({ render, ...page }, index): PageState => {
    const key = shortenValue(page.id);
    const version = shortenValue(page.version);
    const state = statesByKey.get(key) ?? { key };
    if (state.version === version) return state;

    // A page that was seen before can have been created long before this writing.
    const writtenAt = state.version ? page.modifiedAt : (page.createdAt ?? page.modifiedAt);
    if (!render || (importFrom && formatDate(writtenAt) < importFrom)) return { key, version };
    pendingPages.push({ ...page, render, version, writtenAt, pageNumber: index + 1, state });
    return state;
  });
  return { pageStates, pendingPages };
}

/** A copied page can keep the id of its original. The second with an id becomes `<id>~2`. */
function renameDuplicateIds(pages: CloudPage[]): CloudPage[] {
  const countsById = new Map<string, number>();
  return pages.map((page) => {
    const count = (countsById.get(page.id) ?? 0) + 1;
    countsById.set(page.id, count);
    return count === 1 ? page : { ...page, id: `${page.id}~${count}` };
  });
}

async function pullPage(
  page: PendingPage,
  kind: TabletKind,
  notebookId: string,
): Promise<TabletPage[]> {
  const { pageNumber, writtenAt, modifiedAt, state } = page;
  state.version = page.version;
  state.failureCode = undefined;
  try {
    return (await page.render()).map((part) => {
      const externalId = [kind, notebookId, page.id, part.partIndex].join('/');
      return { externalId, notebookId, pageNumber, writtenAt, modifiedAt, ...part };
    });
  } catch (error) {
    state.failureCode = getFailureCode(error);
    return [];
  }
}

/** Rethrows an error that concerns the whole account. */
function getFailureCode(error: unknown): FailureCode {
  if (hasErrorCode(error, 'source_unauthorized', 'source_rate_limited')) throw error;
  if (hasErrorCode(error, 'source_unavailable', 'source_protocol_changed')) return error.code;
  return error instanceof NotebookError ? error.code : 'internal_error';
}
