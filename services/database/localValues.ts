import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { decryptJson, encryptJson, UNREADABLE } from '../crypto/envelope';
import { AppError } from '../errors';
import type { Store, Transaction } from '../journal/types';
import { localValues } from './schema';

/** Names and types an encrypted value that stays on this phone. */
export interface LocalValue<Value> {
  key: string;
  schema: z.ZodType<Value>;
}

export async function readLocalValue<Value>(
  { database, keys }: Store,
  { key, schema }: LocalValue<Value>,
): Promise<Value | null> {
  const [row] = await database.select().from(localValues).where(eq(localValues.key, key));
  if (!row) return null;
  const value = decryptJson(keys, { kind: 'localValue', id: key }, row.ciphertext, schema);
  if (value === UNREADABLE)
    throw new AppError('unreadable_record', `Local value ${key} is unreadable`);
  return value;
}

/** A null `value` deletes the row. */
export async function writeLocalValue<Value>(
  { database, keys }: Transaction,
  { key }: LocalValue<Value>,
  value: NoInfer<Value> | null,
): Promise<void> {
  if (value === null) {
    await database.delete(localValues).where(eq(localValues.key, key));
    return;
  }
  const ciphertext = encryptJson(keys, { kind: 'localValue', id: key }, value);
  await database
    .insert(localValues)
    .values({ key, ciphertext })
    .onConflictDoUpdate({ target: localValues.key, set: { ciphertext } });
}
