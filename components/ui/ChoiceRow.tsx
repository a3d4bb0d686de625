import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  role: 'radio' | 'checkbox';
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  role,
  title,
  subtitle,
  trailing,
  isSelected,
  onPress,
}: Props): ReactNode {
  return (
    <Card
      role={role}
      aria-checked={isSelected}
      variant={isSelected ? 'accent' : 'surface'}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'accent' : 'textTertiary'}
      />
      <View style={styles.texts}>
        <Text isStrong>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="bodySmall" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14, borderRadius: radii.lg },
  selected: { borderColor: colors.accent },
  texts: { flex: 1 },
});
