import { inArray, sql, type SQL } from 'drizzle-orm';
import { getDayRange, type IsoDate } from '@/utils/dates';
import type { PageStatus } from '../api/types';
import type { Decrypted } from '../crypto/envelope';
import { jobs, pages, type Job, type JobType, type PageRow } from '../database/schema';
import { listJobs } from '../jobs/jobQueue';
import type { Journal, Store } from '../journal/types';
import { countPages, findPageRow, listPageRows, PAGE_ORDER } from './pageRows';
import { decryptTranscript, type Transcript } from './transcript';

const PROCESSING_JOB_TYPES: JobType[] = ['uploadPage', 'recognizePage'];

/** A page as lists show it. */
export interface PageSummary extends Pick<
  PageRow,
  'id' | 'entryDate' | 'contentHash' | 'sourceKind' | 'errorCode' | 'blockReason' | 'isUndated'
> {
  status: PageStatus;
  /** This phone's upload or recognition job. A `queued` page without one belongs to another phone. */
  job: Job | null;
}

export interface Page extends PageSummary {
  transcript: Decrypted<Transcript> | null;
}

export async function readPage(journal: Journal, pageId: string): Promise<Page | null> {
  const row = await findPageRow(journal, pageId);
  const [summary] = await summarizePages(journal, row ? [row] : []);
  return row && summary ? { ...summary, transcript: decryptTranscript(journal.keys, row) } : null;
}

export async function listPagesOfDate(journal: Journal, date: IsoDate): Promise<PageSummary[]> {
  return summarizePages(journal, await listPageRows(journal, getDayRange(date)));
}

/** Lists the pages that are waiting, being processed, failed or blocked. */
export async function listPendingPages(journal: Journal): Promise<PageSummary[]> {
  const rows = await journal.database
    .select()
    .from(pages)
    .where(matchPendingPages(journal))
    .orderBy(...PAGE_ORDER);
  return summarizePages(journal, rows);
}

export function countPendingPages(store: Store): Promise<number> {
  return countPages(store, matchPendingPages(store));
}

function matchPendingPages({ database }: Store): SQL {
  // The same expression as in the partial index `pages_unfinished`, which SQLite needs to use it.
  const isUnfinished = sql`status <> 'done' OR is_image_unsent OR block_reason IS NOT NULL`;
  const unfinishedIds = database.select({ id: pages.id }).from(pages).where(isUnfinished);
  const processingIds = database
    .select({ id: jobs.targetId })
    .from(jobs)
    .where(inArray(jobs.type, PROCESSING_JOB_TYPES));
  return inArray(pages.id, unfinishedIds.unionAll(processingIds));
}

async function summarizePages(journal: Journal, rows: PageRow[]): Promise<PageSummary[]> {
  const processingJobs = await listJobs(journal, PROCESSING_JOB_TYPES);
  const jobsByPageId = new Map(processingJobs.map((job) => [job.targetId, job]));
  return rows.map((row) => {
    const { id, entryDate, contentHash, sourceKind, errorCode, blockReason, isUndated } = row;
    const job = jobsByPageId.get(id) ?? null;
    const status = job ? getJobStatus(journal, job) : row.status;
    return {
      id,
      entryDate,
      contentHash,
      sourceKind,
      errorCode,
      blockReason,
      isUndated,
      status,
      job,
    };
  });
}

function getJobStatus({ jobRunner }: Journal, job: Job): PageStatus {
  const { runningJobs } = jobRunner.state.getState();
  if (!runningJobs.some(({ revision }) => revision === job.revision)) return 'queued';
  return job.type === 'uploadPage' ? 'uploading' : 'recognising';
}
