import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Journal } from '@/services/journal/types';
import {
  readDayView,
  readHomeView,
  type DayView,
  type HomeView,
} from '@/services/reflections/dayViews';
import type { Period } from '@/services/reflections/periods';
import {
  readMonthView,
  readThemeView,
  readWeekView,
  type MonthView,
  type ThemeView,
  type WeekView,
} from '@/services/reflections/reportViews';
import type { ReportKind } from '@/services/reflections/schemas';
import type { IsoDate } from '@/utils/dates';
import { useAccess, useIsOnline, useJournal } from './useJournal';
import { JOURNAL_QUERY_KEY } from './useJournalQuery';

export function useHomeView(today: IsoDate): UseQueryResult<HomeView> {
  return useViewQuery(['homeView', today], (journal) => readHomeView(journal, today));
}

export function useDayView(date: IsoDate): UseQueryResult<DayView> {
  return useViewQuery(['dayView', date], (journal) => readDayView(journal, date));
}

export function useWeekView(date: IsoDate): UseQueryResult<WeekView> {
  return useViewQuery(['weekView', date], (journal) => readWeekView(journal, date));
}

export function useMonthView(date: IsoDate): UseQueryResult<MonthView> {
  return useViewQuery(['monthView', date], (journal) => readMonthView(journal, date));
}

export function useThemeView(period: Period<ReportKind>, theme: string): UseQueryResult<ThemeView> {
  return useViewQuery(['themeView', period, theme], (journal) =>
    readThemeView(journal, period, theme),
  );
}

/** A journal query that keeps the previous view on screen while that of another `key` loads. */
function useViewQuery<View>(
  key: QueryKey,
  readView: (journal: Journal) => Promise<View>,
): UseQueryResult<View> {
  const journal = useJournal();
  const isOnline = useIsOnline();
  const { isEntitled } = useAccess();
  return useQuery({
    // A view's status depends on `isOnline` and `isEntitled`, which change without a commit.
    queryKey: [JOURNAL_QUERY_KEY, ...key, isOnline, isEntitled],
    queryFn: () => readView(journal),
    placeholderData: keepPreviousData,
    // A cached view would briefly show the quotes of a page that has since been deleted.
    gcTime: 0,
  });
}
