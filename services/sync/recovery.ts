// After a backup restore the server expires its cursors. Everything that it had is then marked as
// unconfirmed, a pull from the start confirms what it still has, and the rest is sent again.
import { eq, gt, inArray, isNotNull } from 'drizzle-orm';
import { z } from 'zod';
import { sendKeyCheck } from '../auth/sendKeyCheck';
import { readLocalValue, writeLocalValue } from '../database/localValues';
import { pages, pageTombstones, records } from '../database/schema';
import { enqueueJobs } from '../jobs/jobQueue';
import type { Journal, Transaction } from '../journal/types';
import { updateSettings } from '../settings/settings';
import { PAGE_CURSOR, RECORD_CURSOR } from './cursors';
import { enqueueImageRepair } from './repairImages';
import { resendPage, resendRecord } from './resend';

const RESEND_BATCH_SIZE = 20;
const IS_RECOVERING = { key: 'isRecovering', schema: z.boolean() };

export async function startRecovery(journal: Journal): Promise<void> {
  // Without its key check, the account would let another phone create a second key.
  await sendKeyCheck(journal.api, journal.keys);
  await updateSettings(journal, journal.settings.getState());
  await journal.runTransaction(async (transaction) => {
    const { database } = transaction;
    await database.update(pages).set({ isUnconfirmed: true }).where(isNotNull(pages.version));
    await database.update(pageTombstones).set({ isUnconfirmed: true });
    await database.update(records).set({ isUnconfirmed: true }).where(gt(records.version, 0));
    await writeLocalValue(transaction, PAGE_CURSOR, null);
    await writeLocalValue(transaction, RECORD_CURSOR, null);
    await writeLocalValue(transaction, IS_RECOVERING, true);
  });
}

/** Queues what a complete pull has not confirmed. Does nothing outside a recovery. */
export async function finishRecovery(journal: Journal): Promise<void> {
  if (!(await readLocalValue(journal, IS_RECOVERING))) return;
  for (const resendBatch of [resendDeletions, resendPages, resendRecords]) {
    let resentCount: number;
    do {
      resentCount = await journal.runTransaction(resendBatch);
    } while (resentCount === RESEND_BATCH_SIZE);
  }
  await journal.runTransaction(async (transaction) => {
    await enqueueImageRepair(transaction);
    await writeLocalValue(transaction, IS_RECOVERING, null);
  });
}

async function resendDeletions(transaction: Transaction): Promise<number> {
  const { database } = transaction;
  const unconfirmedIds = database
    .select({ id: pageTombstones.id })
    .from(pageTombstones)
    .where(eq(pageTombstones.isUnconfirmed, true))
    .limit(RESEND_BATCH_SIZE);
  const targets = await database
    .update(pageTombstones)
    .set({ isUnconfirmed: false })
    .where(inArray(pageTombstones.id, unconfirmedIds))
    .returning({ targetId: pageTombstones.id });
  await enqueueJobs(transaction, 'deletePage', targets);
  return targets.length;
}

async function resendPages(transaction: Transaction): Promise<number> {
  const rows = await transaction.database
    .select({ id: pages.id })
    .from(pages)
    .where(eq(pages.isUnconfirmed, true))
    .limit(RESEND_BATCH_SIZE);
  for (const { id } of rows) await resendPage(transaction, id);
  return rows.length;
}

async function resendRecords(transaction: Transaction): Promise<number> {
  const keys = await transaction.database
    .select({ kind: records.kind, id: records.id })
    .from(records)
    .where(eq(records.isUnconfirmed, true))
    .limit(RESEND_BATCH_SIZE);
  for (const key of keys) await resendRecord(transaction, { ...key, version: 0, ciphertext: null });
  return keys.length;
}
