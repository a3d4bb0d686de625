import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMoodColor } from '@/constants/theme';
import { useToday } from '@/hooks/useToday';
import { translate } from '@/locales';
import type { CalendarDay } from '@/services/reflections/figures';
import type { IsoDate } from '@/utils/dates';
import { formatDate } from '@/utils/formatDate';
import { DayCircle } from '../calendar/DayCircle';
import { useWeekRowMargin } from '../calendar/MonthGrid';
import { Text } from '../ui/Text';
import { openDay } from './openDay';

interface Props {
  days: CalendarDay[];
  datesWithPages?: IsoDate[];
}

/** A row of days, each under the initial of its weekday. */
export function MoodDots({ days, datesWithPages }: Props): ReactNode {
  const today = useToday();
  const marginHorizontal = useWeekRowMargin();
  return (
    <View style={[styles.row, { marginHorizontal }]}>
      {days.map((day) => (
        <View key={day.date} style={styles.column}>
          <Text variant="caption" color="textTertiary" isCentered aria-hidden>
            {formatDate(day.date, 'weekdayInitial')}
          </Text>
          <MoodDot day={day} today={today} hasPages={datesWithPages?.includes(day.date)} />
        </View>
      ))}
    </View>
  );
}

export function MoodDot({
  day: { date, mirror },
  today,
  hasPages,
}: {
  day: CalendarDay;
  today: IsoDate;
  hasPages?: boolean;
}): ReactNode {
  return (
    <DayCircle
      date={date}
      accessibilityLabel={translate(mirror ? 'mirror.dayWithMood' : 'mirror.dayWithoutMirror', {
        date: formatDate(date, 'weekdayDayMonth'),
        mood: mirror && translate(`mirror.moods.${mirror.moodLabel}`),
      })}
      fillColor={mirror ? getMoodColor(mirror.moodScore) : undefined}
      hasPages={hasPages}
      isToday={date === today}
      isDisabled={date > today && !mirror}
      onPress={() => openDay(date)}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1, gap: 2 },
});
