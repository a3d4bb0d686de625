import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { DEFAULT_REGIONAL_FORMAT, setRegionalFormat } from '@/locales/regionalFormat';
import { getWeekRange } from './dates';
import {
  formatDate,
  formatDateRange,
  formatDateWithOptionalYear,
  formatTimeOfDay,
} from './formatDate';

describe('date formatting', () => {
  it.each(['America/Los_Angeles', 'Europe/Berlin', 'Pacific/Auckland'])(
    'shows an entry date unchanged in %s',
    (timezone) => {
      vi.stubEnv('TZ', timezone);

      expect(formatDate('2026-03-29', 'weekdayDayMonth')).toBe('Sunday 29 March');
    },
  );

  it.each([
    ['2027-01-02', '2 January'],
    ['1998-01-22', '22 January 1998'],
  ])('in 2027 shows %s as %s', (date, expected) => {
    expect(formatDateWithOptionalYear(date, 'dayMonth', '2027-01-06')).toBe(expected);
  });

  it.each([
    ['2027-01-04', '4 – 10 January'],
    ['2025-12-29', '29 Dec – 4 Jan'],
  ])('shows the week of %s as %s', (weekStart, expected) => {
    expect(formatDateRange(getWeekRange(weekStart))).toBe(expected);
  });
});

describe('formatting with the month first and a 12-hour clock', () => {
  beforeEach(() => setRegionalFormat({ dateOrder: 'monthFirst', uses24HourClock: false }));
  afterEach(() => setRegionalFormat(DEFAULT_REGIONAL_FORMAT));

  it('puts the month before the day', () => {
    expect(formatDate('1998-01-22', 'weekdayDayMonthYear')).toBe('Thursday, January 22, 1998');
  });

  it.each([
    ['2027-01-04', 'January 4 – 10'],
    ['2025-12-29', 'Dec 29 – Jan 4'],
  ])('shows the week of %s as %s', (weekStart, expected) => {
    expect(formatDateRange(getWeekRange(weekStart))).toBe(expected);
  });

  it.each([
    [0, '12:30 AM'],
    [12, '12:30 PM'],
    [20, '8:30 PM'],
  ])('shows minute 30 of hour %i as %s', (hour, expected) => {
    expect(formatTimeOfDay(hour, 30, 'time')).toBe(expected);
  });
});
