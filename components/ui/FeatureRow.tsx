import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  text: string;
}

export function FeatureRow({ icon, title, text }: Props): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} />
      <View style={styles.texts}>
        <Text isStrong>{title}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 1 },
});
