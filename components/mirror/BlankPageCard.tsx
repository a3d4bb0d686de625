import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { BlankPageDrawing } from './BlankPageDrawing';

interface Props {
  title: string;
  message: string;
  children?: ReactNode;
}

/** Stands in for a mirror or report that has too little writing. */
export function BlankPageCard({ title, message, children }: Props): ReactNode {
  return (
    <Card variant="dashed" style={styles.card}>
      <BlankPageDrawing />
      <View style={styles.texts}>
        <Text variant="heading" role="heading" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  texts: { gap: spacing.xs, marginBottom: spacing.xs },
});
