import { randomInt } from 'node:crypto';
import type { Config } from '../config.js';
import { hashWithServerSecret } from './tokens.js';

/** Omits every member of the look-alike groups 0OQ, 1IL, 2Z, 5S, 6G, 8B and UV. */
const CODE_ALPHABET = 'ACDEFHJKMNPRTWXY3479';
const CODE_LENGTH = 8;

export function generateCode(): string {
  const pickCharacter = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: CODE_LENGTH }, pickCharacter).join('');
}

/** Splits `code` into two groups for reading. */
export function formatCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}

/** Ignores case, character width and everything but letters and digits in `code`. */
export function hashCode(config: Config, email: string, code: string): string {
  const normalizedCode = code
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
  return hashWithServerSecret(config, `${email} ${normalizedCode}`);
}
