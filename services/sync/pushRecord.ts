import { readResponse } from '../api/client';
import type { ApiRecord } from '../api/types';
import { records, type RecordRow } from '../database/schema';
import { getErrorCode } from '../errors';
import type { JobDefinition } from '../jobs/jobDefinition';
import type { Journal, Transaction } from '../journal/types';
import { findRecordRow, matchRecord, parseRecordKey } from '../records/records';
import { enqueuePull } from './pull';

export const pushRecordJob: JobDefinition = {
  type: 'pushRecord',
  priority: 'sync',
  requirement: 'network',
  retriesIndefinitely: true,
  // Another phone must not receive a pruned mirror before the page change that caused it.
  waitsForAll: ['deletePage', 'pull', 'pushPage'],
  // Applies to a reflection that is sent again after a backup restore: its pages go first.
  waitsForSameDates: ['uploadPage'],

  async run(journal, job) {
    const row = await findRecordRow(journal, parseRecordKey(job.targetId));
    if (!row?.isUnsent) return;
    try {
      const serverRecord = await sendRecord(journal, row);
      await journal.runTransaction((transaction) => recordPush(transaction, serverRecord));
    } catch (error) {
      if (getErrorCode(error) !== 'version_conflict') throw error;
      await journal.runTransaction(enqueuePull);
    }
  },
};

function sendRecord({ api }: Journal, row: RecordRow): Promise<ApiRecord> {
  const { kind, id, ciphertext, version: baseVersion } = row;
  const path = { kind, id };
  return readResponse(
    ciphertext === null
      ? api.DELETE('/records/{kind}/{id}', { params: { path, query: { baseVersion } } })
      : api.PUT('/records/{kind}/{id}', { params: { path }, body: { baseVersion, ciphertext } }),
  );
}

/** The record counts as sent only if it has not changed since the request. */
async function recordPush(transaction: Transaction, serverRecord: ApiRecord): Promise<void> {
  const { version, ciphertext } = serverRecord;
  const row = await findRecordRow(transaction, serverRecord);
  // A pull that completed before the response has replaced the copy that was sent.
  if (!row?.isUnsent || version < row.version) return;
  const isUnsent = row.ciphertext !== ciphertext;
  await transaction.database
    .update(records)
    .set({ version, isUnsent, baseCiphertext: isUnsent ? ciphertext : null })
    .where(matchRecord(serverRecord));
}
