import type { TextSpan } from '../recognition/schemas.js';
import { foldText, hasLetter, splitWords, splitWordsAndSymbols } from '../recognition/words.js';
import { MAX_QUOTE_LENGTH } from './limits.js';
import type { Citation, PageText } from './schemas.js';

/** Single quotation marks are excluded, because they are also apostrophes. */
const QUOTATION_MARK_PATTERN = /["“”„«»「」『』]/;

/** Returns `quote` as its page spells it, or undefined if no page contains it. */
export type CitationFinder = (quote: string) => Citation | undefined;

/** For the offset of a word boundary in the folded text, its offset in the page's text. */
interface Boundaries {
  starts: Map<number, number>;
  ends: Map<number, number>;
}

interface IndexedPage extends PageText {
  foldedText: string;
  /** Computed at the first match, since most pages of a long day are never quoted. */
  boundaries?: Boundaries;
}

/**
 * A quote matches whole words of one page, with the differences that `foldText` ignores. Punctuation
 * that the model added before the first word or after the last is ignored too.
 */
export function createCitationFinder(pages: PageText[]): CitationFinder {
  const indexedPages = pages.map((page) => ({ ...page, foldedText: foldText(page.text) }));
  return (quote) =>
    findCitation(indexedPages, quote) ?? findCitation(indexedPages, trimPunctuation(quote));
}

/** Returns the passages of `text` that stand between quotation marks. */
export function listInlineQuotes(text: string): string[] {
  return text
    .split(QUOTATION_MARK_PATTERN)
    .filter((part, index) => index % 2 === 1 && hasLetter(part));
}

function trimPunctuation(text: string): string {
  const words = splitWords(text);
  return text.slice(words[0]?.start ?? 0, words.at(-1)?.end ?? 0);
}

function findCitation(pages: IndexedPage[], modelQuote: string): Citation | undefined {
  if (!hasLetter(modelQuote)) return undefined;
  const foldedQuote = foldText(modelQuote);
  for (const page of pages) {
    const span = findSpan(page, foldedQuote);
    const quote = span ? truncateQuote(extractQuote(page.text, span)) : '';
    if (hasLetter(quote)) return { pageId: page.pageId, quote };
  }
  return undefined;
}

function findSpan(page: IndexedPage, foldedQuote: string): TextSpan | undefined {
  if (!page.foldedText.includes(foldedQuote)) return undefined;
  page.boundaries ??= indexBoundaries(page.text);
  for (const [foldedStart, start] of page.boundaries.starts) {
    const foldedEnd = foldedStart + foldedQuote.length;
    const end = page.boundaries.ends.get(foldedEnd);
    if (end !== undefined && page.foldedText.slice(foldedStart, foldedEnd) === foldedQuote) {
      return { start, end };
    }
  }
  return undefined;
}

function indexBoundaries(text: string): Boundaries {
  const boundaries: Boundaries = { starts: new Map(), ends: new Map() };
  let foldedOffset = 0;
  for (const segment of splitWordsAndSymbols(text)) {
    const foldedLength = foldText(segment.text).length;
    if (foldedLength === 0) continue;
    boundaries.starts.set(foldedOffset, segment.start);
    foldedOffset += foldedLength;
    boundaries.ends.set(foldedOffset, segment.end);
  }
  return boundaries;
}

/** Includes an adjacent quotation mark whose counterpart is inside `span`. */
function extractQuote(text: string, { start, end }: TextSpan): string {
  const quote = text.slice(start, end);
  const markCount = quote.split(QUOTATION_MARK_PATTERN).length - 1;
  if (markCount % 2 === 0) return quote;
  if (QUOTATION_MARK_PATTERN.test(text.charAt(end))) return text.slice(start, end + 1);
  if (QUOTATION_MARK_PATTERN.test(text.charAt(start - 1))) return text.slice(start - 1, end);
  return quote;
}

function truncateQuote(quote: string): string {
  if (quote.length <= MAX_QUOTE_LENGTH) return quote;
  const lastWord = splitWords(quote).findLast(({ end }) => end <= MAX_QUOTE_LENGTH);
  return quote.slice(0, lastWord?.end ?? 0);
}
