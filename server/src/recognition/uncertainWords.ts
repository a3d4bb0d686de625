import type { TextSpan } from './schemas.js';
import { findSegments, splitWords, type Segment } from './words.js';

/** A marker, which may lack its last bracket; the writer's own brackets; half a marker. */
const BRACKET_PATTERN = /\[\[([^[\]]*)\]\]?|(\[[^[\]]*\])|\[\[(?!\[)|\]\]/g;

export interface MarkedText {
  text: string;
  lowConfidenceSpans: TextSpan[];
}

/** Removes the brackets of each `[[word]]` and returns the offsets of those words. */
export function extractUncertainWords(replyText: string): MarkedText {
  const markedSpans: TextSpan[] = [];
  let removedLength = 0;
  const text = replyText.replace(
    BRACKET_PATTERN,
    (match, markedText: string | undefined, literalText: string | undefined, index: number) => {
      const offset = index - removedLength;
      for (const { start, end } of findSegments(markedText ?? '', /\S+/g)) {
        markedSpans.push({ start: offset + start, end: offset + end });
      }
      const replacement = markedText ?? literalText ?? '';
      removedLength += match.length - replacement.length;
      return replacement;
    },
  );
  const words = splitWords(text);
  return {
    text,
    lowConfidenceSpans: mergeSpans(markedSpans.map((span) => alignSpan(span, words))),
  };
}

/** Returns `spans` in order, with those that overlap or touch joined. */
export function mergeSpans(spans: TextSpan[]): TextSpan[] {
  const mergedSpans: TextSpan[] = [];
  for (const { start, end } of spans.toSorted((first, second) => first.start - second.start)) {
    const lastSpan = mergedSpans.at(-1);
    if (lastSpan && start <= lastSpan.end) lastSpan.end = Math.max(lastSpan.end, end);
    else mergedSpans.push({ start, end });
  }
  return mergedSpans;
}

export function hasOverlap(first: TextSpan, second: TextSpan): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Moves the ends of `span` to word boundaries: `Mar[[ta,]]` marks `Marta`. */
function alignSpan(span: TextSpan, words: Segment[]): TextSpan {
  const markedWords = words.filter((word) => hasOverlap(word, span));
  return { start: (markedWords[0] ?? span).start, end: (markedWords.at(-1) ?? span).end };
}
