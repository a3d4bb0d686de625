import { and, asc, desc, isNotNull } from 'drizzle-orm';
import { ENTRY_DATE_RANGE, shiftDate, type DateRange, type IsoDate } from '@/utils/dates';
import { pages } from '../database/schema';
import type { Store } from '../journal/types';
import { matchPagesInRange } from '../pages/pageRows';
import { readDayInput } from './periodInput';

/** The nearest dates with writing on either side of a period. */
export interface AdjacentDates {
  previousDate: IsoDate | null;
  nextDate: IsoDate | null;
}

export async function findAdjacentWrittenDates(
  store: Store,
  { firstDate, lastDate }: DateRange,
): Promise<AdjacentDates> {
  return {
    previousDate: await findWrittenDate(store, 'before', firstDate),
    nextDate: await findWrittenDate(store, 'after', lastDate),
  };
}

/** Skips a date whose pages are all blank or not read yet. */
async function findWrittenDate(
  store: Store,
  direction: 'before' | 'after',
  date: IsoDate,
): Promise<IsoDate | null> {
  const dateRange =
    direction === 'before'
      ? { ...ENTRY_DATE_RANGE, lastDate: shiftDate(date, -1) }
      : { ...ENTRY_DATE_RANGE, firstDate: shiftDate(date, 1) };
  const [page] = await store.database
    .select({ entryDate: pages.entryDate })
    .from(pages)
    .where(and(matchPagesInRange(dateRange), isNotNull(pages.transcript)))
    .orderBy(direction === 'before' ? desc(pages.entryDate) : asc(pages.entryDate))
    .limit(1);
  if (!page) return null;

  const { inputCount } = await readDayInput(store, page.entryDate);
  return inputCount > 0 ? page.entryDate : findWrittenDate(store, direction, page.entryDate);
}
