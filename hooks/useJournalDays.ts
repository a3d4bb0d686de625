import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  DATE_BATCH_SIZE,
  listJournalDates,
  readJournalMonth,
  type JournalMonth,
} from '@/services/pages/journalDays';
import { shiftDate, type IsoDate, type IsoMonth } from '@/utils/dates';
import { useJournal } from './useJournal';
import { JOURNAL_QUERY_KEY, useJournalQuery } from './useJournalQuery';

export function useJournalMonth(month: IsoMonth): UseQueryResult<JournalMonth> {
  return useJournalQuery(['journalMonth', month], (journal) => readJournalMonth(journal, month));
}

/** The dates that have pages, from `lastDate` backward, loaded in batches. */
export function useJournalDates(lastDate: IsoDate): UseInfiniteQueryResult<IsoDate[]> {
  const journal = useJournal();
  return useInfiniteQuery({
    queryKey: [JOURNAL_QUERY_KEY, 'journalDates', lastDate],
    queryFn: ({ pageParam }) => listJournalDates(journal, pageParam),
    initialPageParam: lastDate,
    getNextPageParam(dates) {
      const earliestDate = dates[DATE_BATCH_SIZE - 1];
      return earliestDate && shiftDate(earliestDate, -1);
    },
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
  });
}
