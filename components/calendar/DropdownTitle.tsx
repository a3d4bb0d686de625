import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  title: string;
  accessibilityLabel: string;
  onPress: () => void;
}

export function DropdownTitle({ title, accessibilityLabel, onPress }: Props): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <Text variant="heading" isCentered style={styles.title}>
        {title}
      </Text>
      <Icon name="chevron-down" size={16} color="textTertiary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
});
