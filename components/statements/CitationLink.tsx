import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** The caption inside a control that opens a cited page. */
export function CitationLink({ label }: { label: string }): ReactNode {
  return (
    <View style={styles.link}>
      <Text variant="bodySmall" color="accent" style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={13} />
    </View>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
