import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  icon: IconName;
  title: string;
  text: string;
}

export function TopicCard({ icon, title, text }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name={icon} size={20} />
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text color="textSecondary">{text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
