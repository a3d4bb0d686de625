import type { IsoDate } from '@/utils/dates';
import { isReadable, type Decrypted } from '../crypto/envelope';
import type { Transaction } from '../journal/types';
import { listPageIds } from '../pages/pageRows';
import { writeRecord } from '../records/records';
import { isBelowThreshold, readPeriodInput, type PeriodInput } from './periodInput';
import {
  getDayPeriod,
  getMonthPeriod,
  getPeriodRange,
  getWeekPeriod,
  type Period,
} from './periods';
import { readReflection } from './reflectionRecords';
import type { Reflection, Statement } from './schemas';

/** Prunes the day, week and month from which a page was deleted or moved. */
export async function prunePeriodsOfDate(transaction: Transaction, date: IsoDate): Promise<void> {
  for (const period of [getDayPeriod(date), getWeekPeriod(date), getMonthPeriod(date)]) {
    await prunePeriod(transaction, period, await readPeriodInput(transaction, period));
  }
}

/**
 * Deletes a reflection that is below its threshold, or removes the statements that quote a page
 * outside the period. Returns what remains. Needs no network and no entitlement.
 */
export async function prunePeriod(
  transaction: Transaction,
  period: Period,
  input: PeriodInput,
): Promise<Decrypted<Reflection> | null> {
  const reflection = await readReflection(transaction, period);
  if (!isReadable(reflection)) return reflection;

  const pageIds = new Set(await listPageIds(transaction, getPeriodRange(period)));
  const remainder = isBelowThreshold(period, input) ? null : filterStatements(reflection, pageIds);
  if (JSON.stringify(remainder) === JSON.stringify(reflection)) return reflection;

  const prunedReflection = remainder && { ...remainder, inputHash: null };
  await writeRecord(transaction, period, prunedReflection);
  return prunedReflection;
}

function filterStatements(reflection: Reflection, pageIds: Set<string>): Reflection {
  const isValid = (statement: Statement | null): boolean =>
    statement?.citations.every(({ pageId }) => pageIds.has(pageId)) ?? false;

  if ('patternNote' in reflection) {
    const { patternNote } = reflection;
    return { ...reflection, patternNote: isValid(patternNote) ? patternNote : null };
  }
  if ('growthNotes' in reflection) {
    return {
      ...reflection,
      growthNotes: reflection.growthNotes.filter(isValid),
      perspectiveChecks: reflection.perspectiveChecks.filter(isValid),
    };
  }
  return {
    ...reflection,
    pageIds: reflection.pageIds.filter((pageId) => pageIds.has(pageId)),
    themes: reflection.themes.filter(isValid),
    reflection: reflection.reflection.filter(isValid),
    question: isValid(reflection.question) ? reflection.question : null,
  };
}
