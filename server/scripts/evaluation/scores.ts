import { distance } from 'fastest-levenshtein';
import { findDifferingWords } from '../../src/recognition/compareReadings.js';
import { hasOverlap, type MarkedText } from '../../src/recognition/uncertainWords.js';
import { foldWords } from '../../src/recognition/words.js';

export interface Score {
  referenceCharacterCount: number;
  characterEditCount: number;
  referenceWordCount: number;
  wordEditCount: number;
  /** Words of the transcript that the reference lacks or spells differently. */
  wrongWordCount: number;
  underlinedWrongWordCount: number;
}

/** Compares a transcript with `reference`, ignoring case, punctuation and line breaks. */
export function scoreTranscript(
  { text, lowConfidenceSpans }: MarkedText,
  reference: string,
): Score {
  const words = foldWords(text);
  const referenceWords = foldWords(reference);
  const referenceCharacters = referenceWords.join('').normalize('NFC');
  const wrongWords = findDifferingWords(text, reference);
  const underlinedWords = wrongWords.filter((word) =>
    lowConfidenceSpans.some((span) => hasOverlap(span, word)),
  );
  return {
    referenceCharacterCount: referenceCharacters.length,
    characterEditCount: distance(words.join('').normalize('NFC'), referenceCharacters),
    referenceWordCount: referenceWords.length,
    wordEditCount: computeWordDistance(words, referenceWords),
    wrongWordCount: wrongWords.length,
    underlinedWrongWordCount: underlinedWords.length,
  };
}

/** `distance` compares characters, so each distinct word is encoded as one character. */
function computeWordDistance(firstWords: string[], secondWords: string[]): number {
  const vocabulary = [...new Set([...firstWords, ...secondWords])];
  const encodeWords = (words: string[]): string =>
    String.fromCharCode(...words.map((word) => vocabulary.indexOf(word)));
  return distance(encodeWords(firstWords), encodeWords(secondWords));
}
