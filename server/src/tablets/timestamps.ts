import { z } from 'zod';

/** Converts epoch milliseconds, as a number or string, to an ISO instant, and all else to null. */
export const epochTimeSchema = z.coerce
  .number()
  .positive()
  .max(Date.UTC(9999, 0))
  .transform((milliseconds) => new Date(milliseconds).toISOString())
  .nullable()
  .catch(null);

/** Returns a function that gives the date in `timeZone` of an instant or a zone-less time. */
export function createDateFormatter(timeZone: string): (timestamp: string) => string {
  const formatter = createIsoDateFormat(timeZone);
  return (timestamp) =>
    timestamp.endsWith('Z') ? formatter.format(new Date(timestamp)) : timestamp.slice(0, 10);
}

/** Falls back to UTC, since a phone can know a newer time zone than this runtime. */
function createIsoDateFormat(timeZone: string): Intl.DateTimeFormat {
  try {
    // The Swedish locale formats a date as YYYY-MM-DD.
    return new Intl.DateTimeFormat('sv-SE', { timeZone });
  } catch {
    return createIsoDateFormat('UTC');
  }
}
