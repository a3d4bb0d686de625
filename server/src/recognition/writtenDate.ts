import { HOUR_MS } from '../durations.js';
import type { WrittenDate } from './schemas.js';

const EARLIEST_YEAR = 1900;
const LEAP_YEAR = 2000;
/** The writer's time zone can be this far ahead of UTC. */
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

/** Returns null for a date that does not exist, and a null `year` for a year that cannot be right. */
export function normalizeWrittenDate(writtenDate: WrittenDate, now: Date): WrittenDate | null {
  const { month, day } = writtenDate;
  const year = writtenDate.year === null ? null : resolveYear(writtenDate.year, now);
  const date = new Date(Date.UTC(year ?? LEAP_YEAR, month - 1, day));
  return date.getUTCMonth() + 1 === month && date.getUTCDate() === day
    ? { year, month, day }
    : null;
}

/** A two-digit year is the latest year with those digits that is not in the future. */
function resolveYear(writtenYear: number, now: Date): number | null {
  const currentYear = new Date(now.getTime() + MAX_UTC_OFFSET_MS).getUTCFullYear();
  const isTwoDigitYear = writtenYear >= 0 && writtenYear < 100;
  const year = isTwoDigitYear ? currentYear - ((currentYear - writtenYear) % 100) : writtenYear;
  return Number.isInteger(year) && year >= EARLIEST_YEAR && year <= currentYear ? year : null;
}
