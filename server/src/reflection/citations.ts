import type { DraftStatement } from './replySchemas.js';
import type { Citation, PageText, Statement } from './schemas.js';

const IGNORED_CHARACTERS = String.raw`\s\p{Quotation_Mark}`;

/** Keeps the statements that have a quote in `pages`, with each quote as the page spells it. */
export function verifyStatements(drafts: DraftStatement[], pages: PageText[]): Statement[] {
  return drafts
    .map(({ text, quotes }) => ({
      text,
      citations: quotes.flatMap((quote) => findCitation(quote, pages) ?? []),
    }))
    .filter(({ citations }) => citations.length > 0);
}

/** Searches `pages` for `quote`, ignoring case, whitespace and quotation marks. */
function findCitation(quote: string, pages: PageText[]): Citation | undefined {
  if (!/\p{Letter}/u.test(quote)) return undefined;
  const characters = [...quote.replace(new RegExp(`[${IGNORED_CHARACTERS}]`, 'gu'), '')];
  const escapes = characters.map((character) => `\\u{${character.codePointAt(0)?.toString(16)}}`);
  const pattern = new RegExp(escapes.join(`[${IGNORED_CHARACTERS}]*`), 'iu');
  for (const { pageId, text } of pages) {
    const match = pattern.exec(text);
    if (match) return { pageId, quote: match[0] };
  }
  return undefined;
}
