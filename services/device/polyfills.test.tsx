import { CRYPTO_VECTORS } from '@/test/cryptoVectors';

// Without the slash, `buffer` is Node's module and not the package that a phone bundles.
jest.mock('buffer', () => jest.requireActual('buffer/'));
jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));

const { userId, contentKey } = CRYPTO_VECTORS;
const NODE_GLOBALS = { Buffer: globalThis.Buffer, crypto: globalThis.crypto };

beforeEach(() => {
  jest.resetModules();
  delete globalThis.Buffer;
  delete globalThis.crypto;
});

afterEach(() => {
  Object.assign(globalThis, NODE_GLOBALS);
});

function requireWithPolyfills(moduleName) {
  jest.requireActual('./polyfills');
  return jest.requireActual(moduleName);
}

describe('polyfills', () => {
  it("are needed once Node's globals are removed", () => {
    expect(() => jest.requireActual('../crypto/keys').generateContentKey()).toThrow(
      'getRandomValues',
    );
    expect(() =>
      jest.requireActual('../crypto/recoveryPhrase').encodeRecoveryPhrase(contentKey),
    ).toThrow('Buffer');
  });

  it('let bip39 encode and decode a phrase', () => {
    const { decodeRecoveryPhrase, encodeRecoveryPhrase } = requireWithPolyfills(
      '../crypto/recoveryPhrase',
    );

    expect(decodeRecoveryPhrase(encodeRecoveryPhrase(contentKey))).toEqual(contentKey);
  });

  it('let uuid generate distinct ids', () => {
    const { v4: generateUuid } = requireWithPolyfills('uuid');

    expect(generateUuid()).not.toBe(generateUuid());
  });

  it('let @noble generate a key, encrypt and decrypt', () => {
    const { deriveKeys, generateContentKey } = requireWithPolyfills('../crypto/keys');
    const { createKeyCheck, deriveVerifiedKeys } = requireWithPolyfills('../crypto/keyCheck');
    const generatedKey = generateContentKey();

    const keyCheck = createKeyCheck(deriveKeys(userId, generatedKey));

    expect(deriveVerifiedKeys({ id: userId, keyCheck }, generatedKey)).not.toBeNull();
  });
});
