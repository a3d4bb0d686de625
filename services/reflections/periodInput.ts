import { getDayRange, type DateRange, type IsoDate } from '@/utils/dates';
import { isReadable, UNREADABLE, type Decrypted } from '../crypto/envelope';
import { computeKeyedHash } from '../crypto/keys';
import type { PageRow } from '../database/schema';
import type { Store } from '../journal/types';
import { listPageRows } from '../pages/pageRows';
import { decryptTranscript } from '../pages/transcript';
import { getPeriodRange, PERIOD_RULES, type Period } from './periods';
import { listMirrors } from './reflectionRecords';
import type { DailyMirror, Reflection } from './schemas';

export interface PageText {
  pageId: string;
  text: string;
}

/** What a reflection is generated from. */
export interface PeriodInput {
  inputHash: string;
  /** The number of transcribed pages or of mirrors, including the unreadable ones. */
  inputCount: number;
  unreadableCount: number;
}

export interface DayInput extends PeriodInput {
  pageTexts: PageText[];
  /** Every page of the day, also those without text. */
  pageRows: PageRow[];
}

interface ReportInput extends PeriodInput {
  mirrors: DailyMirror[];
}

export function hashPageTexts({ keys }: Store, pageTexts: PageText[]): string {
  return computeKeyedHash(
    keys,
    pageTexts.flatMap(({ pageId, text }) => [pageId, text]),
  );
}

export async function readDayInput(store: Store, date: IsoDate): Promise<DayInput> {
  const pageRows = await listPageRows(store, getDayRange(date));
  const pageTexts: PageText[] = [];
  let unreadableCount = 0;
  for (const page of pageRows) {
    const transcript = decryptTranscript(store.keys, page);
    if (transcript === UNREADABLE) unreadableCount += 1;
    if (isReadable(transcript) && transcript.text.trim()) {
      pageTexts.push({ pageId: page.id, text: transcript.text });
    }
  }
  const inputCount = pageTexts.length + unreadableCount;
  return {
    pageRows,
    pageTexts,
    inputCount,
    unreadableCount,
    inputHash: hashPageTexts(store, pageTexts),
  };
}

export async function readReportInput(store: Store, dateRange: DateRange): Promise<ReportInput> {
  const { mirrors, unreadableCount } = await listMirrors(store, dateRange);
  const inputHash = computeKeyedHash(
    store.keys,
    mirrors.flatMap((mirror) => [
      mirror.date,
      mirror.generatedAt,
      mirror.inputHash ?? mirror.pageIds.join(),
    ]),
  );
  return { mirrors, inputHash, unreadableCount, inputCount: mirrors.length + unreadableCount };
}

export function readPeriodInput(store: Store, period: Period): Promise<PeriodInput> {
  return period.kind === 'dailyMirror'
    ? readDayInput(store, period.id)
    : readReportInput(store, getPeriodRange(period));
}

export function isBelowThreshold(period: Period, input: PeriodInput): boolean {
  return input.inputCount < PERIOD_RULES[period.kind].minInputCount;
}

/** True when the reflection is missing or stale. Unreadable content is never a reason to write. */
export function needsGeneration(
  period: Period,
  input: PeriodInput,
  reflection: Decrypted<Reflection> | null,
): boolean {
  if (reflection === UNREADABLE || input.unreadableCount > 0) return false;
  return !isBelowThreshold(period, input) && reflection?.inputHash !== input.inputHash;
}
