import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import type { User } from '../api/types';
import type { Dependencies } from '../dependencies';
import type { Preference } from '../preferences';

/** Kept outside the keychain, which survives an uninstall on iOS. */
export const CURRENT_USER: Preference<User> = {
  key: 'currentUser',
  schema: z.object({
    id: z.string(),
    email: z.string(),
    createdAt: z.string(),
    languages: z.array(z.string()),
    dayStartHour: z.number(),
    timezone: z.string(),
    keyCheck: z.string().nullable(),
  }),
};

export function getSecretKey(name: 'sessionToken' | 'contentKey', userId: string): string {
  return `${name}.${userId}`;
}

export async function readContentKey(
  { secretStore }: Dependencies,
  userId: string,
): Promise<Uint8Array | null> {
  const hex = await secretStore.getItem(getSecretKey('contentKey', userId));
  return hex === null ? null : hexToBytes(hex);
}

export function writeContentKey(
  { secretStore }: Dependencies,
  userId: string,
  contentKey: Uint8Array,
): Promise<void> {
  return secretStore.setItem(getSecretKey('contentKey', userId), bytesToHex(contentKey));
}
