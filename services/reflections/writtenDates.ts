import { and, asc, desc, isNotNull } from 'drizzle-orm';
import { ENTRY_DATE_RANGE, shiftDate, type DateRange, type IsoDate } from '@/utils/dates';
import { pages } from '../database/schema';
import type { Journal, Store } from '../journal/types';
import { matchPagesInRange } from '../pages/pageRows';
import { getToday } from '../settings/settings';
import { readDayInput } from './periodInput';

/** The nearest dates with writing on either side of a period. */
export interface AdjacentDates {
  previousDate: IsoDate | null;
  nextDate: IsoDate | null;
}

/** Today follows the last written date even when it is empty, so paging can return to it. */
export async function findAdjacentWrittenDates(
  journal: Journal,
  { firstDate, lastDate }: DateRange,
): Promise<AdjacentDates> {
  const today = getToday(journal);
  const previousDate = await findWrittenDate(journal, 'before', firstDate);
  const nextDate = await findWrittenDate(journal, 'after', lastDate);
  return { previousDate, nextDate: nextDate ?? (today > lastDate ? today : null) };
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
