import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { translate } from '@/locales';
import { getPeriodRange, type Period } from '@/services/reflections/periods';
import { Paragraph } from '../ui/Paragraph';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const COLLAPSED_ROW_COUNT = 4;

interface Props {
  period: Period;
  rows: { theme: string; value: string; bar: ReactNode }[];
}

/** A bar chart of themes. Each row opens the theme's days and quotes. */
export function ThemeBars({ period, rows }: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const hasLargeText = useHasLargeText();
  // The toggle takes the space of a row, so it never hides just one.
  const isCollapsible = rows.length > COLLAPSED_ROW_COUNT + 1;
  const visibleRows = isCollapsible && !isExpanded ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows;

  function openTheme(name: string): void {
    const params = { name, kind: period.kind, date: getPeriodRange(period).firstDate };
    router.push({ pathname: '/theme', params });
  }

  return (
    <View style={styles.rows}>
      {visibleRows.map(({ theme, value, bar }) => (
        <Touchable
          key={theme}
          aria-label={translate('reports.themeRow', { theme, value })}
          onPress={() => openTheme(theme)}
          style={styles.row}
        >
          <Paragraph text={theme} style={hasLargeText ? styles.stackedTheme : styles.theme} />
          <View style={styles.bar}>{bar}</View>
          <Text variant="bodySmall" color="textSecondary" style={styles.value}>
            {value}
          </Text>
        </Touchable>
      ))}
      {isCollapsible && (
        <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
          <Text variant="bodySmall" color="accent">
            {isExpanded
              ? translate('reports.showFewer')
              : translate('reports.showAll', { themeCount: rows.length })}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  theme: { flex: 9, minWidth: 0 },
  stackedTheme: { width: '100%' },
  bar: { flex: 9 },
  value: { flex: 5, textAlign: 'right' },
});
