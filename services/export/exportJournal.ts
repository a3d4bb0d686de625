import { listJobs } from '../jobs/jobQueue';
import type { Journal } from '../journal/types';
import { writeArchives } from './archives';
import { listPagesByDate } from './exportedPages';
import { stageImages, stageQueuedPdfs, stageUnsavedPhotos } from './stageOriginals';
import { stageTexts } from './stageTexts';
import { StagingArea } from './stagingArea';
import type { ExportContext, ExportProgress, ExportResult } from './types';

const MAX_ARCHIVE_BYTES = 1_900_000_000;
const PULL_START_TIMEOUT_MS = 5000;
const PULL_POLL_INTERVAL_MS = 100;

interface ExportOptions {
  signal: AbortSignal;
  onProgress?: (progress: ExportProgress) => void;
  maxArchiveBytes?: number;
}

/**
 * Writes the decrypted journal to ZIP files, which the caller must delete with `deleteArchive`.
 * Resolves with null when `signal` aborts. A cancelled or failed export leaves no file.
 */
export async function exportJournal(
  journal: Journal,
  { signal, onProgress, maxArchiveBytes = MAX_ARCHIVE_BYTES }: ExportOptions,
): Promise<ExportResult | null> {
  const stagingArea = new StagingArea(journal.dependencies.temporaryFiles);

  function assertNotCancelled(): void {
    if (signal.aborted) throw new Error('The export was cancelled');
  }

  function reportProgress(progress: ExportProgress): void {
    assertNotCancelled();
    onProgress?.(progress);
  }

  try {
    const context = { journal, stagingArea, signal, reportProgress, omissions: [] };
    const result = await runExport(context, maxArchiveBytes);
    assertNotCancelled();
    return result;
  } catch (error) {
    await stagingArea.deleteAllFiles();
    if (signal.aborted) return null;
    throw error;
  }
}

async function runExport(context: ExportContext, maxArchiveBytes: number): Promise<ExportResult> {
  const { journal, omissions } = context;
  const hasPendingPull = !(await waitForPull(context));
  const exportedAt = journal.dependencies.clock.getCurrentTime();

  // PDFs come first, so one that is split during the export is included as a file or as pages.
  await stageQueuedPdfs(context);
  await stageUnsavedPhotos(context);
  const pagesByDate = await listPagesByDate(journal);
  const pages = [...pagesByDate.values()].flat();
  await stageImages(context, pages);
  await stageTexts(context, pagesByDate, { exportedAt, hasPendingPull });

  const archives = await writeArchives(context, exportedAt, maxArchiveBytes);
  return { archives, pageCount: pages.length, omissions, hasPendingPull };
}

/**
 * A phone that was just restored has only part of the journal until its first pull ends.
 * Resolves with false when a queued pull has failed or does not start.
 */
async function waitForPull({ journal, signal }: ExportContext): Promise<boolean> {
  let queuedDurationMs = 0;
  while (!signal.aborted && queuedDurationMs < PULL_START_TIMEOUT_MS) {
    const [pullJob] = await listJobs(journal, ['pull']);
    if (!pullJob) return true;
    const { isOnline, runningJobs } = journal.jobRunner.state.getState();
    if (!runningJobs.some(({ type }) => type === 'pull')) {
      if (!isOnline || pullJob.errorCode) return false;
      queuedDurationMs += PULL_POLL_INTERVAL_MS;
    }
    await new Promise((resolve) => setTimeout(resolve, PULL_POLL_INTERVAL_MS));
  }
  return false;
}
