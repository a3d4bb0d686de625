import { foldText, hasLetter } from '../recognition/words.js';
import { listInlineQuotes, type CitationFinder } from './citations.js';
import { MAX_CITATION_COUNT, MAX_STATEMENT_LENGTH } from './limits.js';
import type { DraftStatement } from './replySchemas.js';
import type { Citation, Statement } from './schemas.js';

const MAX_EXCERPT_LENGTH = 60;

/** The state of verifying one reply. */
export interface Verification {
  findCitation: CitationFinder;
  /** Collects the reason for each dropped statement, worded for the model. */
  problems: string[];
}

/** Keeps each distinct statement that has a real quote, with its quotes as the page spells them. */
export function verifyStatements(
  drafts: DraftStatement[],
  verification: Verification,
  maxLength = MAX_STATEMENT_LENGTH,
): Statement[] {
  return mergeDuplicates(drafts).flatMap(({ text, quotes }) => {
    const citations = quotes.flatMap((quote) => verification.findCitation(quote) ?? []);
    if (citations.length === 0) {
      const noQuoteProblem = `This statement has no quote: ${getExcerpt(text)}`;
      verification.problems.push(quotes[0] ? describeMissingQuote(quotes[0]) : noQuoteProblem);
      return [];
    }
    if (!verifyText(text, verification, maxLength)) return [];
    return { text, citations: removeOverlaps(citations).slice(0, MAX_CITATION_COUNT) };
  });
}

/** Words that `text` puts in quotation marks are attributed to the writer, so they must be real too. */
export function verifyText(
  text: string,
  { findCitation, problems }: Verification,
  maxLength: number,
): boolean {
  if (!hasLetter(text) || text.length > maxLength) {
    problems.push(`This text must have 1 to ${maxLength} characters: ${getExcerpt(text)}`);
    return false;
  }
  const missingQuotes = listInlineQuotes(text).filter((quote) => !findCitation(quote));
  problems.push(...missingQuotes.map(describeMissingQuote));
  return missingQuotes.length === 0;
}

export function describeMissingQuote(quote: string): string {
  return `These are not the writer's exact words: ${getExcerpt(quote)}`;
}

function getExcerpt(text: string): string {
  return [...text].slice(0, MAX_EXCERPT_LENGTH).join('');
}

function mergeDuplicates(drafts: DraftStatement[]): DraftStatement[] {
  const draftsByKey = new Map<string, DraftStatement>();
  for (const { text, quotes } of drafts) {
    const key = foldText(text);
    const draft = draftsByKey.get(key) ?? { text: text.trim(), quotes: [] };
    draftsByKey.set(key, { ...draft, quotes: [...draft.quotes, ...quotes] });
  }
  return [...draftsByKey.values()];
}

/** Drops a citation that repeats, contains or is part of an earlier one from the same page. */
function removeOverlaps(citations: Citation[]): Citation[] {
  return citations.filter(({ pageId, quote }, index) =>
    citations
      .slice(0, index)
      .filter((earlier) => earlier.pageId === pageId)
      .every((earlier) => !earlier.quote.includes(quote) && !quote.includes(earlier.quote)),
  );
}
