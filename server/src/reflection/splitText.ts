import { estimateJsonTokens } from '../model/tokens.js';

/** Paragraphs, sentences, words and characters. Each pattern matches an empty string. */
const BOUNDARY_PATTERNS = [/(?<=\n)/, /(?<=[.!?]\s|[。！？])/, /(?<=\s)/, /(?=\P{M})/u, /(?:)/u];

/** Splits `text` into consecutive parts of at most `maxTokens`, at the coarsest boundaries it has. */
export function splitText(text: string, maxTokens: number): string[] {
  if (estimateJsonTokens(text) <= maxTokens) return [text];
  for (const pattern of BOUNDARY_PATTERNS) {
    const segments = text.split(pattern);
    if (segments.length === 1) continue;
    const middleIndex = Math.ceil(segments.length / 2);
    const halves = [segments.slice(0, middleIndex), segments.slice(middleIndex)];
    return halves.flatMap((half) => splitText(half.join(''), maxTokens));
  }
  return [text];
}
