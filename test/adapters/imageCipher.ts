import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';
import type { ImageCipher } from '@/services/dependencies';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const imageCipher: ImageCipher = {
  async encrypt(key, plaintext, associatedData) {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(associatedData);
    return new Uint8Array(
      Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]),
    );
  },

  async decrypt(key, sealedData, associatedData) {
    const decipher = createDecipheriv('aes-256-gcm', key, sealedData.subarray(0, NONCE_BYTES));
    decipher.setAAD(associatedData).setAuthTag(sealedData.subarray(-TAG_BYTES));
    const ciphertext = sealedData.subarray(NONCE_BYTES, -TAG_BYTES);
    return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
  },

  computeSha256: async (content) => new Uint8Array(createHash('sha256').update(content).digest()),
};
