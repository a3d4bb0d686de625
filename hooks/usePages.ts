import type { UseQueryResult } from '@tanstack/react-query';
import {
  countPendingPages,
  listPagesOfDate,
  listPendingPages,
  readPage,
  type Page,
  type PageSummary,
} from '@/services/pages/pageViews';
import type { IsoDate } from '@/utils/dates';
import { useJournalQuery } from './useJournalQuery';

export function usePage(pageId: string): UseQueryResult<Page | null> {
  return useJournalQuery(['page', pageId], (journal) => readPage(journal, pageId));
}

export function usePagesOfDate(date: IsoDate): UseQueryResult<PageSummary[]> {
  return useJournalQuery(['pagesOfDate', date], (journal) => listPagesOfDate(journal, date));
}

export function usePendingPages(): UseQueryResult<PageSummary[]> {
  return useJournalQuery(['pendingPages'], listPendingPages);
}

export function usePendingPageCount(): number {
  return useJournalQuery(['pendingPageCount'], countPendingPages).data ?? 0;
}
