import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Journal } from '@/services/journal/types';
import {
  readDayView,
  readHomeView,
  type DayView,
  type HomeView,
} from '@/services/reflections/dayViews';
import {
  readMonthView,
  readWeekView,
  type MonthView,
  type WeekView,
} from '@/services/reflections/reportViews';
import type { IsoDate } from '@/utils/dates';
import { useAccess, useIsOnline, useJournal } from './useJournal';
import { JOURNAL_QUERY_KEY } from './useJournalQuery';

export function useHomeView(today: IsoDate): UseQueryResult<HomeView> {
  return useDatedView('homeView', today, readHomeView);
}

export function useDayView(date: IsoDate): UseQueryResult<DayView> {
  return useDatedView('dayView', date, readDayView);
}

export function useWeekView(date: IsoDate): UseQueryResult<WeekView> {
  return useDatedView('weekView', date, readWeekView);
}

export function useMonthView(date: IsoDate): UseQueryResult<MonthView> {
  return useDatedView('monthView', date, readMonthView);
}

/** A journal query that keeps the previous view on screen while that of another `date` loads. */
function useDatedView<View>(
  viewName: string,
  date: IsoDate,
  readView: (journal: Journal, date: IsoDate) => Promise<View>,
): UseQueryResult<View> {
  const journal = useJournal();
  const isOnline = useIsOnline();
  const { isEntitled } = useAccess();
  return useQuery({
    // A view's status depends on `isOnline` and `isEntitled`, which change without a commit.
    queryKey: [JOURNAL_QUERY_KEY, viewName, date, isOnline, isEntitled],
    queryFn: () => readView(journal, date),
    placeholderData: keepPreviousData,
    // A cached view would briefly show the quotes of a page that has since been deleted.
    gcTime: 0,
  });
}
