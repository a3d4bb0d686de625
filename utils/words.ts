import { diffArrays } from 'diff';
import { findSegments, shiftSpan, type TextSegment, type TextSpan } from './textSpans';

const UNSPACED_CHARACTER = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]`;
const SPACED_CHARACTER = String.raw`(?!${UNSPACED_CHARACTER})[\p{L}\p{N}]\p{M}*`;
const TOKEN_PATTERN = new RegExp(
  String.raw`${SPACED_CHARACTER}(?:['’]?${SPACED_CHARACTER})*|\S\p{M}*`,
  'gu',
);
const ALPHANUMERIC_PATTERN = /[\p{L}\p{N}]/u;

const MAX_LEGIBLE_UNCERTAIN_RATIO = 0.4;
/** The time of a diff is quadratic in its number of edits. Past this, every token counts as changed. */
const MAX_EDIT_COUNT = 1000;

/** A token is a word or a symbol. In scripts written without spaces, each character is a word. */
function splitTokens(text: string): TextSegment[] {
  return findSegments(text, TOKEN_PATTERN);
}

function countWords(text: string): number {
  return splitTokens(text).filter((token) => ALPHANUMERIC_PATTERN.test(token.text)).length;
}

export function isHardToRead(text: string, uncertainSpans: TextSpan[]): boolean {
  const wordCounts = uncertainSpans.map(({ start, end }) => countWords(text.slice(start, end)));
  // An illegible word is transcribed as an uncertain "?", which `countWords` omits.
  const illegibleCount = wordCounts.filter((wordCount) => wordCount === 0).length;
  const uncertainCount = wordCounts.reduce((sum, wordCount) => sum + wordCount, illegibleCount);
  return uncertainCount / (countWords(text) + illegibleCount) > MAX_LEGIBLE_UNCERTAIN_RATIO;
}

/** Maps the start offset of each token that both texts share from `text` to `otherText`. */
function mapSharedTokens(text: string, otherText: string): Map<number, number | undefined> {
  const tokens = splitTokens(text);
  const otherTokens = splitTokens(otherText);
  const changes = diffArrays(
    tokens.map((token) => token.text),
    otherTokens.map((token) => token.text),
    { maxEditLength: MAX_EDIT_COUNT },
  );

  const otherStartByStart = new Map<number, number | undefined>();
  let index = 0;
  let otherIndex = 0;
  for (const { added, removed, count } of changes ?? []) {
    if (!added && !removed) {
      tokens.slice(index, index + count).forEach(({ start }, distance) => {
        otherStartByStart.set(start, otherTokens[otherIndex + distance]?.start);
      });
    }
    if (!added) index += count;
    if (!removed) otherIndex += count;
  }
  return otherStartByStart;
}

/** Moves `spans` of `text` to their offsets in `editedText`, dropping those that the edit changed. */
export function remapSpans(spans: TextSpan[], text: string, editedText: string): TextSpan[] {
  if (spans.length === 0) return [];
  const editedStartByStart = mapSharedTokens(text, editedText);
  return spans.flatMap((span) => {
    const editedStart = editedStartByStart.get(span.start);
    if (editedStart === undefined) return [];
    const isUnchanged = editedText.startsWith(text.slice(span.start, span.end), editedStart);
    return isUnchanged ? shiftSpan(span, editedStart - span.start) : [];
  });
}

/** Returns the runs of tokens in `text` that at least one of `otherTexts` lacks. */
export function findDifferences(text: string, otherTexts: string[]): TextSpan[] {
  const sharedTokenMaps = otherTexts.map((otherText) => mapSharedTokens(text, otherText));
  const spans: TextSpan[] = [];
  for (const { start, end } of splitTokens(text)) {
    if (sharedTokenMaps.every((sharedTokens) => sharedTokens.has(start))) continue;
    const lastSpan = spans.at(-1);
    if (lastSpan && text.slice(lastSpan.end, start).trim() === '') lastSpan.end = end;
    else spans.push({ start, end });
  }
  return spans;
}
