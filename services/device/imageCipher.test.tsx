import { aesDecryptAsync, aesEncryptAsync, digest } from 'expo-crypto';
import { imageCipher } from './imageCipher';

jest.mock('expo-crypto', () => ({
  AESEncryptionKey: { import: async (bytes) => ({ keyBytes: bytes }) },
  AESSealedData: { fromCombined: (bytes) => ({ combinedBytes: bytes }) },
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  aesDecryptAsync: jest.fn(),
  aesEncryptAsync: jest.fn(),
  digest: jest.fn(),
}));

const KEY = new Uint8Array(32).fill(1);
const CONTENT = Uint8Array.of(2);
const ASSOCIATED_DATA = Uint8Array.of(3);
const SEALED_DATA = new Uint8Array(12 + CONTENT.length + 16).fill(4);

describe('imageCipher', () => {
  it('encrypts with the associated data, and leaves the nonce to the native module', async () => {
    aesEncryptAsync.mockResolvedValue({ combined: async () => SEALED_DATA });

    expect(await imageCipher.encrypt(KEY, CONTENT, ASSOCIATED_DATA)).toBe(SEALED_DATA);
    expect(aesEncryptAsync).toHaveBeenCalledWith(
      CONTENT,
      { keyBytes: KEY },
      { additionalData: ASSOCIATED_DATA },
    );
  });

  it('decrypts the combined form with the associated data', async () => {
    aesDecryptAsync.mockResolvedValue(CONTENT);

    expect(await imageCipher.decrypt(KEY, SEALED_DATA, ASSOCIATED_DATA)).toEqual(CONTENT);
    expect(aesDecryptAsync).toHaveBeenCalledWith(
      { combinedBytes: SEALED_DATA },
      { keyBytes: KEY },
      { additionalData: ASSOCIATED_DATA },
    );
  });

  it('removes the unused bytes at the end of the native output buffer', async () => {
    aesDecryptAsync.mockResolvedValue(Uint8Array.of(...CONTENT, ...new Uint8Array(16)));

    expect(await imageCipher.decrypt(KEY, SEALED_DATA, ASSOCIATED_DATA)).toEqual(CONTENT);
  });

  it('returns the SHA-256 digest as bytes', async () => {
    digest.mockResolvedValue(Uint8Array.of(5, 6).buffer);

    expect(await imageCipher.computeSha256(CONTENT)).toEqual(Uint8Array.of(5, 6));
    expect(digest).toHaveBeenCalledWith('SHA-256', CONTENT);
  });
});
