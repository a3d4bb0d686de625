import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useToday';
import { translate } from '@/locales';
import type { WeekView } from '@/services/reflections/reportViews';
import { formatDate } from '@/utils/formatDate';
import { openDay } from '../mirror/openDay';
import { Touchable } from '../ui/Touchable';
import { AXIS_WIDTH, AxisLabel, EnergyPlot } from './EnergyPlot';

/** Each day's column is a button that opens the day. */
export function WeekEnergyChart({ view }: { view: WeekView }): ReactNode {
  const today = useToday();
  return (
    <View style={styles.chart}>
      <EnergyPlot view={view} />
      <View style={styles.columns}>
        {view.days.map(({ date, mirror }) => (
          <Touchable
            key={date}
            aria-label={translate(mirror ? 'reports.chart.day' : 'mirror.dayWithoutMirror', {
              date: formatDate(date, 'weekdayDayMonth'),
              energy: mirror?.energy,
            })}
            disabled={date > today && !mirror}
            onPress={() => openDay(date)}
            style={styles.column}
          >
            <AxisLabel>{formatDate(date, 'weekdayShort')}</AxisLabel>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingBottom: spacing.lg },
  columns: { ...StyleSheet.absoluteFill, left: AXIS_WIDTH, flexDirection: 'row' },
  column: { flex: 1, justifyContent: 'flex-end' },
});
