import { PHRASE_WORDLIST } from '../crypto/recoveryPhrase';

const QUESTION_COUNT = 3;
const OPTION_COUNT = 6;

export interface WordQuestion {
  wordIndex: number;
  /** Distinct and in alphabetical order. One is the phrase's word at `wordIndex`. */
  options: string[];
}

/** Asks for one word from each third of `words`, so a list that was only started does not pass. */
export function createPhraseChallenge(words: string[]): WordQuestion[] {
  const sectionLength = words.length / QUESTION_COUNT;
  return Array.from({ length: QUESTION_COUNT }, (_, sectionIndex) => {
    const wordIndex = sectionIndex * sectionLength + getRandomIndex(sectionLength);
    const options = new Set([words[wordIndex]]);
    while (options.size < OPTION_COUNT) {
      options.add(PHRASE_WORDLIST[getRandomIndex(PHRASE_WORDLIST.length)]);
    }
    return { wordIndex, options: PHRASE_WORDLIST.filter((word) => options.has(word)) };
  });
}

function getRandomIndex(length: number): number {
  return Math.floor(Math.random() * length);
}
