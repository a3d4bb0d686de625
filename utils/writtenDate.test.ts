import { describe, expect, it } from 'vitest';
import { resolveBatchDate } from './writtenDate';

const TODAY = '2027-01-06';

describe('resolveBatchDate', () => {
  it.each([
    ['uses a complete date', [1998, 1, 22], '2020-05-05', '1998-01-22'],
    ['takes a missing year from the previous page', [null, 5, 7], '2020-05-05', '2020-05-07'],
    ['continues into the next year', [null, 1, 2], '2020-12-30', '2021-01-02'],
    ['corrects the previous year in a January heading', [2020, 1, 2], '2020-12-30', '2021-01-02'],
    [
      'keeps the year of a January heading in another notebook',
      [2020, 1, 2],
      '2020-09-30',
      '2020-01-02',
    ],
    [
      'keeps the previous year in a heading after January',
      [2020, 5, 7],
      '2021-05-05',
      '2020-05-07',
    ],
    [
      'corrects the previous year on a second page of the day',
      [2020, 1, 2],
      '2021-01-02',
      '2021-01-02',
    ],
    ['allows a page that is slightly out of order', [null, 12, 28], '2021-01-02', '2020-12-28'],
    ['accepts 29 February in a leap year', [null, 2, 29], '2024-02-27', '2024-02-29'],
    ['does not skip a year to reach 29 February', [null, 2, 29], '2023-02-27', null],
    ['returns null without a year or a previous page', [null, 1, 2], null, null],
    ['returns null for a future date', [2027, 1, 7], null, null],
    ['returns null for a date that does not exist', [2020, 4, 31], '2020-04-29', null],
    ['returns null for a two-digit year', [98, 1, 22], null, null],
  ])('%s', (_title, [year, month, day], previousDate, expectedDate) => {
    expect(resolveBatchDate({ year, month, day }, previousDate, TODAY)).toBe(expectedDate);
  });

  it('returns the previous date for a page without a date', () => {
    expect(resolveBatchDate(null, '2020-05-05', TODAY)).toBe('2020-05-05');
  });
});
