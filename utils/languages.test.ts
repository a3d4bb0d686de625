import { describe, expect, it } from 'vitest';
import { getLanguageName, searchLanguages, selectSupportedLanguages } from './languages';

describe('getLanguageName', () => {
  it('returns the English name', () => {
    expect(getLanguageName('de')).toBe('German');
  });

  it.each(['tlh', 'constructor'])('returns the unsupported code %s unchanged', (code) => {
    expect(getLanguageName(code)).toBe(code);
  });
});

describe('selectSupportedLanguages', () => {
  it('keeps the order, without duplicates and unsupported codes', () => {
    expect(selectSupportedLanguages(['de', 'tlh', 'en', 'de'])).toEqual(['de', 'en']);
  });

  it('resolves the other codes that phones report', () => {
    expect(selectSupportedLanguages(['iw', 'nb', 'fil'])).toEqual(['he', 'no', 'tl']);
  });

  it('returns English when no code is supported', () => {
    expect(selectSupportedLanguages(['tlh'])).toEqual(['en']);
  });

  it('returns at most 10 codes', () => {
    expect(selectSupportedLanguages(searchLanguages('', []))).toHaveLength(10);
  });
});

describe('searchLanguages', () => {
  it.each([
    [' germ ', 'de'],
    ['francais', 'fr'],
    ['русск', 'ru'],
    ['日本', 'ja'],
  ])('matches "%s" to %s', (query, code) => {
    expect(searchLanguages(query, [])).toEqual([code]);
  });

  it('lists firstCodes before the other languages', () => {
    expect(searchLanguages('', ['sv', 'af']).slice(0, 3)).toEqual(['sv', 'af', 'sq']);
  });

  it('sorts the other languages by name', () => {
    const names = searchLanguages('', []).map(getLanguageName);

    expect(names).toEqual(names.toSorted());
  });
});
