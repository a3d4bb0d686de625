import { describe, expect, it } from 'vitest';
import { analyzePhraseInput, applySuggestion, parsePhraseWords } from './phraseInput';

describe('parsePhraseWords', () => {
  it.each([
    ['capitals', 'Harbor VELVET Orbit maple'],
    ['line breaks', 'harbor\r\nvelvet\norbit\n\nmaple\n'],
    ['double spaces', '  harbor  velvet\u00a0 orbit\tmaple'],
    ['commas', 'harbor,velvet, orbit; maple.'],
    ['numbering', '1. harbor 2.velvet 3) orbit 4 maple'],
    ['numbering that restarts', '1. harbor 2. velvet 1. orbit 2. maple'],
    ['two numbered columns', '1 harbor 3 orbit\n2 velvet 4 maple'],
    ['accents and invisible characters', 'har\u00adbor vélvet\u200b ｏｒｂｉｔ maple'],
  ])('reads a phrase with %s', (_name, text) => {
    expect(parsePhraseWords(text)).toEqual(['harbor', 'velvet', 'orbit', 'maple']);
  });
});

describe('analyzePhraseInput', () => {
  it.each([
    ['velvet harbour orbit', { index: 1, word: 'harbour' }],
    ['velvet harb ', { index: 1, word: 'harb' }],
    ['velvet harx', { index: 1, word: 'harx' }],
    ['velvet harb', null],
    ['', null],
  ])('finds in "%s" the unknown word %j', (text, expected) => {
    expect(analyzePhraseInput(text).unknownWord).toEqual(expected);
  });

  it('treats an incomplete last word as unknown once the text is submitted', () => {
    expect(analyzePhraseInput('velvet harb', true).unknownWord).toEqual({ index: 1, word: 'harb' });
  });

  it.each([
    ['velvet orb', ['orbit']],
    ['velvet act', ['act', 'action', 'actor']],
    ['harbour velvet orb', ['harbor']],
    ['velvet orbit ', []],
  ])('suggests for "%s" the words %j', (text, expected) => {
    expect(analyzePhraseInput(text).suggestions.map(({ word }) => word)).toEqual(expected);
  });
});

describe('applySuggestion', () => {
  it('replaces the word and ends with a space', () => {
    const { words, suggestions } = analyzePhraseInput('velvet harbour orbit');

    expect(applySuggestion(words, suggestions[0])).toBe('velvet harbor orbit ');
  });
});
