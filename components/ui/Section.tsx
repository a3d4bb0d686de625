import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { Text } from './Text';

interface Props {
  title: string;
  /** Shown at the end of the title line. */
  detail?: string;
  children: ReactNode;
}

export function Section({ title, detail, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text variant="label" role="heading">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="bodySmall" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.md, gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingBottom: 10,
    marginBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
});
