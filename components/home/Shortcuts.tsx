import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { translate } from '@/locales';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const SHORTCUTS = [
  { name: 'week', icon: 'pulse-outline' },
  { name: 'month', icon: 'moon-outline' },
  { name: 'journal', icon: 'book-outline' },
] as const;

export function Shortcuts(): ReactNode {
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ name, icon }) => (
        <Card key={name} onPress={() => router.push(`/${name}`)} style={styles.shortcut}>
          <Icon name={icon} size={20} />
          <Text variant="bodySmall" isStrong>
            {translate(`home.${name}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  shortcut: {
    flexGrow: 1,
    minWidth: '31%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 11,
  },
});
