import { MIN_DAYS_FOR_MONTHLY_OVERVIEW, MIN_DAYS_FOR_WEEKLY_REPORT } from '@/constants/limits';
import {
  getDayRange,
  getMonth,
  getMonthRange,
  getWeekRange,
  getWeekStart,
  type DateRange,
  type IsoDate,
} from '@/utils/dates';
import type { JobType } from '../database/schema';
import { enqueueJobs } from '../jobs/jobQueue';
import type { Transaction } from '../journal/types';
import { formatRecordKey, type RecordKey } from '../records/records';
import type { ReflectionKind } from './schemas';

/** A day, week or month, identified by the key of its reflection record. */
export type Period<Kind extends ReflectionKind = ReflectionKind> = RecordKey<Kind>;

interface PeriodRules {
  getDateRange: (id: string) => DateRange;
  /** Transcribed pages for a day; daily mirrors for a week or month. */
  minInputCount: number;
  jobType: JobType;
}

export const PERIOD_RULES: Record<ReflectionKind, PeriodRules> = {
  dailyMirror: { getDateRange: getDayRange, minInputCount: 1, jobType: 'reflectDay' },
  weeklyReport: {
    getDateRange: getWeekRange,
    minInputCount: MIN_DAYS_FOR_WEEKLY_REPORT,
    jobType: 'reflectReport',
  },
  monthlyOverview: {
    getDateRange: getMonthRange,
    minInputCount: MIN_DAYS_FOR_MONTHLY_OVERVIEW,
    jobType: 'reflectReport',
  },
};

export function getDayPeriod(date: IsoDate): Period<'dailyMirror'> {
  return { kind: 'dailyMirror', id: date };
}

export function getWeekPeriod(date: IsoDate): Period<'weeklyReport'> {
  return { kind: 'weeklyReport', id: getWeekStart(date) };
}

export function getMonthPeriod(date: IsoDate): Period<'monthlyOverview'> {
  return { kind: 'monthlyOverview', id: getMonth(date) };
}

export function getPeriodRange({ kind, id }: Period): DateRange {
  return PERIOD_RULES[kind].getDateRange(id);
}

export function enqueuePeriodJob(
  transaction: Transaction,
  type: JobType,
  period: Period,
): Promise<void> {
  return enqueuePeriodJobs(transaction, type, [period]);
}

export function enqueuePeriodJobs(
  transaction: Transaction,
  type: JobType,
  periods: Period[],
): Promise<void> {
  const targets = periods.map((period) => ({
    targetId: formatRecordKey(period),
    ...getPeriodRange(period),
  }));
  return enqueueJobs(transaction, type, targets);
}

export function enqueueDayCheck(transaction: Transaction, date: IsoDate): Promise<void> {
  return enqueuePeriodJob(transaction, 'checkPeriod', getDayPeriod(date));
}
