import { createCitationFinder, type CitationFinder } from './citations.js';
import type { Citation, MirrorSummary } from './schemas.js';

export type Mirror = Omit<MirrorSummary, 'date'>;

/** Returns the citations of `mirror`, the strongest first. */
export function listCitations({ reflection, themes }: Mirror): Citation[] {
  return [...reflection, ...themes].flatMap(({ citations }) => citations);
}

export function sortByDate(mirrors: MirrorSummary[]): MirrorSummary[] {
  return mirrors.toSorted((first, second) => first.date.localeCompare(second.date));
}

/** A report never sees the pages, so it may cite only the quotes of `mirrors`, whole or in part. */
export function createMirrorCitationFinder(mirrors: Mirror[]): CitationFinder {
  const citations = mirrors.flatMap(listCitations);
  return createCitationFinder(citations.map(({ pageId, quote }) => ({ pageId, text: quote })));
}
