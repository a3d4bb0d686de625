import { PHRASE_WORDLIST } from '../crypto/recoveryPhrase';

const MAX_SUGGESTION_COUNT = 3;
const NUMBERED_WORD_PATTERN = /(?:(\d+)[^\p{L}\d]*)?(\p{L}+)/gu;

interface PhraseWord {
  index: number;
  word: string;
}

export interface PhraseInput {
  words: string[];
  /** The first word that is not in the wordlist, unless it is still being typed. */
  unknownWord: PhraseWord | null;
  /** Replacements for `unknownWord`, else completions of the word that is being typed. */
  suggestions: PhraseWord[];
}

/**
 * Ignores case, accents, punctuation and spacing. Words that are numbered 1 to n are sorted by
 * number, because text recognition reads a photo of two columns row by row.
 */
export function parsePhraseWords(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .toLowerCase();
  const entries = [...plainText.matchAll(NUMBERED_WORD_PATTERN)].map(([, number, word = '']) => ({
    number: Number(number ?? 0),
    word,
  }));
  const sortedEntries = [...entries].sort((first, second) => first.number - second.number);
  const isNumbered = sortedEntries.every(({ number }, index) => number === index + 1);
  return (isNumbered ? sortedEntries : entries).map(({ word }) => word);
}

/** The last word counts as being typed until a separator follows it or `isSubmitted` is true. */
export function analyzePhraseInput(text: string, isSubmitted = false): PhraseInput {
  const words = parsePhraseWords(text);
  const partialIndex = !isSubmitted && /\p{L}$/u.test(text) ? words.length - 1 : -1;
  const unknownWord = words
    .map((word, index) => ({ index, word }))
    .find(({ index, word }) =>
      index === partialIndex ? listCompletions(word).length === 0 : !PHRASE_WORDLIST.includes(word),
    );

  const index = unknownWord?.index ?? partialIndex;
  const suggestions = listSimilarWords(words[index] ?? '').map((word) => ({ index, word }));
  return { words, unknownWord: unknownWord ?? null, suggestions };
}

/** Returns the new text of the input, ready for the next word. */
export function applySuggestion(words: string[], suggestion: PhraseWord): string {
  return words
    .map((word, index) => `${index === suggestion.index ? suggestion.word : word} `)
    .join('');
}

function listCompletions(prefix: string): string[] {
  return PHRASE_WORDLIST.filter((word) => word.startsWith(prefix)).slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns the words that share the longest prefix with `word`. */
function listSimilarWords(word: string): string[] {
  let similarWords: string[] = [];
  for (let length = 1; length <= word.length; length += 1) {
    const completions = listCompletions(word.slice(0, length));
    if (completions.length === 0) break;
    similarWords = completions;
  }
  return similarWords;
}
