import { describe, expect, it } from 'vitest';
import { findDifferences, isHardToRead, remapSpans } from './words';

const findSpans = (text, ...words) =>
  words.map((word) => ({ start: text.indexOf(word), end: text.indexOf(word) + word.length }));
const sliceSpans = (text, spans) => spans.map(({ start, end }) => text.slice(start, end));

describe('isHardToRead', () => {
  const english = 'One, two, three, four, five, six, seven, eight, nine, don’t.';
  const chinese = '今天早上我去河边散步。';
  const japanese = 'きょうはカワへ行った。';

  it.each([
    ['4 of 10 words', english, ['One', 'two', 'three', 'four'], false],
    ['5 of 10 words', english, ['One', 'two', 'three', 'four', 'five'], true],
    ['4 of 10 Chinese characters', chinese, ['今天早上'], false],
    ['5 of 10 Chinese characters', chinese, ['今天早上我'], true],
    ['4 of 10 Japanese characters', japanese, ['きょうは'], false],
    ['5 of 10 Japanese characters', japanese, ['きょう', 'カワ'], true],
    ['1 illegible word of 2', 'Dear ?', ['?'], true],
    ['an empty text', '', [], false],
  ])('classifies %s', (_name, text, uncertainWords, expected) => {
    expect(isHardToRead(text, findSpans(text, ...uncertainWords))).toBe(expected);
  });
});

describe('remapSpans', () => {
  const text = 'Said yes to Marta again, eine ruhige Müdigkeit.';
  const spans = findSpans(text, 'Marta', 'ruhige');

  it.each([
    ['an insertion before them', `🌧 Rain. ${text}`, ['Marta', 'ruhige']],
    ['a deletion between them', 'Said yes to Marta, ruhige Müdigkeit.', ['Marta', 'ruhige']],
    ['a replaced word', text.replace('Marta', 'Maria'), ['ruhige']],
    ['a lengthened word', text.replace('ruhige', 'ruhigere'), ['Marta']],
    ['a rewritten text', 'Nothing of it is left.', []],
  ])('keeps only the untouched words after %s', (_name, editedText, expectedWords) => {
    expect(sliceSpans(editedText, remapSpans(spans, text, editedText))).toEqual(expectedWords);
  });

  it('drops a span of Chinese characters when its last character changes', () => {
    const spans = remapSpans(
      findSpans('今天去河边散步', '今天', '河边'),
      '今天去河边散步',
      '今天去河里散步',
    );

    expect(spans).toEqual([{ start: 0, end: 2 }]);
  });
});

describe('findDifferences', () => {
  it('joins adjacent differing words', () => {
    const text = 'Walked to the old mill with Ana.';

    const spans = findDifferences(text, ['Walked to the river with Anna.']);

    expect(sliceSpans(text, spans)).toEqual(['old mill', 'Ana']);
  });
});
