import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refreshJournal } from '@/services/journal/refreshJournal';
import type { Journal } from '@/services/journal/types';
import { JOURNAL_QUERY_KEY } from './useJournalQuery';

/** Commits within this interval cause one refetch. */
const INVALIDATION_DELAY_MS = 40;

/** Refetches the journal queries after a commit, and when a job starts or ends. */
export function useQueryInvalidation(journal: Journal | null, queryClient: QueryClient): void {
  useEffect(() => {
    if (!journal) return undefined;
    let isOutdated = false;
    let isRefetching = false;

    // One refetch at a time: a later one would cancel it, so steady commits would show nothing.
    async function refetchQueries(): Promise<void> {
      isOutdated = true;
      if (isRefetching) return;
      isRefetching = true;
      while (isOutdated) {
        // Invalidation does not restart a first fetch, which may have read before the commit.
        isOutdated = queryClient.isFetching({ queryKey: [JOURNAL_QUERY_KEY] }) > 0;
        await queryClient.invalidateQueries({ queryKey: [JOURNAL_QUERY_KEY] });
        await new Promise((resolve) => setTimeout(resolve, INVALIDATION_DELAY_MS));
      }
      isRefetching = false;
    }

    const unsubscribeFromCommits = journal.commitCount.subscribe(refetchQueries);
    const unsubscribeFromJobs = journal.jobRunner.state.subscribe(refetchQueries);
    return () => {
      unsubscribeFromCommits();
      unsubscribeFromJobs();
    };
  }, [journal, queryClient]);
}

/** Refreshes the journal when it opens, on return to the foreground and on reconnection. */
export function useJournalRefresh(journal: Journal | null): void {
  useEffect(() => {
    if (!journal) return undefined;
    const startRefresh = (): void => {
      refreshJournal(journal).catch(journal.dependencies.crashReporter.reportError);
    };
    startRefresh();
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') startRefresh();
    });
    const unsubscribeFromJobs = journal.jobRunner.state.subscribe(({ isOnline }, previous) => {
      if (isOnline && !previous.isOnline) startRefresh();
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromJobs();
    };
  }, [journal]);
}
