import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { Text } from '../ui/Text';
import { TabletDrawing } from './TabletDrawing';

interface Props {
  title: string;
  message: string;
  isDimmed?: boolean;
}

export function TabletHero({ title, message, isDimmed }: Props): ReactNode {
  return (
    <View style={styles.hero}>
      <TabletDrawing isDimmed={isDimmed} />
      <View aria-live="polite" style={styles.texts}>
        <Text variant="title" role="heading" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  texts: { gap: spacing.xs },
});
