import { format } from 'date-fns/format';
import { translate } from '@/locales';
import {
  getDatePattern,
  getTimePattern,
  type DateFormat,
  type TimeFormat,
} from '@/locales/regionalFormat';
import {
  getMonth,
  getYear,
  parseIsoDate,
  type DateRange,
  type IsoDate,
  type IsoMonth,
} from './dates';
import type { WrittenDate } from './writtenDate';

const LEAP_YEAR = 2000;

export function formatDate(date: IsoDate | IsoMonth, dateFormat: DateFormat): string {
  return format(parseIsoDate(date), getDatePattern(dateFormat));
}

/** Like `formatDate`, with the year appended unless it is the year of `today`. */
export function formatDateWithOptionalYear(
  date: IsoDate,
  dateFormat: 'weekdayDayMonth' | 'dayMonth',
  today: IsoDate,
): string {
  const isCurrentYear = getYear(date) === getYear(today);
  return formatDate(date, isCurrentYear ? dateFormat : `${dateFormat}Year`);
}

/** Names the month once when both dates share it: "4 – 10 January", but "29 Dec – 4 Jan". */
export function formatDateRange({ firstDate, lastDate }: DateRange): string {
  const isOneMonth = getMonth(firstDate) === getMonth(lastDate);
  return translate('reports.dateRange', {
    firstDate: formatDate(firstDate, isOneMonth ? 'rangeStart' : 'dayMonthShort'),
    lastDate: formatDate(lastDate, isOneMonth ? 'rangeEnd' : 'dayMonthShort'),
  });
}

export function formatWrittenDay({ month, day }: WrittenDate): string {
  return format(new Date(LEAP_YEAR, month - 1, day), getDatePattern('dayMonth'));
}

export function formatTime(instant: Date): string {
  return format(instant, getTimePattern('time'));
}

/** Uses a fixed date, because today may be one on which the clocks skip `hour`. */
export function formatTimeOfDay(hour: number, minute: number, timeFormat: TimeFormat): string {
  return format(new Date(LEAP_YEAR, 0, 1, hour, minute), getTimePattern(timeFormat));
}
