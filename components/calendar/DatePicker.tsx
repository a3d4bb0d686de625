import { selectionAsync } from 'expo-haptics';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useToday';
import { translate } from '@/locales';
import { getMonth, shiftDate, type IsoDate, type IsoMonth } from '@/utils/dates';
import { formatDate } from '@/utils/formatDate';
import { Chip } from '../ui/Chip';
import { DayCircle } from './DayCircle';
import { MonthGrid } from './MonthGrid';
import { MonthPager } from './MonthPager';
import { MonthPicker } from './MonthPicker';

/** Fits a month of six weeks, so the controls stay in position from month to month. */
const CALENDAR_HEIGHT = 332;

interface Props {
  selectedDate: IsoDate | null;
  onSelect: (date: IsoDate) => void;
}

/** Picks today or any earlier date. Use it as the content of a `Sheet`. */
export function DatePicker({ selectedDate, onSelect }: Props): ReactNode {
  const today = useToday();
  const yesterday = shiftDate(today, -1);
  const [month, setMonth] = useState(getMonth(selectedDate ?? today));
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);

  function selectMonth(selectedMonth: IsoMonth): void {
    setMonth(selectedMonth);
    setIsChoosingMonth(false);
  }

  function selectDate(date: IsoDate): void {
    void selectionAsync();
    onSelect(date);
  }

  function renderDay(date: IsoDate): ReactNode {
    return (
      <DayCircle
        date={date}
        accessibilityLabel={formatDate(date, 'weekdayDayMonthYear')}
        fillColor={date === selectedDate ? colors.accent : undefined}
        isToday={date === today}
        isDisabled={date > today}
        onPress={() => selectDate(date)}
      />
    );
  }

  return (
    <>
      <View style={styles.shortcuts}>
        <Chip label={translate('common.calendar.today')} onPress={() => selectDate(today)} />
        <Chip
          label={translate('common.calendar.yesterday')}
          onPress={() => selectDate(yesterday)}
        />
      </View>
      <View style={styles.calendar}>
        {isChoosingMonth ? (
          <MonthPicker selectedMonth={month} latestMonth={getMonth(today)} onSelect={selectMonth} />
        ) : (
          <>
            <MonthPager
              month={month}
              latestMonth={getMonth(today)}
              onChange={setMonth}
              onTitlePress={() => setIsChoosingMonth(true)}
            />
            <MonthGrid month={month} renderDay={renderDay} />
          </>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', gap: spacing.sm },
  calendar: { minHeight: CALENDAR_HEIGHT },
});
