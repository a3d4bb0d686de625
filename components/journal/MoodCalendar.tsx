import { useState, type ReactNode } from 'react';
import { getMoodColor } from '@/constants/theme';
import { useJournalMonth } from '@/hooks/useJournalDays';
import { useToday } from '@/hooks/useToday';
import { translate } from '@/locales';
import { getMonth, type IsoDate, type IsoMonth } from '@/utils/dates';
import { formatDate } from '@/utils/formatDate';
import { DayCircle } from '../calendar/DayCircle';
import { MonthGrid } from '../calendar/MonthGrid';
import { MonthPager } from '../calendar/MonthPager';
import { MonthPicker } from '../calendar/MonthPicker';
import { openDay } from '../mirror/openDay';
import { Sheet } from '../ui/Sheet';
import { describeDay } from './describeDay';

interface Props {
  month: IsoMonth;
  onMonthChange: (month: IsoMonth) => void;
}

export function MoodCalendar({ month, onMonthChange }: Props): ReactNode {
  const today = useToday();
  const { data: days } = useJournalMonth(month);
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);

  function openMonthPicker(): void {
    setIsChoosingMonth(true);
  }

  function selectMonth(selectedMonth: IsoMonth): void {
    onMonthChange(selectedMonth);
    setIsChoosingMonth(false);
  }

  function renderDay(date: IsoDate): ReactNode {
    const day = days?.[date];
    const label = translate('journal.dayLabel', {
      date: formatDate(date, 'weekdayDayMonthYear'),
      summary: day ? describeDay(day) : translate('journal.noPages'),
    });
    return (
      <DayCircle
        date={date}
        accessibilityLabel={label}
        fillColor={day?.mirror && getMoodColor(day.mirror.moodScore)}
        hasPages={day !== undefined}
        isToday={date === today}
        isDisabled={date > today && !day}
        onPress={() => openDay(date)}
      />
    );
  }

  return (
    <>
      <MonthPager
        month={month}
        latestMonth={getMonth(today)}
        onChange={onMonthChange}
        onTitlePress={openMonthPicker}
      />
      <MonthGrid month={month} renderDay={renderDay} />
      <Sheet
        isOpen={isChoosingMonth}
        title={translate('journal.chooseMonth')}
        onClose={() => setIsChoosingMonth(false)}
      >
        <MonthPicker selectedMonth={month} latestMonth={getMonth(today)} onSelect={selectMonth} />
      </Sheet>
    </>
  );
}
