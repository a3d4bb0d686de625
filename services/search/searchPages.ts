import { foldText } from '@/utils/textSearch';
import { createSliceYielder } from '@/utils/timeSlices';
import type { PageRow } from '../database/schema';
import type { Journal } from '../journal/types';
import { countPages } from '../pages/pageRows';
import { readSearchableText, type TextCache } from './searchableText';
import { listSearchRows } from './searchRows';

const PROGRESS_INTERVAL_MS = 100;

export interface SearchMatch extends Pick<
  PageRow,
  'id' | 'entryDate' | 'contentHash' | 'isUndated'
> {
  /** The whole text of the page. */
  text: string;
}

export interface SearchProgress {
  /** Newest first. */
  matches: SearchMatch[];
  searchedCount: number;
  totalCount: number;
  isComplete: boolean;
}

export interface SearchOptions {
  onProgress: (progress: SearchProgress) => void;
  /** After an abort, the search resolves and reports no more progress. */
  signal?: AbortSignal;
  textCache?: TextCache;
}

/** Searches every transcript for `query`, newest first, ignoring case and accents. */
export async function searchPages(
  journal: Journal,
  query: string,
  { onProgress, signal, textCache = new Map() }: SearchOptions,
): Promise<void> {
  const foldedQuery = foldText(query).trim();
  const totalCount = await countPages(journal);
  const matches: SearchMatch[] = [];
  const yieldIfDue = createSliceYielder();
  let searchedCount = 0;
  let nextReportTimeMs = 0;

  function reportProgress(isComplete: boolean): void {
    if (!signal?.aborted)
      onProgress({ matches: [...matches], searchedCount, totalCount, isComplete });
    nextReportTimeMs = performance.now() + PROGRESS_INTERVAL_MS;
  }

  let rows = foldedQuery === '' ? [] : await listSearchRows(journal);
  while (rows.length > 0) {
    for (const row of rows) {
      if (signal?.aborted) return;
      const { id, entryDate, contentHash, isUndated } = row;
      const { text, foldedText } = await readSearchableText(journal, row, textCache);
      if (foldedText.includes(foldedQuery))
        matches.push({ id, entryDate, contentHash, isUndated, text });
      searchedCount += 1;

      const isFirstMatch = matches[0]?.id === id;
      if (isFirstMatch || performance.now() >= nextReportTimeMs) reportProgress(false);
      await yieldIfDue();
    }
    rows = await listSearchRows(journal, rows.at(-1));
  }
  reportProgress(true);
}
