import { addMilliseconds } from 'date-fns/addMilliseconds';
import { getDayRange, type DateRange } from '@/utils/dates';
import { readResponse } from '../api/client';
import type { ApiSchemas } from '../api/types';
import { writeLocalValue } from '../database/localValues';
import type { Job } from '../database/schema';
import { AppError } from '../errors';
import type { JobDefinition, Postponement } from '../jobs/jobDefinition';
import { enqueueJob, rescheduleJob } from '../jobs/jobQueue';
import type { Journal, Store } from '../journal/types';
import { hasProcessingConsent } from '../settings/processingNotice';
import { sendCloudRequest } from './cloudRequest';
import { getTabletEntryDate, importTabletPage } from './importTabletPage';
import { deleteLocalState, getStoredCursor, readSyncState, updateSyncState } from './localState';
import { requestSourceSync } from './sourceActions';
import { canSync, readSource, type Source, type TabletKind } from './sourceRecord';

const DEFAULT_RATE_LIMIT_SECONDS = 60;

/** Pulls one batch in each run. `targetId` is the tablet kind. */
export const syncSourceJob: JobDefinition = {
  type: 'syncSource',
  priority: 'sync',
  requirement: 'entitlement',
  retriesIndefinitely: false,
  waitsForAll: ['pull'],

  async run(journal, job) {
    const kind = job.targetId as TabletKind;
    const source = await readSource(journal, kind);
    if (source === null) {
      return journal.runSilentTransaction((transaction) => deleteLocalState(transaction, kind));
    }
    if (!canSync(source) || !(await hasProcessingConsent(journal))) return;

    const runAt = new Date((await readSyncState(journal, kind)).rateLimitedUntil);
    if (runAt > journal.dependencies.clock.getCurrentTime()) return { runAt };
    try {
      return await syncBatch(journal, job, kind, source);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      if (error.code === 'source_rate_limited') return recordRateLimit(journal, kind, error);
      // Another phone has deleted a page since the pull.
      if (error.code === 'page_deleted') return requestSourceSync(journal, kind);
      // A refusal is in the source record by now, and a retry cannot help.
      if (error.code !== 'source_unauthorized') throw error;
    }
  },
};

async function syncBatch(
  journal: Journal,
  job: Job,
  kind: TabletKind,
  source: Source,
): Promise<Postponement | void> {
  const { clock } = journal.dependencies;
  const batch = await pullBatch(journal, kind, source);
  const receivedAt = clock.getCurrentTime();
  // The user may have disconnected, or removed this notebook, during the request.
  if (await hasSourceChanged(journal, kind, source)) return { runAt: receivedAt };

  let importedPageCount = 0;
  for (const [index, page] of batch.pages.entries()) {
    // More pages of this date may follow, so its reflections wait for this job.
    const dateRange = getPageDateRange(journal, page);
    await journal.runSilentTransaction((transaction) => rescheduleJob(transaction, job, dateRange));
    const createdAt = addMilliseconds(receivedAt, index);
    if (await importTabletPage(journal, kind, page, createdAt)) importedPageCount += 1;
  }
  await recordBatch(journal, kind, batch, importedPageCount);
}

function getPageDateRange(journal: Journal, { writtenAt }: ApiSchemas['TabletPage']): DateRange {
  return getDayRange(getTabletEntryDate(journal, writtenAt));
}

function pullBatch(
  journal: Journal,
  kind: TabletKind,
  { connection, notebooks, importFrom }: Source,
): Promise<ApiSchemas['PullResult']> {
  const notebookIds = notebooks.map(({ id }) => id);
  return sendCloudRequest(journal, {
    kind,
    route: 'pull',
    connection,
    sendRequest: (body) =>
      readResponse(
        journal.api.POST('/sources/{kind}/pull', {
          params: { path: { kind } },
          body: { ...body, notebookIds, importFrom },
        }),
      ),
  });
}

async function hasSourceChanged(store: Store, kind: TabletKind, source: Source): Promise<boolean> {
  return JSON.stringify(await readSource(store, kind)) !== JSON.stringify(source);
}

/** Moves the cursor past a batch whose pages are stored, and queues the next batch. */
function recordBatch(
  journal: Journal,
  kind: TabletKind,
  batch: ApiSchemas['PullResult'],
  batchImportCount: number,
): Promise<void> {
  const { pages, failures, remainingPageCount, remainingNotebookCount } = batch;
  return journal.runTransaction(async (transaction) => {
    await writeLocalValue(transaction, getStoredCursor(kind, 'pull'), batch.cursor);
    const { progress } = await readSyncState(transaction, kind);
    const importedPageCount = (progress?.importedPageCount ?? 0) + batchImportCount;
    if (!batch.hasMore) {
      const finishedAt = journal.dependencies.clock.getCurrentTime().toISOString();
      const lastSync = { finishedAt, importedPageCount };
      return updateSyncState(transaction, kind, { failures, lastSync, progress: null });
    }

    const completedCount = (progress?.completedCount ?? 0) + pages.length;
    // A notebook counts as one page until it has been opened.
    const totalCount = completedCount + remainingPageCount + remainingNotebookCount;
    await updateSyncState(transaction, kind, {
      failures,
      progress: { completedCount, totalCount, importedPageCount, remainingNotebookCount },
    });
    // The next batch continues at the last page's date, so the reflections of that date wait for it.
    const lastPage = pages.at(-1);
    const dateRange = lastPage && getPageDateRange(journal, lastPage);
    await enqueueJob(transaction, 'syncSource', kind, dateRange);
  });
}

async function recordRateLimit(
  journal: Journal,
  kind: TabletKind,
  { response }: AppError,
): Promise<Postponement> {
  const delayMs = (response?.retryAfterSeconds ?? DEFAULT_RATE_LIMIT_SECONDS) * 1000;
  const runAt = addMilliseconds(journal.dependencies.clock.getCurrentTime(), delayMs);
  await journal.runTransaction((transaction) =>
    updateSyncState(transaction, kind, { rateLimitedUntil: runAt.getTime() }),
  );
  return { runAt };
}
