import type { TextSpan } from './textSpans';

/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Other marks spell a word. */
const ACCENT_PATTERN = /[\u0300-\u036F\u0591-\u05BD\u05BF\u05C1\u05C2\u05C7\u064B-\u065F\u0670]/g;

/** Characters that Unicode does not decompose, and the punctuation that keyboards substitute. */
const REPLACEMENTS: Record<string, string> = {
  Æ: 'AE',
  Đ: 'D',
  Ħ: 'H',
  Ł: 'L',
  Ø: 'O',
  Œ: 'OE',
  ẞ: 'SS',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '–': '-',
  '—': '-',
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Returns a search key that ignores case, accents, Unicode form and the kind of whitespace. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(ACCENT_PATTERN, '')
    .toUpperCase()
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character] ?? character)
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .normalize('NFC');
}

/** Returns the first occurrence of `query` in `text`, comparing as `foldText` does. */
export function findMatch(text: string, query: string): TextSpan | null {
  const foldedQuery = foldText(query).trim();
  const foldedStart = foldedQuery === '' ? -1 : foldText(text).indexOf(foldedQuery);
  if (foldedStart === -1) return null;
  const start = findSourceOffset(text, foldedStart);
  const end = findSourceOffset(text, foldedStart + foldedQuery.length);
  // Both offsets are equal when the query matches part of one character, as "s" does in "ß".
  return { start, end: Math.max(end, start + 1) };
}

/** Prefers an exact occurrence. The text may have been edited since it was quoted. */
export function findQuote(text: string, quote: string): TextSpan | null {
  const start = quote === '' ? -1 : text.indexOf(quote);
  return start === -1 ? findMatch(text, quote) : { start, end: start + quote.length };
}

/** Finds, by binary search, the character of `text` that folds to `foldedOffset`. */
function findSourceOffset(text: string, foldedOffset: number): number {
  let lowOffset = 0;
  let highOffset = text.length;
  while (lowOffset < highOffset) {
    const middleOffset = Math.floor((lowOffset + highOffset) / 2);
    if (foldText(text.slice(0, middleOffset + 1)).length > foldedOffset) highOffset = middleOffset;
    else lowOffset = middleOffset + 1;
  }
  return lowOffset;
}
