import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, moodColors, radii } from '@/constants/theme';
import { useToday } from '@/hooks/useToday';
import { translate } from '@/locales';
import type { MonthView } from '@/services/reflections/reportViews';
import { getMonth, shiftMonth } from '@/utils/dates';
import { formatDate } from '@/utils/formatDate';
import { formatSignedNumber } from '../mirror/mirrorText';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { ThemeBars } from './ThemeBars';

export function ThemeShifts({ view: { period, themeShifts } }: { view: MonthView }): ReactNode {
  const isCurrentMonth = getMonth(useToday()) === period.id;
  const month = formatDate(shiftMonth(period.id, -1), 'month');
  const largestShift = themeShifts?.[0];
  return (
    <Section
      title={translate('reports.month.comparison', { month })}
      detail={isCurrentMonth && themeShifts ? translate('reports.month.soFar') : undefined}
    >
      {largestShift ? (
        <ThemeBars
          period={period}
          rows={themeShifts.map(({ theme, delta }) => ({
            theme,
            value: translate('reports.month.shift', {
              count: Math.abs(delta),
              delta: formatSignedNumber(delta),
            }),
            bar: <ShiftBar fraction={delta / Math.abs(largestShift.delta)} />,
          }))}
        />
      ) : (
        <Text color="textSecondary">
          {translate(themeShifts ? 'reports.month.noShifts' : 'reports.month.noPreviousMonth', {
            month,
          })}
        </Text>
      )}
    </Section>
  );
}

/** Extends from the center: to the right for a `fraction` up to 1, to the left down to −1. */
function ShiftBar({ fraction }: { fraction: number }): ReactNode {
  return (
    <View style={styles.bar}>
      <View style={styles.axis} />
      <View
        style={[
          styles.fill,
          fraction > 0 ? styles.increase : styles.decrease,
          { width: `${50 * Math.abs(fraction)}%` },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', justifyContent: 'center' },
  axis: { width: 1, height: 20, backgroundColor: colors.borderStrong },
  fill: { position: 'absolute', height: 8, borderRadius: radii.pill },
  increase: { left: '50%', backgroundColor: colors.accent },
  decrease: { right: '50%', backgroundColor: moodColors[1] },
});
