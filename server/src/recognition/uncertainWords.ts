import type { TextSpan } from './schemas.js';

const MARKER_PATTERN = /\[\[([^[\]]+)\]\]/g;

interface MarkedText {
  text: string;
  lowConfidenceSpans: TextSpan[];
}

/** Removes the brackets of each `[[word]]` and returns the offsets of those words. */
export function extractUncertainWords(replyText: string): MarkedText {
  const lowConfidenceSpans: TextSpan[] = [];
  let removedLength = 0;
  const text = replyText.replace(MARKER_PATTERN, (marker, word: string, offset: number) => {
    const start = offset - removedLength;
    lowConfidenceSpans.push({ start, end: start + word.length });
    removedLength += marker.length - word.length;
    return word;
  });
  return { text, lowConfidenceSpans };
}
