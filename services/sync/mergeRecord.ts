import { z } from 'zod';
import type { ApiRecord } from '../api/types';
import { isReadable, UNREADABLE } from '../crypto/envelope';
import { records, type RecordRow } from '../database/schema';
import type { Transaction } from '../journal/types';
import { decryptRecord, findRecordRow, writeRecord } from '../records/records';
import { enqueuePeriodJob } from '../reflections/periods';

const fieldsSchema = z.record(z.string(), z.unknown());

/** Stores the server's copy. A source keeps its unsent change; any other record is checked. */
export async function mergeServerRecord(
  transaction: Transaction,
  serverRecord: ApiRecord,
): Promise<void> {
  const { kind, id, version, ciphertext } = serverRecord;
  const row = await findRecordRow(transaction, serverRecord);
  if (row && version <= row.version) return;

  const values = { version, ciphertext, isUnsent: false, baseCiphertext: null };
  await transaction.database
    .insert(records)
    .values({ kind, id, ...values })
    .onConflictDoUpdate({ target: [records.kind, records.id], set: values });

  if (kind !== 'source') {
    await enqueuePeriodJob(transaction, 'checkPeriod', { kind, id });
  } else if (row?.isUnsent && row.ciphertext !== ciphertext) {
    await reapplyLocalChange(transaction, row, serverRecord);
  }
}

/** Applies the top-level fields that `row` changed to the server's copy. A deletion wins. */
async function reapplyLocalChange(
  transaction: Transaction,
  row: RecordRow,
  serverRecord: ApiRecord,
): Promise<void> {
  const { keys } = transaction;
  const base = decryptRecord(keys, { ...row, ciphertext: row.baseCiphertext }, fieldsSchema);
  const local = decryptRecord(keys, row, fieldsSchema);
  const server = decryptRecord(keys, serverRecord, fieldsSchema);
  if (server === UNREADABLE || local === UNREADABLE) return;
  if (local === null || !isReadable(base)) return writeRecord(transaction, row, local);
  if (server === null) return;

  const changedFields = Object.entries(local).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(base[name]),
  );
  await writeRecord(transaction, row, { ...server, ...Object.fromEntries(changedFields) });
}
