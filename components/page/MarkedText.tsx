import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import { colors, spacing, type TextVariant } from '@/constants/theme';
import {
  containsOffset,
  splitAtSpans,
  splitParagraphs,
  type TextSegment,
  type TextSpan,
} from '@/utils/textSpans';
import { Paragraph } from '../ui/Paragraph';

interface Props {
  text: string;
  variant?: TextVariant;
  highlightedSpans?: TextSpan[];
  uncertainSpans?: TextSpan[];
  /** Receives an index of `uncertainSpans`. */
  onUncertainSpanPress?: (index: number) => void;
}

/** A page's text with highlights and underlined uncertain words. Each paragraph has its own direction. */
export function MarkedText({
  text,
  variant = 'bodyLarge',
  highlightedSpans = [],
  uncertainSpans = [],
  onUncertainSpanPress,
}: Props): ReactNode {
  function renderSegment(segment: TextSegment): ReactNode {
    const isHighlighted = highlightedSpans.some((span) => containsOffset(span, segment.start));
    const uncertainIndex = uncertainSpans.findIndex((span) => containsOffset(span, segment.start));
    const isUncertain = uncertainIndex !== -1;
    if (!isHighlighted && !isUncertain) return segment.text;
    return (
      <NativeText
        key={segment.start}
        // Both VoiceOver and TalkBack can focus nested text that has this role.
        role={isUncertain ? 'link' : undefined}
        onPress={isUncertain ? () => onUncertainSpanPress?.(uncertainIndex) : undefined}
        style={[isHighlighted && styles.highlighted, isUncertain && styles.uncertain]}
      >
        {segment.text}
      </NativeText>
    );
  }

  const spans = [...highlightedSpans, ...uncertainSpans];
  return (
    <View style={styles.paragraphs}>
      {splitParagraphs(text).map((paragraph) => (
        <Paragraph key={paragraph.start} variant={variant} text={paragraph.text}>
          {splitAtSpans(paragraph, spans).map(renderSegment)}
        </Paragraph>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.sm },
  highlighted: { backgroundColor: colors.accentHighlight },
  // Android draws every underline solid and in the text's color, so the text has a color too.
  uncertain: {
    color: colors.accent,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
  },
});
