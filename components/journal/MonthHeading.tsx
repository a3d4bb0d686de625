import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import type { IsoMonth } from '@/utils/dates';
import { formatDate } from '@/utils/formatDate';
import { Text } from '../ui/Text';

/** Opaque, because the rows of its month scroll beneath it. */
export function MonthHeading({ month }: { month: IsoMonth }): ReactNode {
  return (
    <View style={styles.heading}>
      <Text variant="label" role="heading">
        {formatDate(month, 'monthYear')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignSelf: 'center',
    alignItems: 'center',
    minWidth: 180,
    marginTop: spacing.sm,
    marginBottom: 12,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.background,
  },
});
