import { z } from 'zod';
import { decryptJson, encryptJson, isReadable, type ObjectName } from './envelope';
import type { JournalKeys } from './keys';

const KNOWN_VALUE = 'longhand';
const OBJECT_NAME: ObjectName = { kind: 'keyCheck', id: 'account' };

export function createKeyCheck(keys: JournalKeys): string {
  return encryptJson(keys, OBJECT_NAME, KNOWN_VALUE);
}

export function matchesKeyCheck(keys: JournalKeys, keyCheck: string): boolean {
  return isReadable(decryptJson(keys, OBJECT_NAME, keyCheck, z.literal(KNOWN_VALUE)));
}
