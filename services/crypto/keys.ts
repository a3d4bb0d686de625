import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';

const KEY_BYTES = 32;

export interface JournalKeys {
  userId: string;
  encryptionKey: Uint8Array;
  hmacKey: Uint8Array;
}

export function generateContentKey(): Uint8Array {
  return randomBytes(KEY_BYTES);
}

export function deriveKeys(userId: string, contentKey: Uint8Array): JournalKeys {
  const deriveKey = (purpose: string): Uint8Array =>
    hkdf(sha256, contentKey, undefined, utf8ToBytes(`longhand/1/${purpose}`), KEY_BYTES);
  return { userId, encryptionKey: deriveKey('encryption'), hmacKey: deriveKey('hmac') };
}

/** Returns 64 hex digits: the HMAC-SHA256 of `parts` as a JSON array. */
export function computeKeyedHash({ hmacKey }: JournalKeys, parts: (string | number)[]): string {
  return bytesToHex(hmac(sha256, hmacKey, utf8ToBytes(JSON.stringify(parts))));
}
