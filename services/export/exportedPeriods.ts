import { and, eq, isNotNull } from 'drizzle-orm';
import type { IsoDate } from '@/utils/dates';
import { UNREADABLE, type Decrypted } from '../crypto/envelope';
import { records } from '../database/schema';
import type { Store } from '../journal/types';
import {
  computeEnergyTrend,
  computeFigures,
  computeThemeShifts,
  type Figures,
  type ThemeShift,
} from '../reflections/figures';
import { getDayPeriod, getPeriodRange, PERIOD_RULES, type Period } from '../reflections/periods';
import {
  listMirrors,
  listPreviousMonthMirrors,
  readReflection,
} from '../reflections/reflectionRecords';
import type { DailyMirror, ReflectionByKind } from '../reflections/schemas';
import {
  getDayMarkdownPath,
  readExportedPages,
  type ExportedPage,
  type PageListing,
} from './exportedPages';
import type { ExportContext } from './types';

export type ReportPeriod = Period<'weeklyReport' | 'monthlyOverview'>;

export interface ExportedDay {
  /** Null for the pages that have no date yet. */
  date: IsoDate | null;
  pages: ExportedPage[];
  mirror: Decrypted<DailyMirror> | null;
}

export interface ExportedReport
  extends ReportPeriod, Pick<Figures, 'averageEnergy' | 'themeCounts' | 'moodCounts'> {
  energyByDay: { date: IsoDate; energy: number | null }[];
  /** Of a month only. */
  energyTrend?: number;
  themeShifts?: ThemeShift[];
  prose: Decrypted<ReflectionByKind[ReportPeriod['kind']]> | null;
}

export function getReportMarkdownPath({ kind, id }: ReportPeriod): string {
  return `${kind === 'weeklyReport' ? 'weeks' : 'months'}/${id}.md`;
}

export async function listMirrorDates({ database }: Store): Promise<IsoDate[]> {
  const rows = await database
    .select({ id: records.id })
    .from(records)
    .where(and(eq(records.kind, 'dailyMirror'), isNotNull(records.ciphertext)));
  return rows.map(({ id }) => id);
}

export async function readExportedDay(
  context: ExportContext,
  date: IsoDate | null,
  listings: PageListing[],
): Promise<ExportedDay> {
  const mirror = date === null ? null : await readReflection(context.journal, getDayPeriod(date));
  if (mirror === UNREADABLE) {
    context.omissions.push({ path: getDayMarkdownPath(date), reason: 'reflectionUnreadable' });
  }
  return { date, pages: await readExportedPages(context, date, listings), mirror };
}

/** Returns null for a period that has too few written days for a report. */
export async function readExportedReport(
  { journal, omissions }: ExportContext,
  period: ReportPeriod,
): Promise<ExportedReport | null> {
  const dateRange = getPeriodRange(period);
  const { mirrors } = await listMirrors(journal, dateRange);
  const prose = await readReflection(journal, period);
  if (prose === UNREADABLE) {
    omissions.push({ path: getReportMarkdownPath(period), reason: 'reflectionUnreadable' });
  }
  if (mirrors.length === 0) return null;
  if (prose === null && mirrors.length < PERIOD_RULES[period.kind].minInputCount) return null;

  const { days, ...figures } = computeFigures(dateRange, mirrors);
  const energyByDay = days.map(({ date, mirror }) => ({ date, energy: mirror?.energy ?? null }));
  const report = { ...period, ...figures, energyByDay, prose };
  if (period.kind === 'weeklyReport') return report;

  return {
    ...report,
    energyTrend: computeEnergyTrend(mirrors),
    themeShifts: computeThemeShifts(mirrors, await listPreviousMonthMirrors(journal, period.id)),
  };
}
