import { daysInWeek } from 'date-fns/constants';
import { selectionAsync } from 'expo-haptics';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/constants/theme';
import { translate } from '@/locales';
import type { MonthView } from '@/services/reflections/reportViews';
import { formatDate } from '@/utils/formatDate';
import { describeMoodAndEnergy } from '../mirror/mirrorText';
import { openDay } from '../mirror/openDay';
import { CitationLink } from '../statements/CitationLink';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { AXIS_WIDTH, AxisLabel, EnergyPlot } from './EnergyPlot';

const TICK_WIDTH = 28;

/** A day's column is too narrow to be a button, so a tap selects a day and a link opens it. */
export function MonthEnergyChart({ view }: { view: MonthView }): ReactNode {
  const { days } = view;
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const mirror = selectedIndex === undefined ? null : days[selectedIndex]?.mirror;

  function selectDay(dayIndex: number): void {
    void selectionAsync();
    setSelectedIndex(dayIndex);
  }

  return (
    <View>
      <EnergyPlot view={view} hasTrendLine selectedIndex={selectedIndex} onSelect={selectDay} />
      <View aria-hidden style={styles.axis}>
        {days.map(({ date }, index) => (
          <View key={date} style={styles.column}>
            {index % daysInWeek === 0 && (
              <View style={styles.tick}>
                <AxisLabel>{formatDate(date, 'day')}</AxisLabel>
              </View>
            )}
          </View>
        ))}
      </View>
      <View style={styles.selection}>
        {mirror ? (
          <Touchable role="link" onPress={() => openDay(mirror.date)}>
            <CitationLink
              label={translate('reports.chart.selection', {
                date: formatDate(mirror.date, 'weekdayDay'),
                details: describeMoodAndEnergy(mirror),
              })}
            />
          </Touchable>
        ) : (
          <Text variant="caption" color="textTertiary" aria-hidden>
            {translate('reports.chart.hint')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', marginLeft: AXIS_WIDTH, marginTop: spacing.xs },
  column: { flex: 1, alignItems: 'center' },
  tick: { width: TICK_WIDTH },
  selection: { minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
