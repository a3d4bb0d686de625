import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { entropyToMnemonic, mnemonicToEntropy, validateMnemonic, wordlists } from 'bip39';

export const PHRASE_WORD_COUNT = 24;

/** The 2,048 English BIP-39 words, in alphabetical order. */
export const PHRASE_WORDLIST = wordlists.english as string[];

/** Returns the 24 BIP-39 words of `contentKey`. */
export function encodeRecoveryPhrase(contentKey: Uint8Array): string[] {
  return entropyToMnemonic(bytesToHex(contentKey), PHRASE_WORDLIST).split(' ');
}

/** Returns null unless `words` are 24 BIP-39 words with a valid checksum. */
export function decodeRecoveryPhrase(words: string[]): Uint8Array | null {
  const mnemonic = words.join(' ');
  const isValid = words.length === PHRASE_WORD_COUNT && validateMnemonic(mnemonic, PHRASE_WORDLIST);
  return isValid ? hexToBytes(mnemonicToEntropy(mnemonic, PHRASE_WORDLIST)) : null;
}
