import { MAX_STATEMENT_LENGTH } from './limits.js';
import { createMirrorCitationFinder, sortByDate } from './mirrors.js';
import type { DraftGrowthNote } from './replySchemas.js';
import type { Citation, MirrorSummary, Statement } from './schemas.js';
import { describeMissingQuote, verifyText, type Verification } from './statements.js';

interface DatedCitation {
  date: string;
  citation: Citation;
}

/**
 * Keeps each distinct note whose `earlierQuote` is from an earlier date than its `laterQuote`.
 * Reversed quotes are not swapped, because the note's text would describe the opposite change.
 */
export function verifyGrowthNotes(
  drafts: DraftGrowthNote[],
  mirrors: MirrorSummary[],
  verification: Verification,
): Statement[] {
  const days = sortByDate(mirrors).map((mirror) => ({
    date: mirror.date,
    findCitation: createMirrorCitationFinder([mirror]),
  }));

  function findOccurrences(quote: string): DatedCitation[] {
    const occurrences = days.flatMap(({ date, findCitation }) => {
      const citation = findCitation(quote);
      return citation ? { date, citation } : [];
    });
    if (occurrences.length === 0) verification.problems.push(describeMissingQuote(quote));
    return occurrences;
  }

  const notes = drafts.flatMap((draft) => {
    const text = draft.text.trim();
    const earlier = findOccurrences(draft.earlierQuote).at(0);
    const later = findOccurrences(draft.laterQuote).at(-1);
    if (!earlier || !later || !verifyText(text, verification, MAX_STATEMENT_LENGTH)) return [];
    if (earlier.date >= later.date) {
      verification.problems.push(
        `laterQuote (${later.date}) must be from a later date than earlierQuote (${earlier.date}).`,
      );
      return [];
    }
    return { text, citations: [earlier.citation, later.citation] };
  });
  return notes.filter((note) => note === notes.find(({ text }) => text === note.text));
}
