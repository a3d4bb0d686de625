import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { translate } from '@/locales';
import { classifyEnergyTrend } from '@/services/reflections/figures';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const ICON_BY_DIRECTION = {
  rising: 'trending-up-outline',
  falling: 'trending-down-outline',
  steady: 'arrow-forward-outline',
} as const;

export function TrendSummary({ energyTrend }: { energyTrend: number }): ReactNode {
  const { direction, size } = classifyEnergyTrend(energyTrend);
  return (
    <View accessible style={styles.row}>
      <Icon name={ICON_BY_DIRECTION[direction]} size={20} />
      <Text isStrong>{translate(`reports.trend.directions.${direction}`)}</Text>
      <Text variant="bodySmall" color="textSecondary">
        {translate(`reports.trend.sizes.${size}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
