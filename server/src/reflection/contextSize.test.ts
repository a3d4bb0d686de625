import { describe, expect, it } from 'vitest';
import { createDayReply } from '../../dev/model/dayReply.js';
import { createMonthReply } from '../../dev/model/reportReplies.js';
import {
  createDayRequest,
  createLargestMonthRequest,
  getLargestRequestTokens,
} from '../../test/reflections.js';
import { createScriptedModel, signal } from '../../test/scriptedModel.js';
import { MAX_PAGE_TEXT_LENGTH, MAX_PAGES_PER_ENTRY_DATE } from '../limits.js';
import { reflectDay } from './reflectDay.js';
import { reflectMonth } from './reflectMonth.js';

function createFullPages(sentence) {
  return Array.from({ length: MAX_PAGES_PER_ENTRY_DATE }, (_page, index) =>
    `${index} `.padEnd(MAX_PAGE_TEXT_LENGTH, sentence),
  );
}

describe.each([
  ['the smallest context', 6144],
  ['the default context', 24_576],
])('%s', (_contextName, maxInputTokens) => {
  it.each([
    ['English', 'Walked to the river, "again".\n'],
    ['unpunctuated Chinese', '今天很累但是很开心'],
  ])('holds every character of 30 full pages in %s', async (_name, sentence) => {
    const texts = createFullPages(sentence);
    const model = createScriptedModel([createDayReply], maxInputTokens);

    await reflectDay(model, createDayRequest(texts), signal);

    expect(model.requests.flatMap(({ input }) => input.pages ?? []).join('')).toBe(texts.join(''));
    expect(getLargestRequestTokens(model)).toBeLessThanOrEqual(maxInputTokens);
  });

  it('holds a quote from each day of the largest month, in a second attempt too', async () => {
    const perspectiveChecks = [...'甲乙丙丁戊己'].map((word) => ({
      text: word,
      quotes: [word.repeat(200)],
    }));
    const model = createScriptedModel(
      [{ growthNotes: [], perspectiveChecks }, createMonthReply],
      maxInputTokens,
    );

    await reflectMonth(model, createLargestMonthRequest(), signal);

    expect(model.requests[1].input.days.filter(({ quotes }) => quotes.length > 0)).toHaveLength(31);
    expect(getLargestRequestTokens(model)).toBeLessThanOrEqual(maxInputTokens);
  });
});

describe('a day that exceeds the context', () => {
  const texts = createFullPages('Walked to the river. ').slice(0, 8);

  it('is merged from one part for each group of pages', async () => {
    const model = createScriptedModel([createDayReply]);

    await reflectDay(model, createDayRequest(texts), signal);

    expect(model.requests.at(-1).input.parts).toHaveLength(model.requests.length - 1);
  });

  it('can cite its last page', async () => {
    const request = createDayRequest([...texts, 'For once I stayed home.']);

    const { reflection } = await reflectDay(createScriptedModel([createDayReply]), request, signal);

    expect(reflection[0].citations[0].pageId).toBe(request.pages.at(-1).pageId);
  });

  it('keeps the crisis indicator of one group', async () => {
    const createCrisisReply = (input) => ({ ...createDayReply(input), hasCrisisIndicators: true });
    const model = createScriptedModel([createCrisisReply, createDayReply]);

    expect((await reflectDay(model, createDayRequest(texts), signal)).hasCrisisIndicators).toBe(
      true,
    );
  });

  it('fails and cancels the other groups when one group fails', async () => {
    const model = createScriptedModel([
      () => Promise.reject(new Error('The request failed')),
      createDayReply,
    ]);

    await expect(reflectDay(model, createDayRequest(texts), signal)).rejects.toThrow(
      'The request failed',
    );
    expect(model.requests[1].signal.aborted).toBe(true);
  });
});
