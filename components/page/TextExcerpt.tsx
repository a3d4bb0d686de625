import type { ComponentProps, ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, fonts } from '@/constants/theme';
import { createExcerpt, type ContextLengths } from '@/utils/excerpt';
import type { TextSpan } from '@/utils/textSpans';
import { Paragraph } from '../ui/Paragraph';

interface Props extends ComponentProps<typeof Paragraph> {
  span: TextSpan;
  contextLengths: ContextLengths;
}

/** The highlighted `span` of `text`, with the words around it. */
export function TextExcerpt({ text, span, contextLengths, ...paragraphProps }: Props): ReactNode {
  const { prefix, spanText, suffix } = createExcerpt(text, span, contextLengths);
  return (
    <Paragraph color="textSecondary" text={prefix + spanText + suffix} {...paragraphProps}>
      {prefix}
      <NativeText style={styles.span}>{spanText}</NativeText>
      {suffix}
    </Paragraph>
  );
}

const styles = StyleSheet.create({
  span: {
    color: colors.textPrimary,
    fontFamily: fonts.sansStrong,
    backgroundColor: colors.accentHighlight,
  },
});
