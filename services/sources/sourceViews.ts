import { and, eq, isNull } from 'drizzle-orm';
import { UNREADABLE } from '../crypto/envelope';
import { pages } from '../database/schema';
import type { ErrorCode } from '../errors';
import { findJob } from '../jobs/jobQueue';
import type { Journal, Store } from '../journal/types';
import { countPages } from '../pages/pageRows';
import { ACCOUNT_TARGET_ID } from '../settings/settings';
import { readSyncState, type SyncState } from './localState';
import {
  canSync,
  isConnectionRejected,
  readSource,
  type Selection,
  type Source,
  type TabletKind,
} from './sourceRecord';

export interface NotebookFailure {
  notebookId: string;
  notebookName: string;
  code: string;
  /** Empty when the whole notebook failed. */
  pageNumbers: number[];
}

interface SyncActivity {
  isSyncing: boolean;
  /** Why the current sync has stopped. */
  errorCode: ErrorCode | null;
}

/** A tablet that has credentials. The status `error` means that the cloud refused them. */
export interface ConnectedSource
  extends Selection, SyncActivity, Pick<SyncState, 'lastSync' | 'progress'> {
  kind: TabletKind;
  status: 'connected' | 'error';
  failures: NotebookFailure[];
}

/** A tablet as screens show it, without its credentials. */
export type SourceView =
  | ConnectedSource
  | { kind: TabletKind; status: 'disconnected' }
  | { kind: TabletKind; status: 'unreadable' };

const IDLE: SyncActivity = { isSyncing: false, errorCode: null };

export function hasCredentials(source: SourceView): source is ConnectedSource {
  return source.status === 'connected' || source.status === 'error';
}

/** Counts the tablet's pages that wait for another date. */
export function countPagesOverLimit(store: Store, kind: TabletKind): Promise<number> {
  return countPages(
    store,
    and(
      eq(pages.sourceKind, kind),
      eq(pages.blockReason, 'daily_page_limit'),
      isNull(pages.version),
    ),
  );
}

export async function readSourceView(journal: Journal, kind: TabletKind): Promise<SourceView> {
  const source = await readSource(journal, kind);
  if (source === null) return { kind, status: 'disconnected' };
  if (source === UNREADABLE) return { kind, status: 'unreadable' };

  const activity = canSync(source) ? await readSyncActivity(journal, kind) : IDLE;
  const { lastSync, progress, failures } = await readSyncState(journal, kind);
  return {
    kind,
    status: isConnectionRejected(source) ? 'error' : 'connected',
    notebooks: source.notebooks,
    importFrom: source.importFrom,
    ...activity,
    lastSync,
    progress,
    failures: source.notebooks.flatMap((notebook) => groupFailures(notebook, failures)),
  };
}

async function readSyncActivity(journal: Journal, kind: TabletKind): Promise<SyncActivity> {
  const job = await findJob(journal, 'syncSource', kind);
  const canRun =
    journal.jobRunner.state.getState().isOnline && journal.access.getState().isEntitled;
  if (!job || !canRun) return IDLE;

  const currentTimeMs = journal.dependencies.clock.getCurrentTime().getTime();
  const isDue = job.runAt !== null && job.runAt <= currentTimeMs;
  // Only a rate limit delays the job without an error.
  if (!isDue) return { isSyncing: false, errorCode: job.errorCode ?? 'source_rate_limited' };
  const pullErrorCode = (await findJob(journal, 'pull', ACCOUNT_TARGET_ID))?.errorCode ?? null;
  return { isSyncing: pullErrorCode === null, errorCode: pullErrorCode };
}

/** Returns one entry for each cause of a failure in `notebook`. */
function groupFailures(
  notebook: Source['notebooks'][number],
  failures: SyncState['failures'],
): NotebookFailure[] {
  const notebookFailures = failures.filter(({ notebookId }) => notebookId === notebook.id);
  return [...new Set(notebookFailures.map(({ code }) => code))].map((code) => ({
    notebookId: notebook.id,
    notebookName: notebook.name,
    code,
    pageNumbers: notebookFailures
      .filter((failure) => failure.code === code)
      .flatMap(({ pageNumber }) => pageNumber ?? []),
  }));
}
