import { v4 as generateUuid } from 'uuid';
import {
  getDayPeriod,
  getMonthPeriod,
  getPeriodRange,
  getWeekPeriod,
  PERIOD_RULES,
  type Period,
} from '@/services/reflections/periods';
import type { Transcript } from '@/services/pages/transcript';
import type { ReflectionByKind, ReflectionKind, Statement } from '@/services/reflections/schemas';
import { shiftDate, type IsoDate } from '@/utils/dates';
import { formatDate } from '@/utils/formatDate';
import { SAMPLE_ENTRIES } from './entries';
import { GROWTH_NOTES, PATTERN_NOTES, PERSPECTIVE_CHECKS } from './reportStatements';
import type { SampleEntry, SampleStatement } from './types';

const GROWTH_NOTE_COUNT = 2;
const PERSPECTIVE_CHECK_COUNT = 3;

export interface SamplePage {
  id: string;
  entryDate: IsoDate;
  transcript: Transcript;
}

export interface SampleReflection<Kind extends ReflectionKind = ReflectionKind> {
  period: Period<Kind>;
  content: Omit<ReflectionByKind[Kind], 'inputHash' | 'generatedAt'>;
}

interface SampleContent {
  pages: SamplePage[];
  /** Mirrors come first, because a report's `inputHash` is computed from them. */
  reflections: SampleReflection[];
}

/** Dates the entries so that the last is on `today`, and links each quote to its page. */
export function createSampleContent(today: IsoDate): SampleContent {
  const days = SAMPLE_ENTRIES.map((entry) => {
    const date = shiftDate(today, -entry.daysAgo);
    return { entry, date, pages: createPages(entry, date) };
  });
  const dates = days.map(({ date }) => date);
  const pages = days.flatMap((day) => day.pages);
  return {
    pages,
    reflections: [
      ...days.map((day) => createMirror(day.entry, day.date, day.pages)),
      ...listReportPeriods(dates.map(getWeekPeriod)).map((week) => createWeeklyReport(week, pages)),
      ...listReportPeriods(dates.map(getMonthPeriod)).map((month) =>
        createMonthlyOverview(month, pages),
      ),
    ],
  };
}

function createPages(
  { pages, languages, uncertainWord }: SampleEntry,
  entryDate: IsoDate,
): SamplePage[] {
  const heading = `${formatDate(entryDate, 'weekdayShort')} ${formatDate(entryDate, 'dayMonthShort')}`;
  return pages.map((body, index) => {
    const text = index === 0 ? `${heading}\n${body}` : body;
    const transcript = {
      text,
      languages,
      lowConfidenceSpans: uncertainWord ? findSpans(text, uncertainWord) : [],
      writtenDate: null,
      editedByUser: false,
      editIds: [],
      conflictingTexts: [],
    };
    return { id: generateUuid(), entryDate, transcript };
  });
}

function findSpans(text: string, word: string): Transcript['lowConfidenceSpans'] {
  const start = text.indexOf(word);
  return start < 0 ? [] : [{ start, end: start + word.length }];
}

/** Leaves out each statement that has a quote which none of `pages` contains. */
function linkStatements(statements: SampleStatement[], pages: SamplePage[]): Statement[] {
  return statements.flatMap(([text, ...quotes]) => {
    const citations = quotes.flatMap((quote) => {
      const page = pages.find(({ transcript }) => transcript.text.includes(quote));
      return page ? { pageId: page.id, quote } : [];
    });
    return citations.length === quotes.length ? { text, citations } : [];
  });
}

function createMirror(
  entry: SampleEntry,
  date: IsoDate,
  pages: SamplePage[],
): SampleReflection<'dailyMirror'> {
  return {
    period: getDayPeriod(date),
    content: {
      date,
      pageIds: pages.map(({ id }) => id),
      moodLabel: entry.moodLabel,
      moodScore: entry.moodScore,
      energy: entry.energy,
      themes: linkStatements(Object.entries(entry.themes), pages),
      reflection: linkStatements(entry.reflection, pages),
      question: linkStatements([entry.question], pages)[0] ?? null,
      hasCrisisIndicators: false,
    },
  };
}

/** Takes the period of each written day, and returns those with enough days for a report. */
function listReportPeriods<Kind extends ReflectionKind>(periods: Period<Kind>[]): Period<Kind>[] {
  const distinctPeriods = new Map(periods.map((period) => [period.id, period]));
  return [...distinctPeriods.values()].filter(({ kind, id }) => {
    const dayCount = periods.filter((period) => period.id === id).length;
    return dayCount >= PERIOD_RULES[kind].minInputCount;
  });
}

function selectPages(period: Period, pages: SamplePage[]): SamplePage[] {
  const { firstDate, lastDate } = getPeriodRange(period);
  return pages.filter(({ entryDate }) => entryDate >= firstDate && entryDate <= lastDate);
}

function createWeeklyReport(
  period: Period<'weeklyReport'>,
  allPages: SamplePage[],
): SampleReflection<'weeklyReport'> {
  const patternNotes = linkStatements(PATTERN_NOTES, selectPages(period, allPages));
  return { period, content: { patternNote: patternNotes.at(-1) ?? null } };
}

function createMonthlyOverview(
  period: Period<'monthlyOverview'>,
  allPages: SamplePage[],
): SampleReflection<'monthlyOverview'> {
  const pages = selectPages(period, allPages);
  return {
    period,
    content: {
      growthNotes: linkStatements(GROWTH_NOTES, pages).slice(-GROWTH_NOTE_COUNT),
      perspectiveChecks: linkStatements(PERSPECTIVE_CHECKS, pages).slice(-PERSPECTIVE_CHECK_COUNT),
    },
  };
}
