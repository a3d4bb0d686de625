import type { DateRange, IsoDate } from '@/utils/dates';
import { UNREADABLE } from '../crypto/envelope';
import { pages, type PageRow } from '../database/schema';
import type { Journal, Store } from '../journal/types';
import { matchPagesInRange } from '../pages/pageRows';
import {
  computeEnergyTrend,
  computeFigures,
  computeThemeShifts,
  listThemeDays,
  type Figures,
  type ThemeDay,
  type ThemeShift,
} from './figures';
import { readDayInput, readReportInput } from './periodInput';
import {
  getDayPeriod,
  getMonthPeriod,
  getPeriodRange,
  getWeekPeriod,
  type Period,
} from './periods';
import { listMirrors, listPreviousMonthMirrors, readReflection } from './reflectionRecords';
import { readReflectionState, type ReflectionState } from './reflectionState';
import type { DailyMirror, ReportKind } from './schemas';
import { findAdjacentWrittenDates, type AdjacentDates } from './writtenDates';

type DatedPage = Pick<PageRow, 'id' | 'entryDate' | 'status'>;

export interface ReportView<Kind extends ReportKind = ReportKind>
  extends ReflectionState<Kind>, Figures, AdjacentDates {
  mirrors: DailyMirror[];
  pages: DatedPage[];
  /** Dates with writing or unread pages that have no mirror yet, so the figures omit them. */
  awaitedDates: IsoDate[];
}

export type WeekView = ReportView<'weeklyReport'>;

export interface MonthView extends ReportView<'monthlyOverview'> {
  energyTrend: number;
  /** Null when the previous month has no mirror to compare with. */
  themeShifts: ThemeShift[] | null;
}

export interface ThemeView {
  days: ThemeDay[];
  /** The days of the previous month, which a theme shift is measured against. Empty for a week. */
  previousDays: ThemeDay[];
}

/** Reads everything that the Week Report shows, for the week that contains `date`. */
export function readWeekView(journal: Journal, date: IsoDate): Promise<WeekView> {
  return readReportView(journal, getWeekPeriod(date));
}

/** Reads everything that the Month Overview shows, for the month that contains `date`. */
export async function readMonthView(journal: Journal, date: IsoDate): Promise<MonthView> {
  const view = await readReportView(journal, getMonthPeriod(date));
  const previousMirrors = await listPreviousMonthMirrors(journal, view.period.id);
  return {
    ...view,
    energyTrend: computeEnergyTrend(view.mirrors),
    themeShifts:
      previousMirrors.length > 0 ? computeThemeShifts(view.mirrors, previousMirrors) : null,
  };
}

export async function readThemeView(
  store: Store,
  period: Period<ReportKind>,
  theme: string,
): Promise<ThemeView> {
  const { mirrors } = await listMirrors(store, getPeriodRange(period));
  const previousMirrors =
    period.kind === 'monthlyOverview' ? await listPreviousMonthMirrors(store, period.id) : [];
  return {
    days: listThemeDays(mirrors, theme),
    previousDays: listThemeDays(previousMirrors, theme),
  };
}

async function readReportView<Kind extends ReportKind>(
  journal: Journal,
  period: Period<Kind>,
): Promise<ReportView<Kind>> {
  const dateRange = getPeriodRange(period);
  const datedPages = await listDatedPages(journal, dateRange);
  const input = await readReportInput(journal, dateRange);
  const figures = computeFigures(dateRange, input.mirrors);

  const awaitedDates: IsoDate[] = [];
  for (const { date, mirror } of figures.days) {
    if (!mirror && (await isMirrorExpected(journal, date, datedPages))) awaitedDates.push(date);
  }
  return {
    ...figures,
    ...(await readReflectionState(journal, period, input)),
    ...(await findAdjacentWrittenDates(journal, dateRange)),
    mirrors: input.mirrors,
    pages: datedPages,
    awaitedDates,
  };
}

function listDatedPages({ database }: Store, dateRange: DateRange): Promise<DatedPage[]> {
  return database
    .select({ id: pages.id, entryDate: pages.entryDate, status: pages.status })
    .from(pages)
    .where(matchPagesInRange(dateRange));
}

async function isMirrorExpected(
  store: Store,
  date: IsoDate,
  datedPages: DatedPage[],
): Promise<boolean> {
  const dayPages = datedPages.filter(({ entryDate }) => entryDate === date);
  if (dayPages.length === 0) return false;
  if ((await readReflection(store, getDayPeriod(date))) === UNREADABLE) return false;
  if (dayPages.some(({ status }) => status !== 'done')) return true;
  return (await readDayInput(store, date)).inputCount > 0;
}
