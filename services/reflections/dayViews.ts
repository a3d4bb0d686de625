import { z } from 'zod';
import { shiftDate, type IsoDate } from '@/utils/dates';
import { readLocalValue, writeLocalValue } from '../database/localValues';
import { listPhotoBackups } from '../imports/photoBackups';
import type { Journal } from '../journal/types';
import { listJournalDates } from '../pages/journalDays';
import { countPendingPages } from '../pages/pageViews';
import { TABLET_KINDS } from '../sources/sourceRecord';
import { readSourceView, type SourceView } from '../sources/sourceViews';
import { readDayState, type DayState } from './dayState';
import { listCalendarDays, type CalendarDay } from './figures';
import { getPeriodRange } from './periods';
import { listMirrors } from './reflectionRecords';
import { findAdjacentWrittenDates, type AdjacentDates } from './writtenDates';

const RECENT_DAY_COUNT = 7;
const IS_DISCLAIMER_DISMISSED = { key: 'isTherapyDisclaimerDismissed', schema: z.boolean() };

export interface HomeView {
  today: DayState;
  recentDays: CalendarDay[];
  /** Of any date. */
  pendingPageCount: number;
  /** Camera photos that were taken and neither saved nor discarded. */
  unsavedPhotoCount: number;
  /** Dates up to today that have pages; it covers `recentDays`. */
  datesWithPages: IsoDate[];
  sources: SourceView[];
}

export interface DayView extends DayState, AdjacentDates {
  /** Whether the user has acknowledged, on this phone, that the app is not therapy. */
  isDisclaimerDismissed: boolean;
}

/** Reads everything that Home shows. */
export async function readHomeView(journal: Journal, today: IsoDate): Promise<HomeView> {
  const recentRange = { firstDate: shiftDate(today, 1 - RECENT_DAY_COUNT), lastDate: today };
  return {
    pendingPageCount: await countPendingPages(journal),
    unsavedPhotoCount: (await listPhotoBackups(journal)).length,
    today: await readDayState(journal, today),
    recentDays: listCalendarDays(recentRange, (await listMirrors(journal, recentRange)).mirrors),
    datesWithPages: await listJournalDates(journal, today),
    sources: await Promise.all(TABLET_KINDS.map((kind) => readSourceView(journal, kind))),
  };
}

/** Reads everything that the Daily Mirror shows. */
export async function readDayView(journal: Journal, date: IsoDate): Promise<DayView> {
  const state = await readDayState(journal, date);
  return {
    ...state,
    ...(await findAdjacentWrittenDates(journal, getPeriodRange(state.period))),
    isDisclaimerDismissed: (await readLocalValue(journal, IS_DISCLAIMER_DISMISSED)) ?? false,
  };
}

export function dismissDisclaimer(journal: Journal): Promise<void> {
  return journal.runTransaction((transaction) =>
    writeLocalValue(transaction, IS_DISCLAIMER_DISMISSED, true),
  );
}
