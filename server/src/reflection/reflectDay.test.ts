import { describe, expect, it } from 'vitest';
import { createDayRequest } from '../../test/reflections.js';
import { createScriptedModel, signal } from '../../test/scriptedModel.js';
import { reflectDay } from './reflectDay.js';

const request = createDayRequest(['Walked to the river.', 'Said yes to Marta again.']);
const VALID_DRAFT = { text: 'The word you use is “again”.', quotes: ['said yes to marta'] };
const INVENTED_DRAFT = { text: 'You miss the sea.', quotes: ['I miss the sea'] };
const VALID_REPLY = {
  themes: [{ text: 'Time alone', quotes: ['the river'] }],
  reflection: [VALID_DRAFT],
  question: { text: 'What did you want to say?', quotes: ['Said yes'] },
  moodLabel: 'calm',
  moodScore: 1,
  energy: 3,
  hasCrisisIndicators: false,
};

function reflectWithReply(replyFields, requestFields = {}) {
  const model = createScriptedModel([{ ...VALID_REPLY, ...replyFields }]);
  return reflectDay(model, { ...request, ...requestFields }, signal);
}

async function listThemes(names, requestFields) {
  const themes = names.map((text) => ({ text, quotes: ['the river'] }));
  return (await reflectWithReply({ themes }, requestFields)).themes.map(({ text }) => text);
}

describe('a statement', () => {
  it("cites its page in the page's spelling", async () => {
    const { reflection } = await reflectWithReply({});

    expect(reflection[0].citations).toEqual([
      { pageId: request.pages[1].pageId, quote: 'Said yes to Marta' },
    ]);
  });

  it.each([
    ['an invented quote', INVENTED_DRAFT],
    ['an altered quote', { text: 'You refused.', quotes: ['Said no to Marta again'] }],
    ['a quote across two pages', { text: 'You went on.', quotes: ['the river. Said yes'] }],
    ['no quote', { text: 'You are tired.', quotes: [] }],
    ['an invented quote in its text', { text: 'You call it «freedom».', quotes: ['the river'] }],
    ['no text', { text: ' ', quotes: ['the river'] }],
    ['a text past the limit', { text: 'You walk. '.repeat(70), quotes: ['the river'] }],
  ])('with %s is dropped', async (_name, draft) => {
    const { reflection } = await reflectWithReply({ reflection: [draft, VALID_DRAFT] });

    expect(reflection.map(({ text }) => text)).toEqual([VALID_DRAFT.text]);
  });

  it('keeps only its real, distinct quotes', async () => {
    const quotes = ['to the river', 'to the sea', 'TO THE RIVER', 'the river', 'Said yes'];

    const { reflection } = await reflectWithReply({ reflection: [{ text: 'You went.', quotes }] });

    expect(reflection[0].citations.map(({ quote }) => quote)).toEqual(['to the river', 'Said yes']);
  });
});

describe('a reply with too few verified statements', () => {
  const invalidReply = { ...VALID_REPLY, question: INVENTED_DRAFT };

  it('is replaced by the second reply', async () => {
    const { question } = await reflectDay(
      createScriptedModel([invalidReply, VALID_REPLY]),
      request,
      signal,
    );

    expect(question.text).toBe(VALID_REPLY.question.text);
  });

  it('has its invented quote named in the second request', async () => {
    const model = createScriptedModel([invalidReply, VALID_REPLY]);

    await reflectDay(model, request, signal);

    expect(model.requests[1].input.previousProblems).toContainEqual(
      expect.stringContaining('I miss the sea'),
    );
  });

  it('still contributes its crisis indicator', async () => {
    const model = createScriptedModel([
      { ...invalidReply, hasCrisisIndicators: true },
      VALID_REPLY,
    ]);

    expect((await reflectDay(model, request, signal)).hasCrisisIndicators).toBe(true);
  });

  it.each([{ themes: [] }, { reflection: [INVENTED_DRAFT] }, { question: INVENTED_DRAFT }])(
    'ends in no_citation after two requests for %j',
    async (replyFields) => {
      const model = createScriptedModel([{ ...VALID_REPLY, ...replyFields }]);

      await expect(reflectDay(model, request, signal)).rejects.toMatchObject({
        code: 'no_citation',
      });
      expect(model.requests).toHaveLength(2);
    },
  );
});

describe('themes', () => {
  it('take the spelling of a known theme', async () => {
    const knownThemes = ['Self-care', 'iPhone'];

    expect(await listThemes(['self care', 'IPHONE'], { knownThemes })).toEqual(knownThemes);
  });

  it('are de-duplicated', async () => {
    expect(await listThemes(['work', ' “Work” ', '#WORK', 'Work.'])).toEqual(['Work']);
  });

  it("are capitalized by the rules of the request's language", async () => {
    expect(await listThemes(['iş'], { language: 'tr' })).toEqual(['İş']);
  });

  it('are dropped when they are as long as a sentence', async () => {
    const sentence = 'The difficulty of declining a request from a close friend';

    expect(await listThemes([sentence, 'Rest'])).toEqual(['Rest']);
  });
});

describe('reflectDay', () => {
  it.each([
    ['sad', 2, -1],
    ['sad', -2, -2],
    ['joyful', -1, 2],
    ['neutral', 2, 0],
  ])('converts the mood %s %i to the score %i', async (moodLabel, moodScore, expectedScore) => {
    expect((await reflectWithReply({ moodLabel, moodScore })).moodScore).toBe(expectedScore);
  });

  it("asks for the request's language", async () => {
    const model = createScriptedModel([VALID_REPLY]);

    await reflectDay(model, { ...request, language: 'pt-BR' }, signal);

    expect(model.requests[0].prompt.instructions).toContain('Portuguese (pt-BR)');
  });

  it('sends the pages as data, without their ids', async () => {
    const model = createScriptedModel([VALID_REPLY]);

    await reflectDay(model, { ...request, knownThemes: ['Rest'] }, signal);

    expect(model.requests.map(({ input }) => input)).toEqual([
      { knownThemes: ['Rest'], pages: ['Walked to the river.', 'Said yes to Marta again.'] },
    ]);
  });

  it('makes no request for a day without a word', async () => {
    const model = createScriptedModel([VALID_REPLY]);

    await expect(reflectDay(model, createDayRequest(['? ?']), signal)).rejects.toMatchObject({
      code: 'no_citation',
    });
    expect(model.requests).toEqual([]);
  });
});
