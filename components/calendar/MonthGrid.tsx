import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '@/constants/theme';
import { getMonthRange, getWeekStart, listDates, type IsoDate, type IsoMonth } from '@/utils/dates';
import { formatDate } from '@/utils/formatDate';
import { Text } from '../ui/Text';

const COLUMN_COUNT = 7;

/** Returns the negative margin that keeps seven columns at the minimum target width. */
export function useWeekRowMargin(): number {
  const contentWidth = useWindowDimensions().width - 2 * sizes.screenPadding;
  return Math.min(0, (contentWidth - COLUMN_COUNT * sizes.touchTarget) / 2 - 1);
}

interface Props {
  month: IsoMonth;
  renderDay: (date: IsoDate) => ReactNode;
}

/** Lays out the days of `month` in weeks that start on Monday. */
export function MonthGrid({ month, renderDay }: Props): ReactNode {
  const marginHorizontal = useWeekRowMargin();
  const { firstDate, lastDate } = getMonthRange(month);
  const dates = listDates({ firstDate: getWeekStart(firstDate), lastDate });
  return (
    <View style={[styles.grid, { marginHorizontal }]}>
      {dates.slice(0, COLUMN_COUNT).map((date) => (
        <Text
          key={date}
          variant="caption"
          color="textTertiary"
          isCentered
          aria-hidden
          style={[styles.cell, styles.weekday]}
        >
          {formatDate(date, 'weekdayInitial')}
        </Text>
      ))}
      {dates.map((date) => (
        <View key={date} style={styles.cell}>
          {date >= firstDate && renderDay(date)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%' },
  weekday: { marginBottom: spacing.xs },
});
