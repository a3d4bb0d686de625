import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createDayRequest } from '../../test/reflections.js';
import { createScriptedModel, signal } from '../../test/scriptedModel.js';
import { MAX_PARAGRAPH_COUNT } from './limits.js';
import { reflectDay } from './reflectDay.js';
import { dayReflectionSchema } from './schemas.js';

const OPTIONS = { seed: 20270109, numRuns: 150 };
const WORDS = [
  'river',
  "can't",
  'café',
  'cafe\u0301',
  'Straße',
  'люблю',
  '天气',
  '“no”',
  'again.',
  '🙂ok',
  '날씨',
];

/** Differences that keep a quote real. */
const RESTYLINGS = [
  (quote) => quote,
  (quote) => quote.toUpperCase(),
  (quote) => quote.normalize('NFD'),
  (quote) => `"${quote.replaceAll(' ', '\n').replaceAll("'", '’')}"`,
];
const FALSIFICATIONS = [
  () => '',
  () => 'an invented sentence',
  (quote) => `never ${quote}`,
  (quote) => quote.replace(/\p{L}/u, 'z'),
];

const quoteArbitrary = fc.record({
  pageIndex: fc.nat(),
  wordIndex: fc.nat(),
  wordCount: fc.integer({ min: 1, max: 80 }),
  changeQuote: fc.constantFrom(...RESTYLINGS, ...FALSIFICATIONS),
});
const scenarioArbitrary = fc.record({
  pages: fc.array(
    fc.array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 120, size: 'max' }),
    { minLength: 1, maxLength: 3 },
  ),
  statements: fc.array(fc.array(quoteArbitrary, { maxLength: 6 }), { maxLength: 8 }),
});

async function reflectScenario({ pages, statements }) {
  const drafts = statements.map((quotes, index) => ({
    text: `Statement ${index}`,
    quotes: quotes.map(({ pageIndex, wordIndex, wordCount, changeQuote }) => {
      const words = pages[pageIndex % pages.length];
      return changeQuote(
        words
          .slice(wordIndex % words.length)
          .slice(0, wordCount)
          .join(' '),
      );
    }),
  }));
  const validDraft = { text: 'Valid', quotes: [pages[0][0]] };
  const reply = {
    themes: [...drafts, validDraft],
    reflection: [...drafts, validDraft],
    question: validDraft,
    moodLabel: 'calm',
    moodScore: 1,
    energy: 3,
    hasCrisisIndicators: false,
  };
  const request = createDayRequest(pages.map((words) => words.join(' ')));
  return { request, mirror: await reflectDay(createScriptedModel([reply]), request, signal) };
}

function assertForScenarios(assertResult) {
  return fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) =>
      assertResult({ ...scenario, ...(await reflectScenario(scenario)) }),
    ),
    OPTIONS,
  );
}

describe('with a model that invents, alters and omits quotes', () => {
  it('every citation is a substring of its page', () =>
    assertForScenarios(({ request, mirror }) => {
      const statements = [...mirror.themes, ...mirror.reflection, mirror.question];
      for (const { pageId, quote } of statements.flatMap(({ citations }) => citations)) {
        expect(request.pages.find((page) => page.pageId === pageId).text).toContain(quote);
      }
    }));

  it('exactly the statements with a real quote are kept', () =>
    assertForScenarios(({ statements, mirror }) => {
      const expectedTexts = statements.flatMap((quotes, index) =>
        quotes.some(({ changeQuote }) => RESTYLINGS.includes(changeQuote))
          ? `Statement ${index}`
          : [],
      );

      expect(mirror.reflection.map(({ text }) => text)).toEqual(
        [...expectedTexts, 'Valid'].slice(0, MAX_PARAGRAPH_COUNT),
      );
    }));

  it('the mirror stays within the limits of its schema', () =>
    assertForScenarios(({ mirror }) => {
      expect(dayReflectionSchema.parse(mirror)).toEqual(mirror);
    }));
});
