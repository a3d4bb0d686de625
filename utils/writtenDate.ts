import { isExists } from 'date-fns/isExists';
import { EARLIEST_ENTRY_DATE } from '@/constants/limits';
import { formatIsoDate, parseIsoDate, shiftDate, type IsoDate } from './dates';

/** A date further than this before the previous page's date belongs to the next year. */
const MAX_BACKWARD_DAY_COUNT = 60;
const MAX_NEW_YEAR_GAP_DAY_COUNT = 31;
const DAYS_PER_YEAR = 365;

/** The date in a page's heading. */
export interface WrittenDate {
  year: number | null;
  month: number;
  day: number;
}

/** Returns null for a date that does not exist, is too early or is after `today`. */
export function convertWrittenDate(
  { month, day }: WrittenDate,
  year: number,
  today: IsoDate,
): IsoDate | null {
  if (!isExists(year, month - 1, day)) return null;
  const date = formatIsoDate(new Date(year, month - 1, day));
  return date >= EARLIEST_ENTRY_DATE && date <= today ? date : null;
}

/** Dates a page of a batch. A missing date or year follows `previousDate`; null means unknown. */
export function resolveBatchDate(
  writtenDate: WrittenDate | null,
  previousDate: IsoDate | null,
  today: IsoDate,
): IsoDate | null {
  if (!writtenDate) return previousDate;
  if (writtenDate.year !== null) {
    // In January, a writer often still writes the previous year.
    const nextYearDate = convertWrittenDate(writtenDate, writtenDate.year + 1, today);
    const hasOutdatedYear = writtenDate.month === 1 && isSoonAfter(nextYearDate, previousDate);
    return hasOutdatedYear
      ? nextYearDate
      : convertWrittenDate(writtenDate, writtenDate.year, today);
  }
  if (!previousDate) return null;

  const previousYear = parseIsoDate(previousDate).getFullYear();
  const earliestDate = shiftDate(previousDate, -MAX_BACKWARD_DAY_COUNT);
  const latestDate = shiftDate(earliestDate, DAYS_PER_YEAR);
  const candidates = [previousYear - 1, previousYear, previousYear + 1].map((year) =>
    convertWrittenDate(writtenDate, year, today),
  );
  return (
    candidates.find((date) => date !== null && date >= earliestDate && date <= latestDate) ?? null
  );
}

function isSoonAfter(date: IsoDate | null, previousDate: IsoDate | null): boolean {
  if (date === null || previousDate === null) return false;
  return date >= previousDate && date <= shiftDate(previousDate, MAX_NEW_YEAR_GAP_DAY_COUNT);
}
