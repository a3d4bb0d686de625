import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { translate } from '@/locales';
import type { ReportView } from '@/services/reflections/reportViews';
import { Section } from '../ui/Section';
import { ThemeBars } from './ThemeBars';

/** A full bar is a theme that came up on every written day. */
export function ThemeCounts({
  view: { period, themeCounts, mirrors },
}: {
  view: ReportView;
}): ReactNode {
  if (themeCounts.length === 0) return null;
  const hasRecurringTheme = themeCounts.some(({ count }) => count > 1);
  return (
    <Section title={translate(hasRecurringTheme ? 'reports.themes' : 'mirror.themes')}>
      <ThemeBars
        period={period}
        rows={themeCounts.map(({ theme, count }) => ({
          theme,
          value: translate('common.dayCount', { count }),
          bar: (
            <View style={styles.track}>
              <View style={[styles.fill, { width: `${(100 * count) / mirrors.length}%` }]} />
            </View>
          ),
        }))}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: 8, borderRadius: radii.pill, backgroundColor: colors.accent },
});
