import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { translate } from '@/locales';
import type { WeekView } from '@/services/reflections/reportViews';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** At the default text size. With larger text, the cards wrap. */
const MIN_CARD_WIDTH = 72;

export function WeekTotals({ view }: { view: WeekView }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const totals = [
    { value: view.mirrors.length, label: translate('reports.totals.days') },
    { value: view.pages.length, label: translate('reports.totals.pages') },
    { value: view.averageEnergy.toFixed(1), label: translate('reports.totals.averageEnergy') },
  ];
  return (
    <View style={styles.row}>
      {totals.map(({ value, label }) => (
        <Card key={label} style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}>
          <View accessible role="group" aria-label={`${value} ${label}`}>
            <Text variant="title" isCentered>
              {value}
            </Text>
            <Text variant="caption" color="textTertiary" isCentered>
              {label}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, paddingHorizontal: 6, paddingVertical: 14 },
});
