import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';
import { spacing } from '@/constants/theme';
import { useJournalDates } from '@/hooks/useJournalDays';
import { translate } from '@/locales';
import { getMonth, getMonthRange, type IsoDate, type IsoMonth } from '@/utils/dates';
import { formatDate } from '@/utils/formatDate';
import { QueryResult } from '../ui/QueryResult';
import { ListSkeleton, ScreenList } from '../ui/ScreenList';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { DayRow } from './DayRow';
import { NoDaysCard } from './NoDaysCard';

interface Props {
  month: IsoMonth;
  header: ReactElement;
}

/** The days that have pages, from the end of `month` back to the journal's first day. */
export function DayList({ month, header }: Props): ReactNode {
  const query = useJournalDates(getMonthRange(month).lastDate);
  const { data: dates = [], hasNextPage, isFetching, isError, fetchNextPage } = query;

  // The refetch after a commit cancels `fetchNextPage`, so it is repeated until the list has grown.
  const [lastReachedDate, setLastReachedDate] = useState<IsoDate>();
  const needsNextBatch = hasNextPage && !isFetching && !isError && lastReachedDate === dates.at(-1);
  useEffect(() => {
    if (needsNextBatch) void fetchNextPage();
  }, [needsNextBatch, fetchNextPage]);

  function renderDate({ item: date, index }: ListRenderItemInfo<IsoDate>): ReactElement {
    const startsMonth = getMonth(date) !== getMonth(dates[index - 1] ?? month);
    const row = <DayRow date={date} />;
    if (startsMonth) return <Section title={formatDate(date, 'monthYear')}>{row}</Section>;
    return index === 0 ? <Section title={translate('journal.days')}>{row}</Section> : row;
  }

  return (
    <ScreenList
      data={dates}
      keyExtractor={(date) => date}
      renderItem={renderDate}
      initialNumToRender={4}
      onEndReached={() => setLastReachedDate(dates.at(-1))}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Section title={translate('journal.days')}>
          <QueryResult query={query} placeholder={<ListSkeleton />}>
            {() => <NoDaysCard month={month} />}
          </QueryResult>
        </Section>
      }
      ListFooterComponent={
        dates.length > 0 && !hasNextPage ? (
          <Text variant="quote" color="textTertiary" isCentered style={styles.footer}>
            {translate('journal.firstDay')}
          </Text>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: spacing.md },
});
