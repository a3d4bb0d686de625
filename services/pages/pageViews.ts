import { and, count, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { getDayRange, type IsoDate } from '@/utils/dates';
import type { PageStatus } from '../api/types';
import type { Decrypted } from '../crypto/envelope';
import { jobs, pages, type Job, type JobType, type PageRow } from '../database/schema';
import type { Journal, Store } from '../journal/types';
import { countPages, matchPagesInRange, PAGE_ORDER } from './pageRows';
import { getPageState, type PageState } from './pageState';
import { decryptTranscript, type Transcript } from './transcript';

const PROCESSING_JOB_TYPES: JobType[] = ['uploadPage', 'recognizePage'];

/** A page as lists show it. */
export interface PageSummary extends Pick<
  PageRow,
  'id' | 'entryDate' | 'contentHash' | 'sourceKind' | 'errorCode' | 'blockReason' | 'isUndated'
> {
  status: PageStatus;
  state: PageState;
  hasTranscript: boolean;
  /** This phone's upload or recognition job. */
  job: Job | null;
}

export interface Page extends PageSummary {
  transcript: Decrypted<Transcript> | null;
}

interface RowWithJob {
  row: PageRow;
  job: Job | null;
}

export async function readPage(journal: Journal, pageId: string): Promise<Page | null> {
  const [result] = await listRowsWithJobs(journal, eq(pages.id, pageId));
  if (!result) return null;
  return {
    ...summarizePage(journal, result),
    transcript: decryptTranscript(journal.keys, result.row),
  };
}

export async function listPagesOfDate(journal: Journal, date: IsoDate): Promise<PageSummary[]> {
  const results = await listRowsWithJobs(journal, matchPagesInRange(getDayRange(date)));
  return results.map((result) => summarizePage(journal, result));
}

/** Lists the pages that are waiting, being processed, failed or blocked. */
export async function listPendingPages(journal: Journal): Promise<PageSummary[]> {
  const results = await listRowsWithJobs(journal, matchPendingPages(journal));
  return results.map((result) => summarizePage(journal, result));
}

/** A PDF that has not been split yet counts as one page. */
export async function countPendingPages(store: Store): Promise<number> {
  const [pdfJobs] = await store.database
    .select({ jobCount: count() })
    .from(jobs)
    .where(eq(jobs.type, 'renderPdf'));
  return (await countPages(store, matchPendingPages(store))) + (pdfJobs?.jobCount ?? 0);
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

/** Uses one statement, so a job cannot finish between the read of its page and its own. */
async function listRowsWithJobs({ database }: Store, condition?: SQL): Promise<RowWithJob[]> {
  const results = await database
    .select({ row: pages, job: jobs })
    .from(pages)
    .leftJoin(jobs, and(eq(jobs.targetId, pages.id), inArray(jobs.type, PROCESSING_JOB_TYPES)))
    .where(condition)
    .orderBy(...PAGE_ORDER, jobs.type);
  // A page has both jobs while its upload is completing.
  return results.filter(({ row }, index) => row.id !== results[index - 1]?.row.id);
}

function summarizePage({ jobRunner }: Journal, { row, job }: RowWithJob): PageSummary {
  const { id, entryDate, contentHash, sourceKind, errorCode, blockReason, isUndated } = row;
  const { runningJobs } = jobRunner.state.getState();
  const isJobRunning = runningJobs.some(({ revision }) => revision === job?.revision);
  const state = getPageState(row, job, isJobRunning);
  const idleStatus = job ? 'queued' : row.status;
  return {
    id,
    entryDate,
    contentHash,
    sourceKind,
    errorCode,
    blockReason,
    isUndated,
    status: state === 'uploading' || state === 'recognising' ? state : idleStatus,
    state,
    hasTranscript: row.transcript !== null,
    job,
  };
}
