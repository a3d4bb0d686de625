import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { fonts } from '@/constants/theme';
import { TextField } from './TextField';

const MAX_CODE_LENGTH = 32;

/** A field for a one-time code. */
export function CodeField(fieldProps: ComponentProps<typeof TextField>): ReactNode {
  return (
    <TextField
      autoComplete="one-time-code"
      autoCorrect={false}
      spellCheck={false}
      keyboardType="ascii-capable"
      returnKeyType="go"
      maxLength={MAX_CODE_LENGTH}
      style={styles.input}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fonts.sansStrong, fontSize: 18, letterSpacing: 4 },
});
