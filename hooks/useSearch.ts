import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import type { TextCache } from '@/services/search/searchableText';
import type { SearchProgress } from '@/services/search/searchPages';
import { watchSearch } from '@/services/search/watchSearch';
import { useJournal } from './useJournal';

export interface SearchResult extends SearchProgress {
  /** Lags behind the typed query until its search first reports. */
  query: string;
}

export interface Search {
  result: SearchResult | null;
  hasFailed: boolean;
  retry: () => void;
}

/** Searches the transcripts while the screen is focused and `query` is not empty. */
export function useSearch(query: string): Search {
  const journal = useJournal();
  const isFocused = useIsFocused();
  const [textCache] = useState<TextCache>(() => new Map());
  const [result, setResult] = useState<SearchResult | null>(null);
  const [failedQuery, setFailedQuery] = useState<string | null>(null);
  const hasFailed = failedQuery === query;
  if (query === '' && result) setResult(null);

  useEffect(() => {
    if (query === '' || !isFocused || hasFailed) return undefined;
    return watchSearch(journal, query, {
      textCache,
      onProgress: (progress) =>
        setResult((shownResult) => selectResult(shownResult, { ...progress, query })),
      onError(error) {
        journal.dependencies.crashReporter.reportError(error);
        setFailedQuery(query);
      },
    });
  }, [journal, query, textCache, isFocused, hasFailed]);

  return { result, hasFailed, retry: () => setFailedQuery(null) };
}

/** A repeated search is shown only once it has caught up, so the list keeps its scroll position. */
function selectResult(shownResult: SearchResult | null, newResult: SearchResult): SearchResult {
  if (shownResult?.query !== newResult.query || newResult.isComplete) return newResult;
  return newResult.searchedCount > shownResult.searchedCount ? newResult : shownResult;
}
