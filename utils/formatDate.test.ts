import { describe, expect, it, vi } from 'vitest';
import { getWeekRange } from './dates';
import { formatDate, formatDateRange, formatDateWithOptionalYear } from './formatDate';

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
