import { describe, expect, it } from 'vitest';
import { addProcessedPage, insertPages } from '@/test/pages';
import { createPhone, TODAY } from '@/test/phones';
import { listJournalDates, readJournalMonth } from './journalDays';

describe('readJournalMonth', () => {
  it('returns the days of the month with and without a mirror', async () => {
    const phone = await createPhone();
    const firstId = await addProcessedPage(phone, 'Walked to the river.');
    await addProcessedPage(phone, 'Slept until ten.');
    await insertPages(phone, [{ entryDate: '2027-01-02' }, { entryDate: '2026-12-31' }]);

    const days = await readJournalMonth(phone.journal, '2027-01');

    expect(Object.entries(days)).toMatchObject([
      ['2027-01-02', { pageCount: 1, mirror: undefined }],
      [TODAY, { pageCount: 2, firstPage: { id: firstId }, mirror: { date: TODAY } }],
    ]);
  });
});

describe('listJournalDates', () => {
  it('lists each date once, from lastDate backward', async () => {
    const phone = await createPhone();
    const dates = ['1998-01-22', '2026-12-31', '2026-12-31', '2027-01-01'];
    await insertPages(
      phone,
      dates.map((entryDate) => ({ entryDate })),
    );

    expect(await listJournalDates(phone.journal, '2026-12-31')).toEqual([
      '2026-12-31',
      '1998-01-22',
    ]);
  });

  it('omits the provisional date of an undated page', async () => {
    const phone = await createPhone();
    await insertPages(phone, [{ entryDate: TODAY, isUndated: true }]);

    expect(await listJournalDates(phone.journal, TODAY)).toEqual([]);
  });
});
