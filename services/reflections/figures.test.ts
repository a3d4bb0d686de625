import { describe, expect, it } from 'vitest';
import { getWeekRange } from '@/utils/dates';
import {
  classifyEnergyTrend,
  computeEnergyTrend,
  computeFigures,
  computeThemeShifts,
  countThemes,
} from './figures';

const WEEK = getWeekRange('2027-02-01');

function createMirror({ day = 1, themes = [], ...fields }) {
  return {
    date: `2027-02-${String(day).padStart(2, '0')}`,
    themes: themes.map((text) => ({ text, citations: [] })),
    moodLabel: 'neutral',
    moodScore: 0,
    energy: 3,
    ...fields,
  };
}

const createEnergyMirrors = (energyByDay) =>
  Object.entries(energyByDay).map(([day, energy]) => createMirror({ day, energy }));
const createThemeMirrors = (...themeLists) => themeLists.map((themes) => createMirror({ themes }));

describe('energy', () => {
  const mirrors = createEnergyMirrors({ 1: 2, 2: 1, 4: 3, 5: 5, 6: 3 });

  it('is null on a day without writing', () => {
    expect(computeFigures(WEEK, mirrors).energyByDay).toEqual([2, 1, null, 3, 5, 3, null]);
  });

  it('is averaged over the written days', () => {
    expect(computeFigures(WEEK, mirrors).averageEnergy).toBe(2.8);
  });

  it('has a trend over the day of the month', () => {
    expect(computeEnergyTrend(createEnergyMirrors({ 1: 1, 2: 2, 3: 3, 4: 4, 20: 5 }))).toBeCloseTo(
      0.16,
      10,
    );
  });

  it.each([
    [0.01, 'steady', 'none'],
    [-0.03, 'falling', 'quarter'],
    [0.07, 'rising', 'half'],
    [0.16, 'rising', 'whole'],
    [-1, 'falling', 'more'],
  ])('with a trend of %f is %s by %s', (energyTrend, direction, size) => {
    expect(classifyEnergyTrend(energyTrend)).toEqual({ direction, size });
  });
});

describe('themes', () => {
  it('are counted by day, not by mention', () => {
    expect(countThemes(createThemeMirrors(['Work', 'Work', 'Work', 'Rest'], ['Rest']))).toEqual([
      { theme: 'Rest', count: 2 },
      { theme: 'Work', count: 1 },
    ]);
  });

  it('are equal regardless of case and Unicode normalization', () => {
    expect(countThemes(createThemeMirrors(['Café'], ['cafe\u0301']))).toEqual([
      { theme: 'Café', count: 2 },
    ]);
  });

  it('shift by the difference in days, largest first', () => {
    const mirrors = createThemeMirrors(['Rest', 'Sleep']);
    const previousMirrors = createThemeMirrors(['Work', 'Sleep'], ['Work']);

    expect(computeThemeShifts(mirrors, previousMirrors)).toEqual([
      { theme: 'Work', delta: -2 },
      { theme: 'Rest', delta: 1 },
    ]);
  });
});

describe('moods', () => {
  it('are counted by label, lowest first', () => {
    const calm = { moodLabel: 'calm', moodScore: 1 };
    const sad = { moodLabel: 'sad', moodScore: -2 };

    expect(computeFigures(WEEK, [calm, sad, calm].map(createMirror)).moodCounts).toEqual([
      { ...sad, count: 1 },
      { ...calm, count: 2 },
    ]);
  });
});
