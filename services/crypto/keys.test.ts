import { hkdfSync } from 'node:crypto';
import { bytesToHex } from '@noble/hashes/utils.js';
import { describe, expect, it } from 'vitest';
import { CRYPTO_VECTORS } from '@/test/cryptoVectors';
import { computeKeyedHash, deriveKeys, generateContentKey } from './keys';

const { userId, contentKey, keyedHash } = CRYPTO_VECTORS;

describe('deriveKeys', () => {
  it.each(['encryptionKey', 'hmacKey'])('derives the %s of the test vector', (keyName) => {
    expect(bytesToHex(deriveKeys(userId, contentKey)[keyName])).toBe(CRYPTO_VECTORS[keyName]);
  });

  it('agrees with node:crypto for a generated key', () => {
    const generatedKey = generateContentKey();
    const expected = hkdfSync('sha256', generatedKey, '', 'longhand/1/encryption', 32);

    expect(deriveKeys(userId, generatedKey).encryptionKey).toEqual(new Uint8Array(expected));
  });
});

describe('computeKeyedHash', () => {
  it('computes the hash of the test vector', () => {
    expect(computeKeyedHash(deriveKeys(userId, contentKey), keyedHash.parts)).toBe(keyedHash.hash);
  });
});
