import { daysInWeek } from 'date-fns/constants';
import { listDates, parseIsoDate, type DateRange, type IsoDate } from '@/utils/dates';
import { computeMean, computeSlope } from '@/utils/statistics';
import type { Citation, DailyMirror, MoodLabel } from './schemas';

export interface ThemeCount {
  theme: string;
  /** Days, not mentions. */
  count: number;
}

export interface ThemeShift {
  theme: string;
  delta: number;
}

export interface MoodCount {
  moodLabel: MoodLabel;
  /** The rounded mean score of the days with this label. */
  moodScore: number;
  count: number;
}

export interface CalendarDay {
  date: IsoDate;
  mirror: DailyMirror | null;
}

export interface ThemeDay {
  mirror: DailyMirror;
  citations: Citation[];
}

/** The figures that a week and a month have in common. */
export interface Figures {
  days: CalendarDay[];
  /** One entry for each of `days`; null for a day without a mirror. */
  energyByDay: (number | null)[];
  averageEnergy: number;
  themeCounts: ThemeCount[];
  moodCounts: MoodCount[];
}

export function computeFigures(dateRange: DateRange, mirrors: DailyMirror[]): Figures {
  const days = listCalendarDays(dateRange, mirrors);
  return {
    days,
    energyByDay: days.map(({ mirror }) => mirror?.energy ?? null),
    averageEnergy: computeAverageEnergy(mirrors),
    themeCounts: countThemes(mirrors),
    moodCounts: countMoods(mirrors),
  };
}

export function listCalendarDays(dateRange: DateRange, mirrors: DailyMirror[]): CalendarDay[] {
  return listDates(dateRange).map((date) => ({
    date,
    mirror: mirrors.find((mirror) => mirror.date === date) ?? null,
  }));
}

/** Returns the lowest mood first. */
function countMoods(mirrors: DailyMirror[]): MoodCount[] {
  return [...new Set(mirrors.map(({ moodLabel }) => moodLabel))]
    .map((moodLabel) => {
      const scores = mirrors
        .filter((mirror) => mirror.moodLabel === moodLabel)
        .map(({ moodScore }) => moodScore);
      return { moodLabel, moodScore: Math.round(computeMean(scores)), count: scores.length };
    })
    .sort((first, second) => first.moodScore - second.moodScore);
}

/** Two themes with the same key count as one. */
function getThemeKey(theme: string): string {
  return theme.normalize('NFC').trim().toLowerCase();
}

/** Returns the most frequent theme first; ties keep the order of first appearance. */
export function countThemes(mirrors: DailyMirror[]): ThemeCount[] {
  const countsByKey = new Map<string, ThemeCount>();
  for (const mirror of mirrors) {
    const themesByKey = new Map(mirror.themes.map(({ text }) => [getThemeKey(text), text]));
    for (const [key, theme] of themesByKey) {
      const previous = countsByKey.get(key) ?? { theme, count: 0 };
      countsByKey.set(key, { ...previous, count: previous.count + 1 });
    }
  }
  return [...countsByKey.values()].sort((first, second) => second.count - first.count);
}

export function listThemeDays(mirrors: DailyMirror[], theme: string): ThemeDay[] {
  return mirrors.flatMap((mirror) => {
    const statement = mirror.themes.find(({ text }) => getThemeKey(text) === getThemeKey(theme));
    return statement ? { mirror, citations: statement.citations } : [];
  });
}

/** Returns the largest change first, and nothing when `previousMirrors` is empty. */
export function computeThemeShifts(
  mirrors: DailyMirror[],
  previousMirrors: DailyMirror[],
): ThemeShift[] {
  if (previousMirrors.length === 0) return [];
  const shiftsByKey = new Map(
    countThemes(mirrors).map(({ theme, count }) => [getThemeKey(theme), { theme, delta: count }]),
  );
  for (const { theme, count } of countThemes(previousMirrors)) {
    const shift = shiftsByKey.get(getThemeKey(theme)) ?? { theme, delta: 0 };
    shiftsByKey.set(getThemeKey(theme), { ...shift, delta: shift.delta - count });
  }
  return [...shiftsByKey.values()]
    .filter(({ delta }) => delta !== 0)
    .sort((first, second) => Math.abs(second.delta) - Math.abs(first.delta));
}

export function computeAverageEnergy(mirrors: DailyMirror[]): number {
  return computeMean(mirrors.map(({ energy }) => energy));
}

/** Returns the change in energy per day over one month's mirrors. */
export function computeEnergyTrend(mirrors: DailyMirror[]): number {
  return computeSlope(
    mirrors.map(({ date, energy }) => ({ x: parseIsoDate(date).getDate(), y: energy })),
  );
}

interface TrendClass {
  direction: 'rising' | 'falling' | 'steady';
  /** The rounded change per week, in energy points. */
  size: 'none' | 'quarter' | 'half' | 'whole' | 'more';
}

export function classifyEnergyTrend(energyTrend: number): TrendClass {
  const weeklyChange = Math.abs(energyTrend) * daysInWeek;
  if (weeklyChange < 0.125) return { direction: 'steady', size: 'none' };

  const direction = energyTrend > 0 ? 'rising' : 'falling';
  if (weeklyChange < 0.375) return { direction, size: 'quarter' };
  if (weeklyChange < 0.75) return { direction, size: 'half' };
  return { direction, size: weeklyChange < 1.25 ? 'whole' : 'more' };
}
