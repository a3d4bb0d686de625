import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createPhone } from '@/test/phones';
import { listDates } from '@/utils/dates';
import { editTranscript } from '../pages/editTranscript';
import { changeEntryDate, deletePage } from '../pages/pageActions';
import { readDayState } from './dayState';
import { readMonthView, readWeekView } from './reportViews';

/** Two weeks. The second has days of both months. */
const DATES = listDates({ firstDate: '2026-11-25', lastDate: '2026-12-06' });
const WEEKS = [DATES.slice(0, 5), DATES.slice(5)];
const MONTHS = [DATES.slice(0, 6), DATES.slice(6)];

const dateArbitrary = fc.constantFrom(...DATES);
const wordsArbitrary = fc.tuple(
  fc.constantFrom('exhausted', 'tired', 'calm', 'laughed', 'alive'),
  fc.constantFrom('work', 'family', 'money', 'yoga'),
);
const stepArbitrary = fc.record({
  action: fc.constantFrom('add', 'edit', 'move', 'delete'),
  pageIndex: fc.nat(),
  date: dateArbitrary,
  words: wordsArbitrary,
  isOnline: fc.boolean(),
  waitsForJobs: fc.boolean(),
});

/** Applies `step` to the phone, and to `pages`, the plain list that the expected figures come from. */
async function applyStep(phone, pages, { action, pageIndex, date, words }, stepIndex) {
  const text = `Entry ${stepIndex} is about ${words.join(' and ')}.`;
  const page = pages[pageIndex % pages.length];
  if (action === 'add' || !page) {
    pages.push({ pageId: await phone.addPage(text, { entryDate: date }), text, date });
  } else if (action === 'edit') {
    await editTranscript(phone.journal, page.pageId, text);
    page.text = text;
  } else if (action === 'move') {
    await changeEntryDate(phone.journal, page.pageId, date);
    page.date = date;
  } else {
    await deletePage(phone.journal, page.pageId);
    pages.splice(pages.indexOf(page), 1);
  }
}

/** Asks the server for each day's mirror directly, without the phone's database or jobs. */
async function requestMirrors({ journal }, pages) {
  const mirrors = [];
  for (const date of DATES) {
    const dayPages = pages.filter((page) => page.date === date);
    if (dayPages.length === 0) continue;
    const body = { language: 'en', knownThemes: [], pages: dayPages };
    mirrors.push({ ...(await journal.api.POST('/reflect', { body })).data, date });
  }
  return mirrors;
}

const selectMirrors = (mirrors, dates) => mirrors.filter(({ date }) => dates.includes(date));
const listThemes = (mirrors) => mirrors.flatMap(({ themes }) => themes.map(({ text }) => text));
const computeSum = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);
const indexValues = (items, keyName, valueName) =>
  Object.fromEntries(items.map((item) => [item[keyName], item[valueName]]));

/** Counts each value, less its occurrences in `subtractedValues`, and omits a count of 0. */
function countValues(values, subtractedValues = []) {
  const counts = {};
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  for (const value of subtractedValues) counts[value] = (counts[value] ?? 0) - 1;
  return Object.fromEntries(Object.entries(counts).filter(([, count]) => count !== 0));
}

/** The least-squares slope in its pairwise form, which the source does not use. */
function computeTrend(mirrors) {
  const getDay = ({ date }) => Number(date.slice(-2));
  const differences = mirrors.flatMap((first) =>
    mirrors.map((second) => ({
      x: getDay(first) - getDay(second),
      y: first.energy - second.energy,
    })),
  );
  return (
    computeSum(differences, ({ x, y }) => x * y) / computeSum(differences, ({ x }) => x * x) || 0
  );
}

function expectFigures(view, mirrors, minDayCount) {
  expect(view.status).toBe(mirrors.length >= minDayCount ? 'current' : 'belowThreshold');
  expect(view.energyByDay).toEqual(
    view.days.map(({ date }) => selectMirrors(mirrors, [date])[0]?.energy ?? null),
  );
  expect(view.averageEnergy * mirrors.length).toBeCloseTo(
    computeSum(mirrors, ({ energy }) => energy),
  );
  expect(indexValues(view.themeCounts, 'theme', 'count')).toEqual(countValues(listThemes(mirrors)));
  expect(indexValues(view.moodCounts, 'moodLabel', 'count')).toEqual(
    countValues(mirrors.map(({ moodLabel }) => moodLabel)),
  );
}

async function expectFreshJournal({ journal }, mirrors) {
  for (const date of DATES) {
    const [mirror = null] = selectMirrors(mirrors, [date]);
    expect(await readDayState(journal, date)).toMatchObject({
      status: mirror ? 'current' : 'empty',
      reflection: mirror,
    });
  }
  for (const dates of WEEKS) {
    expectFigures(await readWeekView(journal, dates[0]), selectMirrors(mirrors, dates), 2);
  }
  let previousMirrors = [];
  for (const dates of MONTHS) {
    const view = await readMonthView(journal, dates[0]);
    const monthMirrors = selectMirrors(mirrors, dates);
    expectFigures(view, monthMirrors, 5);
    expect(view.energyTrend).toBeCloseTo(computeTrend(monthMirrors));
    expect(view.themeShifts && indexValues(view.themeShifts, 'theme', 'delta')).toEqual(
      previousMirrors.length > 0
        ? countValues(listThemes(monthMirrors), listThemes(previousMirrors))
        : null,
    );
    previousMirrors = monthMirrors;
  }
}

it('has current prose and correct figures after random adds, edits, date changes and deletions', async () => {
  const property = fc.asyncProperty(
    fc.subarray(DATES, { minLength: 9 }),
    fc.array(stepArbitrary, { minLength: 8, maxLength: 16 }),
    async (initialDates, randomSteps) => {
      const phone = await createPhone();
      const pages = [];
      const initialSteps = initialDates.map((date) => ({
        action: 'add',
        date,
        words: ['sleep'],
        isOnline: false,
      }));
      for (const [stepIndex, step] of [...initialSteps, ...randomSteps].entries()) {
        phone.network.setIsOnline(step.isOnline);
        await applyStep(phone, pages, step, stepIndex);
        if (step.waitsForJobs) await phone.waitForJobs();
      }

      phone.network.setIsOnline(true);
      await phone.waitForJobs();

      await expectFreshJournal(phone, await requestMirrors(phone, pages));
    },
  );

  await fc.assert(property, { seed: 4, numRuns: 5, endOnFailure: true });
});
