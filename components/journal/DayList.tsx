import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';
import { spacing } from '@/constants/theme';
import { useJournalDates } from '@/hooks/useJournalDays';
import { translate } from '@/locales';
import { getMonth, getMonthRange, type IsoDate, type IsoMonth } from '@/utils/dates';
import { QueryResult } from '../ui/QueryResult';
import { ListSkeleton, ScreenList } from '../ui/ScreenList';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { DayRow } from './DayRow';
import { MonthHeading } from './MonthHeading';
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

  const items = insertMonths(dates);
  // `stickyHeaderIndices` counts `header` as index 0.
  const monthIndices = items.flatMap((item, index) => (isMonth(item) ? [index + 1] : []));

  return (
    <ScreenList
      data={items}
      keyExtractor={(item) => item}
      renderItem={renderItem}
      stickyHeaderIndices={monthIndices}
      // Android crashes when sticky headers appear in a list that clips its subviews.
      removeClippedSubviews={false}
      initialNumToRender={5}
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

/** Puts each month before the first of its dates. */
function insertMonths(dates: IsoDate[]): (IsoDate | IsoMonth)[] {
  return [...new Set(dates.flatMap((date) => [getMonth(date), date]))];
}

function isMonth(item: IsoDate | IsoMonth): boolean {
  return item === getMonth(item);
}

function renderItem({ item }: ListRenderItemInfo<IsoDate | IsoMonth>): ReactElement {
  return isMonth(item) ? <MonthHeading month={item} /> : <DayRow date={item} />;
}

const styles = StyleSheet.create({
  footer: { marginTop: spacing.md },
});
