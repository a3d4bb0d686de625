import { and, desc, eq, isNotNull } from 'drizzle-orm';
import type { z } from 'zod';
import { getMonthRange, shiftMonth, type DateRange, type IsoMonth } from '@/utils/dates';
import { createSliceYielder } from '@/utils/timeSlices';
import { isReadable, type Decrypted } from '../crypto/envelope';
import type { JournalKeys } from '../crypto/keys';
import { records, type RecordRow } from '../database/schema';
import type { Store } from '../journal/types';
import { decryptRecord, matchRecordsInRange, readRecord } from '../records/records';
import type { Period } from './periods';
import {
  dailyMirrorSchema,
  monthlyOverviewSchema,
  weeklyReportSchema,
  type DailyMirror,
  type ReflectionByKind,
  type ReflectionKind,
} from './schemas';

const SCHEMA_BY_KIND: { [Kind in ReflectionKind]: z.ZodType<ReflectionByKind[Kind]> } = {
  dailyMirror: dailyMirrorSchema,
  weeklyReport: weeklyReportSchema,
  monthlyOverview: monthlyOverviewSchema,
};

export function readReflection<Kind extends ReflectionKind>(
  store: Store,
  period: Period<Kind>,
): Promise<Decrypted<ReflectionByKind[Kind]> | null> {
  return readRecord(store, period, SCHEMA_BY_KIND[period.kind]);
}

export interface MirrorList {
  /** The readable mirrors, in date order. */
  mirrors: DailyMirror[];
  unreadableCount: number;
}

export async function listMirrors(
  { database, keys }: Store,
  { firstDate, lastDate }: DateRange,
): Promise<MirrorList> {
  const rows = await database
    .select()
    .from(records)
    .where(matchRecordsInRange('dailyMirror', firstDate, lastDate))
    .orderBy(records.id);
  const mirrors = await decryptMirrors(keys, rows);
  return { mirrors, unreadableCount: rows.length - mirrors.length };
}

export async function listPreviousMonthMirrors(
  store: Store,
  month: IsoMonth,
): Promise<DailyMirror[]> {
  return (await listMirrors(store, getMonthRange(shiftMonth(month, -1)))).mirrors;
}

/** Returns the newest mirror first. */
export async function listLatestMirrors(
  { database, keys }: Store,
  maxMirrorCount: number,
): Promise<DailyMirror[]> {
  const rows = await database
    .select()
    .from(records)
    .where(and(eq(records.kind, 'dailyMirror'), isNotNull(records.ciphertext)))
    .orderBy(desc(records.id))
    .limit(maxMirrorCount);
  return decryptMirrors(keys, rows);
}

/** Omits the unreadable mirrors. */
async function decryptMirrors(keys: JournalKeys, rows: RecordRow[]): Promise<DailyMirror[]> {
  const yieldIfDue = createSliceYielder();
  const mirrors: DailyMirror[] = [];
  for (const row of rows) {
    await yieldIfDue();
    const mirror = decryptRecord(keys, row, dailyMirrorSchema);
    if (isReadable(mirror)) mirrors.push(mirror);
  }
  return mirrors;
}
