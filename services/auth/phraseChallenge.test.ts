import { describe, expect, it } from 'vitest';
import { encodeRecoveryPhrase } from '../crypto/recoveryPhrase';
import { createPhraseChallenge } from './phraseChallenge';

const WORDS = encodeRecoveryPhrase(new Uint8Array(32).fill(0x7f));

describe('createPhraseChallenge', () => {
  it('asks for one word from each third of the phrase', () => {
    const questions = createPhraseChallenge(WORDS);

    expect(questions.map(({ wordIndex }) => Math.floor(wordIndex / 8))).toEqual([0, 1, 2]);
  });

  it('offers the right word among six distinct options in alphabetical order', () => {
    for (const { wordIndex, options } of createPhraseChallenge(WORDS)) {
      expect(options).toContain(WORDS[wordIndex]);
      expect(options).toHaveLength(6);
      expect(options).toEqual([...new Set(options)].sort());
    }
  });
});
