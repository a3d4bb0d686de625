import type { IsoDate } from '@/utils/dates';
import type { Journal } from '../journal/types';
import { listPagesOfDate, type PageSummary } from '../pages/pageViews';
import { getDayPeriod } from './periods';
import {
  getPauseReason,
  readReflectionState,
  type ReflectionState,
  type ReflectionStatus,
} from './reflectionState';

/** Why a day has no text to reflect on. */
type NoTextStatus = 'empty' | 'noHandwriting' | 'pagesDelayed' | 'pagesFailed';

/** With `awaitingDeadline`, a failed or delayed page holds the mirror back until 21:00. */
export type DayStatus =
  Exclude<ReflectionStatus, 'belowThreshold'> | NoTextStatus | 'reading' | 'awaitingDeadline';

export interface DayState extends Omit<ReflectionState<'dailyMirror'>, 'status'> {
  status: DayStatus;
  /** In page order, including the pages without text. */
  pages: PageSummary[];
}

export async function readDayState(journal: Journal, date: IsoDate): Promise<DayState> {
  // Pages are read first: a page recognised between the two reads must not appear to be blank.
  const pages = await listPagesOfDate(journal, date);
  const state = await readReflectionState(journal, getDayPeriod(date));
  return { ...state, pages, status: getDayStatus(journal, state, pages) };
}

function getDayStatus(
  journal: Journal,
  { status, job }: ReflectionState,
  pages: PageSummary[],
): DayStatus {
  if (status === 'unreadable') return status;

  const pageJobs = pages.filter((page) => page.status !== 'done').flatMap((page) => page.job ?? []);
  const pauseReason = getPauseReason(journal);
  if (pageJobs.length > 0 && pauseReason) return pauseReason;
  if (pageJobs.some(({ errorCode }) => errorCode === null)) return 'reading';
  if (status === 'belowThreshold') return getNoTextStatus(pages);

  const isPostponed = (job?.runAt ?? 0) > journal.dependencies.clock.getCurrentTime().getTime();
  return status === 'generating' && isPostponed ? 'awaitingDeadline' : status;
}

function getNoTextStatus(pages: PageSummary[]): NoTextStatus {
  if (pages.length === 0) return 'empty';
  if (pages.every(({ status }) => status === 'done')) return 'noHandwriting';
  return pages.some(({ status }) => status === 'failed') ? 'pagesFailed' : 'pagesDelayed';
}
