import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { Text } from '../ui/Text';

export function Introduction({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View style={styles.container}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginVertical: spacing.sm },
});
