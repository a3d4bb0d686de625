import { describe, expect, it } from 'vitest';
import { CRYPTO_VECTORS } from '@/test/cryptoVectors';
import { deriveVerifiedKeys } from './keyCheck';
import { deriveKeys, generateContentKey } from './keys';

const { userId: id, contentKey, keyCheck } = CRYPTO_VECTORS;

describe('deriveVerifiedKeys', () => {
  it('accepts the key check of the test vector', () => {
    expect(deriveVerifiedKeys({ id, keyCheck }, contentKey)).toEqual(deriveKeys(id, contentKey));
  });

  it.each([
    ['another key', { id, keyCheck }, generateContentKey()],
    ['another user', { id: 'other', keyCheck }, contentKey],
    ['a user without a key check', { id, keyCheck: null }, contentKey],
  ])('returns null for %s', (_name, user, key) => {
    expect(deriveVerifiedKeys(user, key)).toBeNull();
  });
});
