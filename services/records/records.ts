import { and, between, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { RecordKind } from '../api/types';
import { decryptJson, encryptJson, type Decrypted } from '../crypto/envelope';
import type { JournalKeys } from '../crypto/keys';
import { records, type RecordRow } from '../database/schema';
import { enqueueJob } from '../jobs/jobQueue';
import type { Store, Transaction } from '../journal/types';

export interface RecordKey<Kind extends RecordKind = RecordKind> {
  kind: Kind;
  id: string;
}

/** Returns the `targetId` of the record's jobs. */
export function formatRecordKey({ kind, id }: RecordKey): string {
  return `${kind}/${id}`;
}

export function parseRecordKey<Kind extends RecordKind>(targetId: string): RecordKey<Kind> {
  const [kind, id] = targetId.split('/') as [Kind, string];
  return { kind, id };
}

export function matchRecord({ kind, id }: RecordKey): SQL | undefined {
  return and(eq(records.kind, kind), eq(records.id, id));
}

/** Excludes tombstones. Both ids are inclusive. */
export function matchRecordsInRange(
  kind: RecordKind,
  firstId: string,
  lastId: string,
): SQL | undefined {
  return and(
    eq(records.kind, kind),
    between(records.id, firstId, lastId),
    isNotNull(records.ciphertext),
  );
}

export async function findRecordRow(
  { database }: Store,
  key: RecordKey,
): Promise<RecordRow | undefined> {
  const [row] = await database.select().from(records).where(matchRecord(key));
  return row;
}

export function decryptRecord<Value>(
  keys: JournalKeys,
  { kind, id, ciphertext }: RecordKey & { ciphertext: string | null },
  schema: z.ZodType<Value>,
): Decrypted<Value> | null {
  return ciphertext === null ? null : decryptJson(keys, { kind, id }, ciphertext, schema);
}

export async function readRecord<Value>(
  store: Store,
  key: RecordKey,
  schema: z.ZodType<Value>,
): Promise<Decrypted<Value> | null> {
  const row = await findRecordRow(store, key);
  return row ? decryptRecord(store.keys, row, schema) : null;
}

/** Encrypts `value` and queues its push. A null `value` deletes the record. */
export async function writeRecord(
  transaction: Transaction,
  { kind, id }: RecordKey,
  value: object | null,
): Promise<void> {
  const ciphertext = value && encryptJson(transaction.keys, { kind, id }, value);
  const baseCiphertext = sql`iif(${records.isUnsent}, ${records.baseCiphertext}, ${records.ciphertext})`;
  await transaction.database
    .insert(records)
    .values({ kind, id, ciphertext, isUnsent: true })
    .onConflictDoUpdate({
      target: [records.kind, records.id],
      set: { ciphertext, baseCiphertext, isUnsent: true },
    });
  await enqueueJob(transaction, 'pushRecord', formatRecordKey({ kind, id }));
}
