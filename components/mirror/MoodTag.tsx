import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMoodColor, radii } from '@/constants/theme';
import { Text } from '../ui/Text';

interface Props {
  moodScore: number;
  label: string;
}

export function MoodTag({ moodScore, label }: Props): ReactNode {
  return (
    <View style={styles.tag}>
      <View style={[styles.dot, { backgroundColor: getMoodColor(moodScore) }]} />
      <Text variant="bodySmall" color="textSecondary" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 9, height: 9, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
