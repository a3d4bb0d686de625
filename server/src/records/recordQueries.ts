import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../database/client.js';
import { records, type RecordRow } from '../database/schema.js';
import { assertBaseVersion, getNextVersion, writeChange } from '../sync/writeChange.js';
import type { RecordKey } from './schemas.js';

interface RecordWrite extends RecordKey {
  baseVersion: number;
  /** Null deletes the record. */
  ciphertext: string | null;
}

/** Resending the stored `ciphertext` succeeds with any `baseVersion`, so a retry is harmless. */
export function writeRecord(
  database: Database,
  userId: string,
  { kind, id, baseVersion, ciphertext }: RecordWrite,
): Promise<RecordRow> {
  return writeChange(database, userId, async (change) => {
    const [storedRecord] = await change.transaction
      .select()
      .from(records)
      .where(and(eq(records.userId, userId), eq(records.kind, kind), eq(records.id, id)));
    if (storedRecord?.ciphertext === ciphertext) return storedRecord;

    assertBaseVersion(baseVersion, storedRecord?.version ?? 0);
    const version = getNextVersion(change, baseVersion);
    const record = { userId, kind, id, ciphertext, version, changeNumber: change.changeNumber };
    await change.transaction
      .insert(records)
      .values(record)
      .onConflictDoUpdate({ target: [records.userId, records.kind, records.id], set: record });
    return record;
  });
}

export function listChangedRecords(
  database: Database,
  userId: string,
  afterChangeNumber: number,
  limit: number,
): Promise<RecordRow[]> {
  return database
    .select()
    .from(records)
    .where(and(eq(records.userId, userId), gt(records.changeNumber, afterChangeNumber)))
    .orderBy(records.changeNumber)
    .limit(limit);
}
