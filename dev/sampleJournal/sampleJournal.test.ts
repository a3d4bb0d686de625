import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { countPendingPages } from '@/services/pages/pageViews';
import { readReflectionState } from '@/services/reflections/reflectionState';
import { getAccount } from '@/services/auth/sessionState';
import { createSecondPhone, createSignedOutPhone, TODAY } from '@/test/phones';
import { listDates } from '@/utils/dates';
import { SAMPLE_ENTRIES } from './entries';
import { openSampleJournal } from './openSampleJournal';
import { GROWTH_NOTES, PATTERN_NOTES, PERSPECTIVE_CHECKS } from './reportStatements';
import { createSampleContent } from './sampleContent';

const REPORT_STATEMENTS = [...PATTERN_NOTES, ...GROWTH_NOTES, ...PERSPECTIVE_CHECKS];

const listStatements = (entry) => [
  ...Object.entries(entry.themes),
  ...entry.reflection,
  entry.question,
];
const findEntries = (quote) =>
  SAMPLE_ENTRIES.filter(({ pages }) => pages.some((text) => text.includes(quote)));

describe('the sample text', () => {
  it('has every quote of a mirror on a page of that day', () => {
    const invalidStatements = SAMPLE_ENTRIES.flatMap((entry) =>
      listStatements(entry).filter(([, quote]) => !findEntries(quote).includes(entry)),
    );
    expect(invalidStatements).toEqual([]);
  });

  it('has every quote of a report on exactly one day', () => {
    const quotes = REPORT_STATEMENTS.flatMap((statement) => statement.slice(1));
    expect(quotes.filter((quote) => findEntries(quote).length !== 1)).toEqual([]);
  });

  it('has the earlier quote first in each growth note', () => {
    for (const [, earlierQuote, laterQuote] of GROWTH_NOTES) {
      expect(findEntries(earlierQuote)[0].daysAgo).toBeGreaterThan(
        findEntries(laterQuote)[0].daysAgo,
      );
    }
  });

  it('is within the length limits of the API', () => {
    const { components, paths } = JSON.parse(readFileSync('server/openapi.json', 'utf8'));
    const { Statement, Citation } = components.schemas;
    const dayRequest = paths['/reflect'].post.requestBody.content['application/json'].schema;

    for (const [text, ...quotes] of [
      ...SAMPLE_ENTRIES.flatMap(listStatements),
      ...REPORT_STATEMENTS,
    ]) {
      expect(text.length).toBeLessThanOrEqual(Statement.properties.text.maxLength);
      for (const quote of quotes)
        expect(quote.length).toBeLessThanOrEqual(Citation.properties.quote.maxLength);
    }
    for (const theme of SAMPLE_ENTRIES.flatMap(({ themes }) => Object.keys(themes))) {
      expect(theme.length).toBeLessThanOrEqual(dayRequest.properties.knownThemes.items.maxLength);
    }
  });

  it('has prose for every report on each day of a year', () => {
    const incompleteReports = listDates({
      firstDate: '2028-01-01',
      lastDate: '2028-12-31',
    }).flatMap((today) =>
      createSampleContent(today)
        .reflections.filter(
          ({ content: { patternNote, growthNotes, perspectiveChecks } }) =>
            patternNote === null || growthNotes?.length === 0 || perspectiveChecks?.length < 2,
        )
        .map(({ period }) => `${period.id} on ${today}`),
    );
    expect(incompleteReports).toEqual([]);
  });
});

it('syncs the whole sample journal to a second phone without calling the model', async () => {
  const phone = await createSignedOutPhone();

  await openSampleJournal(phone.session, phone.devApi, () => undefined);
  await phone.waitForJobs();

  phone.email = getAccount(phone.session).user.email;
  const { journal } = await createSecondPhone(phone);
  for (const { period } of createSampleContent(TODAY).reflections) {
    expect(await readReflectionState(journal, period)).toMatchObject({
      status: 'current',
    });
  }
  expect(await countPendingPages(journal)).toBe(0);
  expect((await phone.devApi.getModelStatus()).requestCounts).toEqual({});
});
