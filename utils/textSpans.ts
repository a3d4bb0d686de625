/** UTF-16 offsets; `end` is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
}

export interface TextSegment extends TextSpan {
  text: string;
}

export function containsOffset({ start, end }: TextSpan, offset: number): boolean {
  return start <= offset && offset < end;
}

export function shiftSpan({ start, end }: TextSpan, distance: number): TextSpan {
  return { start: start + distance, end: end + distance };
}

/** `pattern` must have the global flag. */
export function findSegments(text: string, pattern: RegExp): TextSegment[] {
  return Array.from(text.matchAll(pattern), ({ 0: matchedText, index }) => ({
    text: matchedText,
    start: index,
    end: index + matchedText.length,
  }));
}

export function splitParagraphs(text: string): TextSegment[] {
  return findSegments(text, /.+/g);
}

/** Splits `segment` at each end of `spans`, so each part is wholly inside or outside each span. */
export function splitAtSpans(segment: TextSegment, spans: TextSpan[]): TextSegment[] {
  const innerOffsets = spans
    .flatMap(({ start, end }) => [start, end])
    .filter((offset) => containsOffset(segment, offset));
  const starts = [...new Set([segment.start, ...innerOffsets])].sort((a, b) => a - b);
  return starts.map((start, index) => {
    const end = starts[index + 1] ?? segment.end;
    return { start, end, text: segment.text.slice(start - segment.start, end - segment.start) };
  });
}
