import { describe, expect, it } from 'vitest';
import { createCitationFinder } from './citations.js';

function findQuote(text, quote) {
  return createCitationFinder([{ pageId: 'first', text }])(quote)?.quote;
}

describe('createCitationFinder', () => {
  it.each([
    ['case', 'So I Said No today', 'i said no', 'I Said No'],
    ['Cyrillic case', 'Люблю тебя', 'люблю', 'Люблю'],
    ['sharp s', 'DIE STRASSE HINAB', 'die Straße', 'DIE STRASSE'],
    ['whitespace', 'I said\n  no today', ' I said no ', 'I said\n  no'],
    ['apostrophes', 'I can’t go', "I can't", 'I can’t'],
    ['added quotation marks', 'I said no today', '“I said no”', 'I said no'],
    ['a closing quotation mark', 'I said „no“ today', 'I said "no"', 'I said „no“'],
    ['an opening quotation mark', 'Then "no", I said', 'no, I said', '"no", I said'],
    ['NFD in the page', '🙂 au cafe\u0301 hier', 'au café', 'au cafe\u0301'],
    ['NFD in the quote', '오늘 날씨 좋다', '날씨 좋다'.normalize('NFD'), '날씨 좋다'],
    ['dashes and ellipses', 'Fine — or not… yet', 'fine - or not...', 'Fine — or not…'],
    ['added punctuation', 'So I said no, and left', '...I said no.', 'I said no'],
    ['missing spaces in Chinese', '今天很累，但是很开心。', '很累, 但是', '很累，但是'],
    ['a script boundary', '今日はZoomで会議', 'Zoomで', 'Zoomで'],
    ['missing spaces in Thai', 'วันนี้เหนื่อยมาก', 'เหนื่อย', 'เหนื่อย'],
    ['an earlier match inside a word', 'Unhappy, then Happy', 'happy', 'Happy'],
    ['regular expression syntax', 'is (a+)+ true', '(a+)+', '(a+)+'],
  ])('matches despite %s', (_name, text, quote, expectedQuote) => {
    expect(findQuote(text, quote)).toBe(expectedQuote);
  });

  it.each([
    ['the end of a word', 'I was unhappy there', 'happy there'],
    ['the start of a word', 'I felt restless', 'I felt rest'],
    ['the start of a contraction', "I can't do this", 'I can'],
    ['a word without its accent', 'au cafe\u0301', 'au cafe'],
    ['a kana without its voicing mark', 'そうだが', 'そうだか'],
    ['an omitted word', 'I am not fine', 'I am fine'],
    ['joined passages', 'I am not fine', 'I am … fine'],
    ['punctuation alone', 'Well... 12', '... 12'],
    ['an empty quote', 'I am fine', ''],
  ])('rejects %s', (_name, text, quote) => {
    expect(findQuote(text, quote)).toBeUndefined();
  });

  it('returns the id of the page that has the quote', () => {
    const pages = [
      { pageId: 'first', text: 'I left' },
      { pageId: 'second', text: 'early' },
    ];

    expect(createCitationFinder(pages)('early')).toEqual({ pageId: 'second', quote: 'early' });
  });

  it('truncates a long quote at a word boundary', () => {
    const text = 'yesterday and '.repeat(50);

    expect(findQuote(text, text)).toBe('yesterday and '.repeat(20).trim());
  });

  it('rejects a long partial word in a maximal page of one letter', () => {
    expect(findQuote("a'".repeat(6000), 'a'.repeat(5000))).toBeUndefined();
  });
});
