import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { translate } from '@/locales';
import { Text } from './Text';

interface Props {
  label: string;
  completedCount: number;
  totalCount: number;
}

export function ProgressBar({ label, completedCount, totalCount }: Props): ReactNode {
  const percentage = totalCount === 0 ? 0 : Math.min(100, (100 * completedCount) / totalCount);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      style={styles.container}
    >
      <View style={styles.texts}>
        <Text variant="bodySmall" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        <Text variant="bodySmall" color="accent">
          {translate('common.progress', { completedCount, totalCount })}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  texts: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
});
