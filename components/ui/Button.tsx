import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing, type ColorName } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'background',
  outline: 'accent',
  plain: 'textSecondary',
  danger: 'danger',
} satisfies Record<string, ColorName>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Needed when several buttons on a screen have the same `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  accessibilityLabel = label,
  style,
}: Props): ReactNode {
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      style={[
        styles.base,
        styles[variant],
        isCompact && styles.compact,
        isLoading && styles.loading,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator size="small" color={colors[color]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 16 : 19} color={color} />}
      <Text
        variant={isCompact ? 'bodySmall' : 'body'}
        color={color}
        isStrong={variant !== 'plain' && !isCompact}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  primary: { backgroundColor: colors.accent },
  outline: { borderWidth: 1, borderColor: colors.accentMuted },
  plain: { minHeight: sizes.touchTarget },
  danger: { borderWidth: 1, borderColor: colors.dangerBorder, backgroundColor: colors.dangerTint },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  loading: { opacity: 0.8 },
  label: { flexShrink: 1 },
});
