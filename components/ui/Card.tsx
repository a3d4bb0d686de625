import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, gradients, radii, spacing } from '@/constants/theme';
import { Touchable } from './Touchable';

interface Props extends Pick<
  ViewProps,
  'children' | 'style' | 'role' | 'aria-label' | 'aria-checked'
> {
  variant?: 'surface' | 'accent' | 'dashed';
  onPress?: () => void;
}

export function Card({
  variant = 'surface',
  onPress,
  style,
  children,
  ...accessibilityProps
}: Props): ReactNode {
  const cardProps = { ...accessibilityProps, style: [styles.base, styles[variant], style] };
  const content = (
    <>
      {variant === 'accent' && (
        <LinearGradient
          colors={gradients.accentCard}
          start={{ x: 0.2, y: 0 }}
          end={{ x: 0.8, y: 1 }}
          style={styles.gradient}
        />
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} {...cardProps}>
      {content}
    </Touchable>
  ) : (
    <View {...cardProps}>{content}</View>
  );
}

const styles = StyleSheet.create({
  base: { borderWidth: 1, borderColor: colors.accentBorder, borderRadius: radii.xl, padding: 20 },
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.lg,
    padding: spacing.md,
  },
  accent: { overflow: 'hidden' },
  dashed: { borderStyle: 'dashed', padding: spacing.lg },
  gradient: { ...StyleSheet.absoluteFill, zIndex: -1 },
});
