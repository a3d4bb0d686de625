import { z } from 'zod';
import type { ApiRecord } from '../api/types';
import { isReadable, UNREADABLE } from '../crypto/envelope';
import { records, type RecordRow } from '../database/schema';
import type { Transaction } from '../journal/types';
import { decryptRecord, findRecordRow, matchRecord, writeRecord } from '../records/records';
import { enqueuePeriodJob } from '../reflections/periods';
import { resendRecord } from './resend';

const fieldsSchema = z.record(z.string(), z.unknown());

/** Replaces this phone's copy. A source keeps its unsent change; any other record is checked. */
export async function mergeServerRecord(
  transaction: Transaction,
  serverRecord: ApiRecord,
): Promise<void> {
  const { kind, id, version, ciphertext } = serverRecord;
  const { database } = transaction;
  const row = await findRecordRow(transaction, serverRecord);
  if (!row) throw new Error(`Record ${kind}/${id} must be stored before it is merged`);
  if (row.isUnconfirmed) {
    if (version < row.version) return resendRecord(transaction, serverRecord);
    await database.update(records).set({ isUnconfirmed: false }).where(matchRecord(row));
  }
  if (version <= row.version) return;

  await database
    .update(records)
    .set({ version, ciphertext, isUnsent: false, baseCiphertext: null })
    .where(matchRecord(row));
  if (kind !== 'source') {
    await enqueuePeriodJob(transaction, 'checkPeriod', { kind, id });
  } else if (row.isUnsent && row.ciphertext !== ciphertext) {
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
