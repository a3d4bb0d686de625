import { describe, expect, it } from 'vitest';
import { findMatch, findQuote } from './textSearch';

describe('findMatch', () => {
  it.each([
    ['cafe', 'Café'.normalize('NFC')],
    ['cafe', 'Café'.normalize('NFD')],
    ['CAFÉ', 'cafe'],
    ['люблю', 'Люблю'],
    ['strasse', 'Straße'],
    ['lodz', 'Łódź'],
    ['istanbul', 'İstanbul'],
    ['ΟΔΟΣ', 'οδός'],
    ['שלום', 'שָׁלוֹם'],
    ['河边', '河边'],
    ["can't  sleep", 'can’t\nsleep'],
    ['(a+b)*', '(a+b)*'],
  ])('finds %j as %j after text that changes length when folded', (query, expectedText) => {
    const text = `👩‍👧 Große e\u0301te\u0301… 한글  ${expectedText} end`;

    const { start, end } = findMatch(text, query);

    expect(text.slice(start, end)).toBe(expectedText);
  });

  it.each([
    ['かき', 'がき'],
    ['하', '한'],
    ['कम', 'काम'],
    ['.*', 'anything'],
    [' \u0301', 'a café'],
  ])('does not find %j in %j', (query, text) => {
    expect(findMatch(text, query)).toBeNull();
  });
});

describe('findQuote', () => {
  it('prefers the exact occurrence', () => {
    expect(findQuote('No time. I had no time.', 'no time')).toEqual({ start: 15, end: 22 });
  });

  it('finds a quote whose accent was corrected', () => {
    expect(findQuote('At the café', 'the cafe')).toEqual({ start: 3, end: 11 });
  });
});
