// The date-fns patterns that the phone's region and clock setting select.

export interface RegionalFormat {
  dateOrder: 'dayFirst' | 'monthFirst';
  uses24HourClock: boolean;
}

const DAY_FIRST_PATTERNS = {
  weekdayDayMonth: 'EEEE d MMMM',
  weekdayDayMonthYear: 'EEEE d MMMM yyyy',
  weekdayDay: 'EEEE d',
  weekday: 'EEEE',
  weekdayShort: 'EEE',
  weekdayInitial: 'EEEEE',
  day: 'd',
  dayMonth: 'd MMMM',
  dayMonthShort: 'd MMM',
  dayMonthYear: 'd MMMM yyyy',
  rangeStart: 'd',
  rangeEnd: 'd MMMM',
  month: 'MMMM',
  monthShort: 'MMM',
  monthYear: 'MMMM yyyy',
  year: 'yyyy',
};

const MONTH_FIRST_PATTERNS = {
  ...DAY_FIRST_PATTERNS,
  weekdayDayMonth: 'EEEE, MMMM d',
  weekdayDayMonthYear: 'EEEE, MMMM d, yyyy',
  dayMonth: 'MMMM d',
  dayMonthShort: 'MMM d',
  dayMonthYear: 'MMMM d, yyyy',
  rangeStart: 'MMMM d',
  rangeEnd: 'd',
};

const PATTERNS_24_HOUR = { time: 'HH:mm', wholeHour: 'HH:mm', hour: 'HH', hourMinute: 'HH:mm' };
const PATTERNS_12_HOUR = { time: 'h:mm a', wholeHour: 'h a', hour: 'h a', hourMinute: 'h:mm' };

export type DateFormat = keyof typeof DAY_FIRST_PATTERNS;
export type TimeFormat = keyof typeof PATTERNS_24_HOUR;

export const DEFAULT_REGIONAL_FORMAT: RegionalFormat = {
  dateOrder: 'dayFirst',
  uses24HourClock: true,
};

let currentFormat = DEFAULT_REGIONAL_FORMAT;

/** Call before the first screen renders: a change renders nothing again. */
export function setRegionalFormat(regionalFormat: RegionalFormat): void {
  currentFormat = regionalFormat;
}

export function getRegionalFormat(): RegionalFormat {
  return currentFormat;
}

export function getDatePattern(dateFormat: DateFormat): string {
  const isDayFirst = currentFormat.dateOrder === 'dayFirst';
  return (isDayFirst ? DAY_FIRST_PATTERNS : MONTH_FIRST_PATTERNS)[dateFormat];
}

export function getTimePattern(timeFormat: TimeFormat): string {
  return (currentFormat.uses24HourClock ? PATTERNS_24_HOUR : PATTERNS_12_HOUR)[timeFormat];
}
