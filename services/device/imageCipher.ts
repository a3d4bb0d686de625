import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
} from 'expo-crypto';
import type { ImageCipher } from '../dependencies';

const NONCE_AND_TAG_BYTES = 12 + 16;

export const imageCipher: ImageCipher = {
  async encrypt(key, plaintext, additionalData) {
    const aesKey = await AESEncryptionKey.import(key);
    const sealedData = await aesEncryptAsync(plaintext, aesKey, { additionalData });
    return sealedData.combined();
  },

  async decrypt(key, sealedData, additionalData) {
    const aesKey = await AESEncryptionKey.import(key);
    const plaintext = await aesDecryptAsync(AESSealedData.fromCombined(sealedData), aesKey, {
      additionalData,
    });
    // On Android 9 and earlier, the module's output buffer ends with 16 unused bytes.
    return plaintext.subarray(0, sealedData.length - NONCE_AND_TAG_BYTES);
  },

  async computeSha256(content) {
    return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, content as BufferSource));
  },
};
