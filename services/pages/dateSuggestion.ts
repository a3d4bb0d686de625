import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { z } from 'zod';
import { parseIsoDate, type IsoDate } from '@/utils/dates';
import { convertWrittenDate, type WrittenDate } from '@/utils/writtenDate';
import { isReadable } from '../crypto/envelope';
import { readLocalValue, writeLocalValue, type LocalValue } from '../database/localValues';
import type { Journal } from '../journal/types';
import { getToday } from '../settings/settings';
import type { Page } from './pageViews';

/** A heading up to this many days in the future is a writing error, and not a date of the previous year. */
const MAX_FUTURE_DAY_COUNT = 7;

function getDismissal(pageId: string): LocalValue<boolean> {
  return { key: `isDateSuggestionDismissed/${pageId}`, schema: z.boolean() };
}

/** Returns the date written on the page, unless the page has that date or the user declined it. */
export async function readDateSuggestion(journal: Journal, page: Page): Promise<IsoDate | null> {
  const writtenDate = isReadable(page.transcript) ? page.transcript.writtenDate : null;
  if (!writtenDate || page.isUndated || page.blockReason !== null) return null;
  if (await readLocalValue(journal, getDismissal(page.id))) return null;

  const today = getToday(journal);
  const year = writtenDate.year ?? inferYear(writtenDate, page.entryDate, today);
  const date = convertWrittenDate(writtenDate, year, today);
  return date === page.entryDate ? null : date;
}

export function dismissDateSuggestion(journal: Journal, pageId: string): Promise<void> {
  return journal.runTransaction((transaction) =>
    writeLocalValue(transaction, getDismissal(pageId), true),
  );
}

/** Returns the year that puts the written date nearest to `entryDate` without being far in the future. */
function inferYear({ month, day }: WrittenDate, entryDate: IsoDate, today: IsoDate): number {
  const entryDay = parseIsoDate(entryDate);
  const monthDifference = entryDay.getMonth() + 1 - month;
  const nearestYear = entryDay.getFullYear() + Math.round(monthDifference / 12);
  const futureDayCount = differenceInCalendarDays(
    new Date(nearestYear, month - 1, day),
    parseIsoDate(today),
  );
  return futureDayCount > MAX_FUTURE_DAY_COUNT ? nearestYear - 1 : nearestYear;
}
