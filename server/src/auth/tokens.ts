import { createHash, createHmac, randomBytes } from 'node:crypto';
import type { Config } from '../config.js';

const TOKEN_BYTES = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** For a `value` with so little entropy that an unkeyed hash could be reversed by enumeration. */
export function hashWithServerSecret(config: Config, value: string): string {
  return createHmac('sha256', config.SERVER_SECRET).update(value).digest('hex');
}
