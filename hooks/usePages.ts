import type { UseQueryResult } from '@tanstack/react-query';
import { readPageDetails, type PageDetails } from '@/services/pages/pageDetails';
import { countPendingPages, listPendingPages, type PageSummary } from '@/services/pages/pageViews';
import { useJournalQuery } from './useJournalQuery';

export function usePage(pageId: string): UseQueryResult<PageDetails | null> {
  return useJournalQuery(['page', pageId], (journal) => readPageDetails(journal, pageId));
}

export function usePendingPages(): UseQueryResult<PageSummary[]> {
  return useJournalQuery(['pendingPages'], listPendingPages);
}

export function usePendingPageCount(): number {
  return useJournalQuery(['pendingPageCount'], countPendingPages).data ?? 0;
}
