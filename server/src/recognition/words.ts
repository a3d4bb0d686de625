import type { TextSpan } from './schemas.js';

const UNSPACED_SCRIPT = String.raw`[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]`;
const UNSPACED_CHARACTER = String.raw`[[\p{L}\p{N}]&&${UNSPACED_SCRIPT}]\p{M}*`;
const SPACED_CHARACTER = String.raw`[[\p{L}\p{N}]--${UNSPACED_SCRIPT}]\p{M}*`;
const WORD = `${UNSPACED_CHARACTER}|${SPACED_CHARACTER}(?:['’]?${SPACED_CHARACTER})*`;

const WORD_PATTERN = new RegExp(WORD, 'gv');
const WORD_OR_SYMBOL_PATTERN = new RegExp(String.raw`${WORD}|\S\p{M}*`, 'gv');

export interface Segment extends TextSpan {
  text: string;
}

export function findSegments(text: string, pattern: RegExp): Segment[] {
  return Array.from(text.matchAll(pattern), (match) => ({
    text: match[0],
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** "can't" is one word. In scripts that are written without spaces, each character is one. */
export function splitWords(text: string): Segment[] {
  return findSegments(text, WORD_PATTERN);
}

/** Returns segments that cover everything in `text` but whitespace. */
export function splitWordsAndSymbols(text: string): Segment[] {
  return findSegments(text, WORD_OR_SYMBOL_PATTERN);
}

export function hasLetter(text: string): boolean {
  return /\p{L}/u.test(text);
}

/** Returns a comparison key that ignores case, Unicode form, whitespace, quotation marks and dash length. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[\s\p{Quotation_Mark}]/gu, '')
    .replace(/\p{Dash_Punctuation}/gu, '-');
}

/** Returns the comparison key of each word, which also leaves out punctuation. */
export function foldWords(text: string): string[] {
  return splitWords(text).map((word) => foldText(word.text));
}
