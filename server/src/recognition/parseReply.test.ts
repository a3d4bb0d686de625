import { describe, expect, it } from 'vitest';
import { MAX_PAGE_TEXT_LENGTH } from '../limits.js';
import { parseReply } from './parseReply.js';

const NOW = new Date('2027-01-09T10:00:00Z');

function parseFields(fields, userLanguages = ['en'], now = NOW) {
  return parseReply(
    { text: 'A day.', languages: ['en'], writtenDate: null, ...fields },
    userLanguages,
    now,
  );
}

function createDistinctWords(length) {
  const words = Array.from({ length }, (_word, index) => (index * 7919).toString(36));
  return `${words.join(' ').slice(0, length - 1)}.`;
}

describe('uncertain words', () => {
  it.each([
    ['👩‍👩‍👧 with [[Marta]]', '👩‍👩‍👧 with Marta', ['Marta']],
    ['cafe\u0301 [[ferme\u0301]] [[?]]', 'cafe\u0301 ferme\u0301 ?', ['ferme\u0301', '?']],
    ['[[cafe]]\u0301 au lait', 'cafe\u0301 au lait', ['cafe\u0301']],
    ['Mar[[ta,]] again', 'Marta, again', ['Marta']],
    ['a [[long, well-kept]] lawn', 'a long, well-kept lawn', ['long', 'well-kept']],
    ['今天[[天气]]很好', '今天天气很好', ['天气']],
    ['\n one\r\n[[two]]\u0000 ', 'one\ntwo', ['two']],
    ['one [[two and [[three]]', 'one two and three', ['three']],
    ['one]] and [[two] and[[]] more', 'one and two and more', ['two']],
    ['[x] buy [[[milk]]] a[b[0]]', '[x] buy [milk] a[b[0]]', ['milk']],
  ])('are extracted from %j', (replyText, expectedText, expectedWords) => {
    const { text, lowConfidenceSpans } = parseFields({ text: replyText });

    expect(text).toBe(expectedText);
    expect(lowConfidenceSpans.map(({ start, end }) => text.slice(start, end))).toEqual(
      expectedWords,
    );
  });
});

describe('a blank page', () => {
  it.each(['', ' \n', '[[ ]]'])('with text %j has no language or date', (text) => {
    const recognition = parseFields({ text, writtenDate: { year: 2027, month: 1, day: 9 } });

    expect(recognition).toEqual({
      text: '',
      languages: [],
      lowConfidenceSpans: [],
      writtenDate: null,
    });
  });
});

describe('repetition', () => {
  it.each([
    [
      'an affirmation 20 times',
      'I am allowed to rest before everything on my list is finished.\n'.repeat(20),
    ],
    ['an affirmation 55 times', 'I am grateful for the work that is coming to me.\n'.repeat(55)],
    ['a mantra 108 times', 'Om namah shivaya '.repeat(108)],
    ['a Chinese affirmation 20 times', '我值得被爱，我已经足够好了。'.repeat(20)],
    ['a divider', `Morning\n${'-'.repeat(150)}\nEvening`],
  ])('is accepted for %s', (_name, text) => {
    expect(parseFields({ text }).text).toBe(text.trim());
  });

  it.each([
    ['a character', `So tired${'d'.repeat(600)}`],
    ['a word', `Went to ${'the '.repeat(200)}shop.`],
    ['a sentence', 'Then I went home and thought about it for a while. '.repeat(90)],
    ['a paragraph', createDistinctWords(700).repeat(6)],
    ['a Chinese phrase', '今天天气很好。'.repeat(150)],
    [
      'a numbered line',
      Array.from({ length: 200 }, (_line, index) => `${index}. Call Ana`).join('\n'),
    ],
  ])('is rejected for a loop of %s', (_name, text) => {
    expect(() => parseFields({ text })).toThrow(
      expect.objectContaining({ code: 'model_reply_invalid' }),
    );
  });
});

describe('MAX_PAGE_TEXT_LENGTH', () => {
  it('does not count markers', () => {
    const text = `[[a]] ${createDistinctWords(MAX_PAGE_TEXT_LENGTH - 2)}`;

    expect(parseFields({ text }).text).toHaveLength(MAX_PAGE_TEXT_LENGTH);
  });

  it('rejects a longer text', () => {
    const text = createDistinctWords(MAX_PAGE_TEXT_LENGTH + 1);

    expect(() => parseFields({ text })).toThrow(
      expect.objectContaining({ code: 'page_text_too_long' }),
    );
  });
});

describe('languages', () => {
  it.each([
    [['EN', 'en-US', ' de_AT'], ['en'], ['en', 'de']],
    [['eng', 'deu', 'iw'], ['en'], ['en', 'de', 'he']],
    [['zh'], ['en', 'zh-Hant'], ['zh-Hant']],
    [['zh-Hant'], ['zh-Hans', 'zh-Hant'], ['zh-Hant']],
    [['und', 'xx', 'unknown', '', 'fr'], ['en'], ['fr']],
  ])('%j for a user of %j become %j', (languages, userLanguages, expectedLanguages) => {
    expect(parseFields({ languages }, userLanguages).languages).toEqual(expectedLanguages);
  });
});

describe('writtenDate', () => {
  it.each([
    [27, 2027],
    [5, 2005],
    [98, 1998],
    [28, 1928],
    [1998, 1998],
    [null, null],
    [2072, null],
    [1850, null],
    [-3, null],
  ])('with year %s gets year %s', (year, expectedYear) => {
    const { writtenDate } = parseFields({ writtenDate: { year, month: 1, day: 2 } });

    expect(writtenDate).toEqual({ year: expectedYear, month: 1, day: 2 });
  });

  it('accepts a year that has begun only east of UTC', () => {
    const fields = { writtenDate: { year: 28, month: 1, day: 1 } };

    expect(parseFields(fields, ['en'], new Date('2027-12-31T12:00:00Z')).writtenDate.year).toBe(
      2028,
    );
  });

  it('accepts 29 February without a year', () => {
    const writtenDate = { year: null, month: 2, day: 29 };

    expect(parseFields({ writtenDate }).writtenDate).toEqual(writtenDate);
  });

  it.each([
    [2023, 2, 29],
    [null, 4, 31],
    [2026, 13, 1],
    [0, 0, 0],
    [2026, 1, 1.5],
  ])('is null for the impossible date %s-%s-%s', (year, month, day) => {
    expect(parseFields({ writtenDate: { year, month, day } }).writtenDate).toBeNull();
  });
});
