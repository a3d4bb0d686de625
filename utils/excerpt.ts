import type { TextSpan } from './textSpans';

/** Part of a word, or half of a surrogate pair in text without spaces. */
const LEADING_FRAGMENT_PATTERN = /^\S{0,15}\s|^[\uDC00-\uDFFF]/;
const TRAILING_FRAGMENT_PATTERN = /\s\S{0,15}$|[\uD800-\uDBFF]$/;

export interface ContextLengths {
  prefixLength: number;
  suffixLength: number;
}

interface Excerpt {
  prefix: string;
  spanText: string;
  suffix: string;
}

/** Returns `span` with the text around it on one line. An ellipsis marks omitted text. */
export function createExcerpt(
  text: string,
  { start, end }: TextSpan,
  { prefixLength, suffixLength }: ContextLengths,
): Excerpt {
  let prefix = text.slice(Math.max(0, start - prefixLength), start);
  if (start > prefixLength) prefix = `…${prefix.replace(LEADING_FRAGMENT_PATTERN, '')}`;

  let suffix = text.slice(end, end + suffixLength);
  if (end + suffixLength < text.length)
    suffix = `${suffix.replace(TRAILING_FRAGMENT_PATTERN, '').replace(/[.,]$/, '')}…`;

  return {
    prefix: collapseWhitespace(prefix),
    spanText: collapseWhitespace(text.slice(start, end)),
    suffix: collapseWhitespace(suffix),
  };
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}
