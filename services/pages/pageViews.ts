import { and, count, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { getDayRange, type IsoDate } from '@/utils/dates';
import type { WrittenDate } from '@/utils/writtenDate';
import type { PageStatus } from '../api/types';
import { isReadable, type Decrypted } from '../crypto/envelope';
import type { JournalKeys } from '../crypto/keys';
import { jobs, pages, type Job, type JobType, type PageRow } from '../database/schema';
import type { Journal, Store } from '../journal/types';
import { countPages, matchPagesInRange, PAGE_ORDER } from './pageRows';
import { getPageState, getPageStatus, type PageState } from './pageState';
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
  /** The day and month written on the page. Set only in the state `yearRequired`. */
  yearlessDate: WrittenDate | null;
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
  return results.map((result, index) => summarizePage(journal, result, results[index - 1]?.row));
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

function summarizePage(
  { jobRunner, keys }: Journal,
  { row, job }: RowWithJob,
  previousRow?: PageRow,
): PageSummary {
  const { id, entryDate, contentHash, sourceKind, errorCode, blockReason, isUndated } = row;
  const { runningJobs } = jobRunner.state.getState();
  const isJobRunning = runningJobs.some(({ revision }) => revision === job?.revision);
  const ownState = getPageState(row, job, isJobRunning);
  const state =
    ownState === 'dateRequired' && canInheritDate(row, previousRow) ? 'awaitingBatch' : ownState;
  const yearlessDate = state === 'dateRequired' ? findYearlessDate(keys, row) : null;
  return {
    id,
    entryDate,
    contentHash,
    sourceKind,
    errorCode,
    blockReason,
    isUndated,
    status: getPageStatus(row, job, state),
    state: yearlessDate ? 'yearRequired' : state,
    yearlessDate,
    hasTranscript: row.transcript !== null,
    job,
  };
}

/** The date chosen for `previousRow` may also date `row`, so a list asks only about the former. */
function canInheritDate(row: PageRow, previousRow: PageRow | undefined): boolean {
  return row.status === 'done' && previousRow?.batchId === row.batchId && previousRow.isUndated;
}

function findYearlessDate(keys: JournalKeys, row: PageRow): WrittenDate | null {
  const transcript = decryptTranscript(keys, row);
  const writtenDate = isReadable(transcript) ? transcript.writtenDate : null;
  return writtenDate?.year === null ? writtenDate : null;
}
