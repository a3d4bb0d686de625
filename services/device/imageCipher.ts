import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
} from 'expo-crypto';
import type { ImageCipher } from '../dependencies';

export const imageCipher: ImageCipher = {
  async encrypt(key, plaintext, additionalData) {
    const aesKey = await AESEncryptionKey.import(key);
    const sealedData = await aesEncryptAsync(plaintext, aesKey, { additionalData });
    return sealedData.combined();
  },

  async decrypt(key, sealedData, additionalData) {
    const aesKey = await AESEncryptionKey.import(key);
    return aesDecryptAsync(AESSealedData.fromCombined(sealedData), aesKey, { additionalData });
  },

  async computeSha256(content) {
    return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, content as BufferSource));
  },
};
