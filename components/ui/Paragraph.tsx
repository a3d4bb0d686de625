import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isRightToLeft } from '@/utils/textDirection';
import { Text } from './Text';

interface Props extends ComponentProps<typeof Text> {
  /** Decides the direction, and is the content unless there are `children`. */
  text: string;
}

/** Text by the writer or the model, which can be in a right-to-left language. */
export function Paragraph({ text, children = text, style, ...textProps }: Props): ReactNode {
  return (
    <Text style={[isRightToLeft(text) && styles.rightToLeft, style]} {...textProps}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
});
