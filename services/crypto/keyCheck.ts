import { z } from 'zod';
import type { User } from '../api/types';
import { decryptJson, encryptJson, isReadable, type ObjectName } from './envelope';
import { deriveKeys, type JournalKeys } from './keys';

const KNOWN_VALUE = 'longhand';
const OBJECT_NAME: ObjectName = { kind: 'keyCheck', id: 'account' };

export function createKeyCheck(keys: JournalKeys): string {
  return encryptJson(keys, OBJECT_NAME, KNOWN_VALUE);
}

/** Returns null unless `contentKey` decrypts the user's `keyCheck`. */
export function deriveVerifiedKeys(
  { id, keyCheck }: Pick<User, 'id' | 'keyCheck'>,
  contentKey: Uint8Array,
): JournalKeys | null {
  if (keyCheck === null) return null;
  const keys = deriveKeys(id, contentKey);
  return isReadable(decryptJson(keys, OBJECT_NAME, keyCheck, z.literal(KNOWN_VALUE))) ? keys : null;
}
