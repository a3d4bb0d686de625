import { assert, property, uint8Array } from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decodeRecoveryPhrase, encodeRecoveryPhrase } from './recoveryPhrase';

describe('encodeRecoveryPhrase', () => {
  it.each([
    [0x00, 'abandon', 'art'],
    [0xff, 'zoo', 'vote'],
  ])('matches the BIP-39 test vector for 32 bytes of %d', (byte, repeatedWord, lastWord) => {
    expect(encodeRecoveryPhrase(new Uint8Array(32).fill(byte))).toEqual([
      ...Array(23).fill(repeatedWord),
      lastWord,
    ]);
  });
});

describe('decodeRecoveryPhrase', () => {
  it('inverts encodeRecoveryPhrase', () => {
    const isInverse = property(uint8Array({ minLength: 32, maxLength: 32 }), (contentKey) => {
      expect(decodeRecoveryPhrase(encodeRecoveryPhrase(contentKey))).toEqual(contentKey);
    });
    assert(isInverse, { seed: 1 });
  });

  it.each([
    ['a wrong checksum', Array(24).fill('abandon')],
    ['an unknown word', [...Array(23).fill('abandon'), 'artt']],
    ['a valid phrase of 12 words', [...Array(11).fill('abandon'), 'about']],
  ])('returns null for %s', (_name, words) => {
    expect(decodeRecoveryPhrase(words)).toBeNull();
  });
});
