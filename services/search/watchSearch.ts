import type { Journal } from '../journal/types';
import { searchPages, type SearchOptions } from './searchPages';

interface WatchOptions extends Omit<SearchOptions, 'signal'> {
  onError: (error: unknown) => void;
}

/**
 * Searches now and again after each commit, until the returned function is called. A commit does
 * not restart a running search, which would never finish during an import.
 */
export function watchSearch(
  journal: Journal,
  query: string,
  { onError, ...options }: WatchOptions,
): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  let isSearching = false;

  async function searchUntilCurrent(): Promise<void> {
    if (isSearching) return;
    isSearching = true;
    let searchedCommitCount: number | undefined;
    while (!signal.aborted && searchedCommitCount !== journal.commitCount.getState()) {
      searchedCommitCount = journal.commitCount.getState();
      await searchPages(journal, query, { ...options, signal }).catch((error: unknown) => {
        if (!signal.aborted) onError(error);
      });
    }
    isSearching = false;
  }

  const unsubscribe = journal.commitCount.subscribe(searchUntilCurrent);
  void searchUntilCurrent();
  return () => {
    unsubscribe();
    controller.abort();
  };
}
