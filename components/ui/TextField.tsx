import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fonts, radii, sizes, spacing } from '@/constants/theme';
import { Text } from './Text';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A `TextInput` in the theme's font and colors, without a border or a label. */
export function ThemedInput({ style, ...inputProps }: InputProps): ReactNode {
  return (
    <TextInput
      keyboardAppearance="dark"
      placeholderTextColor={colors.textTertiary}
      selectionColor={colors.accentMuted}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={2}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

interface Props extends Omit<InputProps, 'onFocus' | 'onBlur'> {
  label: string;
  errorMessage?: string | null;
}

export function TextField({ label, errorMessage, style, ...inputProps }: Props): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <ThemedInput
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(errorMessage) && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {errorMessage ? (
        <Text variant="bodySmall" color="danger" role="alert" aria-live="polite">
          {errorMessage}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    color: colors.textPrimary,
    fontFamily: fonts.sans,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  field: { gap: spacing.sm },
  box: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
