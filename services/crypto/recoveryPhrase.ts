import { bytesToHex } from '@noble/hashes/utils.js';
import { entropyToMnemonic, wordlists } from 'bip39';

/** Returns the 24 BIP-39 words of `contentKey`. */
export function encodeRecoveryPhrase(contentKey: Uint8Array): string[] {
  return entropyToMnemonic(bytesToHex(contentKey), wordlists.english).split(' ');
}
