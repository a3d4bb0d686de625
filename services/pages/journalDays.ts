import { desc } from 'drizzle-orm';
import { EARLIEST_ENTRY_DATE } from '@/constants/limits';
import { getMonthRange, type IsoDate, type IsoMonth } from '@/utils/dates';
import { pages } from '../database/schema';
import type { Store } from '../journal/types';
import { listMirrors } from '../reflections/reflectionRecords';
import type { DailyMirror } from '../reflections/schemas';
import type { ImageOwner } from './pageImages';
import { matchPagesInRange, PAGE_ORDER } from './pageRows';

export const DATE_BATCH_SIZE = 30;

/** A date that has at least one page. */
export interface JournalDay {
  pageCount: number;
  firstPage: ImageOwner;
  mirror: DailyMirror | undefined;
}

export type JournalMonth = Partial<Record<IsoDate, JournalDay>>;

export async function readJournalMonth(store: Store, month: IsoMonth): Promise<JournalMonth> {
  const dateRange = getMonthRange(month);
  const { mirrors } = await listMirrors(store, dateRange);
  const rows = await store.database
    .select({ id: pages.id, contentHash: pages.contentHash, entryDate: pages.entryDate })
    .from(pages)
    .where(matchPagesInRange(dateRange))
    .orderBy(...PAGE_ORDER);

  const days: JournalMonth = {};
  for (const { entryDate, ...page } of rows) {
    const day = days[entryDate] ?? {
      pageCount: 0,
      firstPage: page,
      mirror: mirrors.find(({ date }) => date === entryDate),
    };
    days[entryDate] = { ...day, pageCount: day.pageCount + 1 };
  }
  return days;
}

/** Returns one batch of the dates that have pages, from `lastDate` backward. */
export async function listJournalDates({ database }: Store, lastDate: IsoDate): Promise<IsoDate[]> {
  const rows = await database
    .selectDistinct({ entryDate: pages.entryDate })
    .from(pages)
    .where(matchPagesInRange({ firstDate: EARLIEST_ENTRY_DATE, lastDate }))
    .orderBy(desc(pages.entryDate))
    .limit(DATE_BATCH_SIZE);
  return rows.map(({ entryDate }) => entryDate);
}
