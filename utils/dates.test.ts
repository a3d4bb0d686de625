import { describe, expect, it, vi } from 'vitest';
import {
  getEntryDate,
  getMonthRange,
  getWeekStart,
  isEntryDate,
  listDates,
  shiftMonth,
} from './dates';

describe('getEntryDate', () => {
  it.each([
    [2, '2027-01-08'],
    [3, '2027-01-09'],
  ])('at hour %i with dayStartHour 3 returns %s', (hour, expected) => {
    expect(getEntryDate(new Date(2027, 0, 9, hour), 3)).toBe(expected);
  });

  it.each([
    ['2026-03-29T01:30Z', '2026-03-29'],
    ['2026-10-25T01:30Z', '2026-10-24'],
  ])('follows the local clock across the daylight saving change at %s', (instant, expected) => {
    vi.stubEnv('TZ', 'Europe/Berlin');

    expect(getEntryDate(new Date(instant), 3)).toBe(expected);
  });
});

describe('calendar arithmetic', () => {
  it.each(['2025-12-29', '2026-01-01', '2026-01-04'])(
    'starts the week of %s on Monday 2025-12-29',
    (date) => {
      expect(getWeekStart(date)).toBe('2025-12-29');
    },
  );

  it('includes the leap day in February', () => {
    expect(getMonthRange('2028-02').lastDate).toBe('2028-02-29');
  });

  it('shifts a month across a year boundary', () => {
    expect(shiftMonth('2027-01', -1)).toBe('2026-12');
  });

  it('lists each date once where daylight saving skips midnight', () => {
    vi.stubEnv('TZ', 'America/Santiago');

    expect(listDates({ firstDate: '2026-09-05', lastDate: '2026-09-07' })).toEqual([
      '2026-09-05',
      '2026-09-06',
      '2026-09-07',
    ]);
  });
});

describe('isEntryDate', () => {
  it.each(['1998-01-22', '2028-02-29'])('accepts %s', (value) => {
    expect(isEntryDate(value)).toBe(true);
  });

  it.each([
    ['2027-02-29'],
    ['2027-1-6'],
    ['2027-01'],
    ['1899-12-31'],
    ['9999-12-31'],
    [undefined],
    [['2027-01-06']],
  ])('rejects %j', (value) => {
    expect(isEntryDate(value)).toBe(false);
  });
});
