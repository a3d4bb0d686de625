import { describe, expect, it } from 'vitest';
import { createMirrors, createMonthRequest, createWeekRequest } from '../../test/reflections.js';
import { createScriptedModel, signal } from '../../test/scriptedModel.js';
import { reflectMonth } from './reflectMonth.js';
import { reflectWeek } from './reflectWeek.js';

const NO_CITATION = { code: 'no_citation' };
const mirrors = createMirrors([
  'wasted the whole afternoon',
  'so tired',
  'a disaster of a review',
  'so tired',
  'Slept until ten. Good.',
]);
const citations = mirrors.map(({ themes }) => themes[0].citations[0]);

describe('reflectWeek', () => {
  function createWeekModel(quotes) {
    return createScriptedModel([{ patternNote: { text: 'Rest keeps returning.', quotes } }]);
  }

  it("cites part of a mirror's quote with that quote's page", async () => {
    const { patternNote } = await reflectWeek(
      createWeekModel(['slept until ten']),
      createWeekRequest(mirrors),
      signal,
    );

    expect(patternNote.citations).toEqual([{ ...citations[4], quote: 'Slept until ten' }]);
  });

  it("rejects a quote of a mirror's own prose", async () => {
    const model = createWeekModel([mirrors[0].reflection[0].text]);

    await expect(reflectWeek(model, createWeekRequest(mirrors), signal)).rejects.toMatchObject(
      NO_CITATION,
    );
  });

  it('sends the days in date order with their weekdays', async () => {
    const model = createWeekModel(['so tired']);

    await reflectWeek(model, createWeekRequest([mirrors[1], mirrors[0]]), signal);

    expect(model.requests[0].input.days.map(({ date }) => date)).toEqual([
      'Tuesday 2026-12-01',
      'Wednesday 2026-12-02',
    ]);
  });

  it('makes no request when no mirror has a quote left', async () => {
    const model = createWeekModel(['so tired']);
    const emptyMirrors = mirrors.map((mirror) => ({ ...mirror, themes: [], reflection: [] }));

    await expect(reflectWeek(model, createWeekRequest(emptyMirrors), signal)).rejects.toMatchObject(
      NO_CITATION,
    );
    expect(model.requests).toEqual([]);
  });
});

describe('reflectMonth', () => {
  const VALID_NOTE = {
    text: 'You stopped apologising.',
    earlierQuote: citations[0].quote,
    laterQuote: citations[4].quote,
  };

  function createChecks(length) {
    return Array.from({ length }, (_check, index) => ({
      text: `Question ${index}?`,
      quotes: ['a disaster'],
    }));
  }

  function reflectWithReply(replyFields) {
    const model = createScriptedModel([
      { growthNotes: [VALID_NOTE], perspectiveChecks: createChecks(2), ...replyFields },
    ]);
    return reflectMonth(model, createMonthRequest(mirrors.toReversed()), signal);
  }

  it('gives a growth note an earlier and then a later citation', async () => {
    expect((await reflectWithReply({})).growthNotes[0].citations).toEqual([
      citations[0],
      citations[4],
    ]);
  });

  it('cites the first and last date of words that were written twice', async () => {
    const note = {
      text: 'The same words return.',
      earlierQuote: 'so tired',
      laterQuote: 'so tired',
    };

    const { growthNotes } = await reflectWithReply({ growthNotes: [note] });

    expect(growthNotes[0].citations).toEqual([citations[1], citations[3]]);
  });

  it.each([
    ['reversed quotes', 'Slept until ten', 'the whole afternoon'],
    ['quotes from one date', 'wasted', 'the whole afternoon'],
    ['an invented quote', 'wasted', 'rest is productive'],
  ])('drops a growth note with %s', async (_name, earlierQuote, laterQuote) => {
    const note = { text: 'You changed.', earlierQuote, laterQuote };

    const { growthNotes } = await reflectWithReply({ growthNotes: [note, VALID_NOTE] });

    expect(growthNotes.map(({ text }) => text)).toEqual([VALID_NOTE.text]);
  });

  it('accepts a month in which the model finds no growth', async () => {
    expect((await reflectWithReply({ growthNotes: [] })).growthNotes).toEqual([]);
  });

  it('rejects a reply whose growth notes are all invalid', async () => {
    const growthNotes = [{ ...VALID_NOTE, laterQuote: 'rest is productive' }];

    await expect(reflectWithReply({ growthNotes })).rejects.toMatchObject(NO_CITATION);
  });

  it('keeps at most four perspective checks', async () => {
    expect(
      (await reflectWithReply({ perspectiveChecks: createChecks(6) })).perspectiveChecks,
    ).toHaveLength(4);
  });

  it('rejects a reply with one perspective check', async () => {
    await expect(reflectWithReply({ perspectiveChecks: createChecks(1) })).rejects.toMatchObject(
      NO_CITATION,
    );
  });
});
