import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';
import { MarkedText } from './MarkedText';

/** The quote's first line ends at most this share of the window's height below the header. */
const QUOTE_POSITION_RATIO = 0.4;

export interface ScrollTarget {
  scrollViewRef: RefObject<ScrollView | null>;
  /** The view at the top of the scroll view's content. */
  contentRef: RefObject<View | null>;
}

interface Props extends ScrollTarget {
  text: string;
  quoteStart: number;
}

/**
 * Scrolls a quote into view, once. Nested text has no layout on phones, so this measures an
 * invisible copy of the text before the quote, laid over the visible text.
 */
export function QuoteScroller({ text, quoteStart, scrollViewRef, contentRef }: Props): ReactNode {
  const prefixRef = useRef<View>(null);
  const windowHeight = useWindowDimensions().height;
  const [hasScrolled, setHasScrolled] = useState(false);

  function scrollToQuote(): void {
    if (!contentRef.current) return;
    prefixRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.max(0, top + height - windowHeight * QUOTE_POSITION_RATIO);
      scrollViewRef.current?.scrollTo({ y, animated: false });
      setHasScrolled(true);
    });
  }

  if (hasScrolled) return null;
  return (
    <View ref={prefixRef} aria-hidden onLayout={scrollToQuote} style={styles.prefix}>
      <MarkedText text={text.slice(0, quoteStart)} />
    </View>
  );
}

const styles = StyleSheet.create({
  prefix: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0, pointerEvents: 'none' },
});
