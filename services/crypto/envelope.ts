// An envelope is: format version (1 byte), nonce (12 bytes), AES-256-GCM ciphertext, tag (16 bytes).
import { gcm } from '@noble/ciphers/aes.js';
import { concatBytes, managedNonce, utf8ToBytes } from '@noble/ciphers/utils.js';
import { Buffer } from 'buffer';
import { LRUCache } from 'lru-cache';
import type { z } from 'zod';
import type { RecordKind } from '../api/types';
import type { ImageCipher } from '../dependencies';
import { AppError } from '../errors';
import type { JournalKeys } from './keys';

const FORMAT_VERSION = 1;
/** Enough for the pages and mirrors of the open screens, which are read again after each commit. */
const MAX_CACHED_PLAINTEXT_COUNT = 300;

type PlaintextCache = LRUCache<string, { ciphertext: string; plaintext: string }>;

const plaintextCaches = new WeakMap<JournalKeys, PlaintextCache>();

/** Authenticated with the content, so one object cannot be substituted for another. */
export interface ObjectName {
  kind:
    RecordKind | 'transcript' | 'image' | 'thumbnail' | 'photo' | 'pdf' | 'keyCheck' | 'localValue';
  id: string;
}

/** Content that failed decryption or validation, or has a newer format. It is never overwritten. */
export const UNREADABLE = 'unreadable';
export type Decrypted<Value> = Value | typeof UNREADABLE;

export function isReadable<Value>(value: Decrypted<Value> | null | undefined): value is Value {
  return value !== UNREADABLE && value !== null && value !== undefined;
}

/** Returns the envelope of `value` in base64. */
export function encryptJson(keys: JournalKeys, name: ObjectName, value: unknown): string {
  const cipher = managedNonce(gcm)(keys.encryptionKey, encodeAssociatedData(keys, name));
  const sealedData = cipher.encrypt(utf8ToBytes(JSON.stringify(value)));
  return Buffer.from(addFormatVersion(sealedData)).toString('base64');
}

export function decryptJson<Value>(
  keys: JournalKeys,
  name: ObjectName,
  ciphertext: string,
  schema: z.ZodType<Value>,
): Decrypted<Value> {
  try {
    return schema.parse(JSON.parse(decryptText(keys, name, ciphertext)));
  } catch {
    return UNREADABLE;
  }
}

/** Like `decryptJson`, with the native cipher and without the cache: for reading every page once. */
export async function decryptJsonNatively<Value>(
  cipher: ImageCipher,
  keys: JournalKeys,
  name: ObjectName,
  ciphertext: string,
  schema: z.ZodType<Value>,
): Promise<Decrypted<Value>> {
  try {
    const bytes = await decryptFile(cipher, keys, name, Buffer.from(ciphertext, 'base64'));
    return schema.parse(JSON.parse(Buffer.from(bytes).toString('utf8')));
  } catch {
    return UNREADABLE;
  }
}

export async function encryptFile(
  cipher: ImageCipher,
  keys: JournalKeys,
  name: ObjectName,
  plaintext: Uint8Array,
): Promise<Uint8Array> {
  const associatedData = encodeAssociatedData(keys, name);
  return addFormatVersion(await cipher.encrypt(keys.encryptionKey, plaintext, associatedData));
}

export async function decryptFile(
  cipher: ImageCipher,
  keys: JournalKeys,
  name: ObjectName,
  envelope: Uint8Array,
): Promise<Uint8Array> {
  const sealedData = removeFormatVersion(envelope);
  return cipher
    .decrypt(keys.encryptionKey, sealedData, encodeAssociatedData(keys, name))
    .catch(() => {
      throw new AppError('unreadable_record', `Decryption of ${name.kind} ${name.id} failed`);
    });
}

function decryptText(keys: JournalKeys, name: ObjectName, ciphertext: string): string {
  const cache: PlaintextCache =
    plaintextCaches.get(keys) ?? new LRUCache({ max: MAX_CACHED_PLAINTEXT_COUNT });
  plaintextCaches.set(keys, cache);
  const cacheKey = `${name.kind}/${name.id}`;
  const entry = cache.get(cacheKey);
  if (entry?.ciphertext === ciphertext) return entry.plaintext;

  const cipher = managedNonce(gcm)(keys.encryptionKey, encodeAssociatedData(keys, name));
  const bytes = cipher.decrypt(removeFormatVersion(Buffer.from(ciphertext, 'base64')));
  const plaintext = Buffer.from(bytes).toString('utf8');
  cache.set(cacheKey, { ciphertext, plaintext });
  return plaintext;
}

function encodeAssociatedData({ userId }: JournalKeys, { kind, id }: ObjectName): Uint8Array {
  return utf8ToBytes(`longhand/${FORMAT_VERSION}/${userId}/${kind}/${id}`);
}

function addFormatVersion(sealedData: Uint8Array): Uint8Array {
  return concatBytes(Uint8Array.of(FORMAT_VERSION), sealedData);
}

function removeFormatVersion(envelope: Uint8Array): Uint8Array {
  if (envelope[0] !== FORMAT_VERSION) {
    const message = `The format version must be ${FORMAT_VERSION}, received ${envelope[0]}`;
    throw new AppError('unreadable_record', message);
  }
  return new Uint8Array(envelope.subarray(1));
}
