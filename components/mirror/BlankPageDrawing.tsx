import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';

const RULE_COUNT = 5;

export function BlankPageDrawing(): ReactNode {
  return (
    <View aria-hidden style={styles.page}>
      {Array.from({ length: RULE_COUNT }, (_, index) => (
        <View key={index} style={styles.rule} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    width: 72,
    height: 94,
    alignSelf: 'center',
    justifyContent: 'space-evenly',
    marginVertical: spacing.sm,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.sm,
    backgroundColor: colors.accentTint,
    boxShadow: `0 0 36px ${colors.accentHighlight}`,
    transform: [{ rotate: '-5deg' }],
  },
  rule: { height: 1, backgroundColor: colors.accentBorder },
});
