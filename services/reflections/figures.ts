import { parseIsoDate } from '@/utils/dates';
import { computeMean, computeSlope } from '@/utils/statistics';
import type { DailyMirror } from './schemas';

export interface ThemeCount {
  theme: string;
  /** Days, not mentions. */
  count: number;
}

export interface ThemeShift {
  theme: string;
  delta: number;
}

/** Two themes with the same key count as one. */
export function getThemeKey(theme: string): string {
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
