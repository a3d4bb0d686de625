import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refreshJournal } from '@/services/journal/refreshJournal';
import type { Journal } from '@/services/journal/types';
import { watchJournal } from '@/services/journal/watchJournal';
import { subscribeToAppState } from './subscribeToAppState';
import { JOURNAL_QUERY_KEY } from './useJournalQuery';

/** Refetches the journal queries after a commit, and when a job starts or ends. */
export function useQueryInvalidation(journal: Journal | null, queryClient: QueryClient): void {
  useEffect(() => {
    if (!journal) return undefined;
    return watchJournal(journal, async () => {
      const filter = { queryKey: [JOURNAL_QUERY_KEY] };
      // Invalidation does not restart a first fetch, which may have read before the commit.
      if (queryClient.isFetching(filter) > 0) await queryClient.invalidateQueries(filter);
      await queryClient.invalidateQueries(filter);
    });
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
    const unsubscribeFromAppState = subscribeToAppState('active', startRefresh);
    const unsubscribeFromJobs = journal.jobRunner.state.subscribe(({ isOnline }, previous) => {
      if (isOnline && !previous.isOnline) startRefresh();
    });
    return () => {
      unsubscribeFromAppState();
      unsubscribeFromJobs();
    };
  }, [journal]);
}
