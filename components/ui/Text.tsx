import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, fonts, textVariants, type ColorName, type TextVariant } from '@/constants/theme';

/** Body text doubles at the largest text size; larger variants stop at this size. */
const MAX_SCALED_FONT_SIZE = 44;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isStrong?: boolean;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = variant === 'label' ? 'accent' : 'textPrimary',
  isStrong,
  isCentered,
  style,
  ...textProps
}: Props): ReactNode {
  const variantStyle = textVariants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(2, MAX_SCALED_FONT_SIZE / variantStyle.fontSize)}
      style={[
        variantStyle,
        { color: colors[color] },
        isStrong && styles.strong,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  strong: { fontFamily: fonts.sansStrong },
  centered: { textAlign: 'center' },
});
