import { describe, expect, it, vi } from 'vitest';
import { createPhone, TODAY } from '@/test/phones';
import { writeDays } from '@/test/reflections';
import { writeRecord } from '../records/records';
import { getToday } from '../settings/settings';
import { dismissDisclaimer, readDayView, readHomeView } from './dayViews';

describe('readHomeView', () => {
  it('lists each of the last seven dates once across a daylight saving change', async () => {
    vi.stubEnv('TZ', 'Europe/Berlin');
    const { journal, dependencies } = await createPhone();
    dependencies.clock.setTime(new Date('2026-03-29T22:30Z'));

    const { recentDays } = await readHomeView(journal, getToday(journal));

    expect(recentDays.map(({ date }) => date)).toEqual(
      [24, 25, 26, 27, 28, 29, 30].map((day) => `2026-03-${day}`),
    );
  });

  it('counts a pending page of another date', async () => {
    const phone = await createPhone();
    phone.network.setIsOnline(false);

    await phone.addPage('Snow.', { entryDate: '1998-01-22' });

    expect((await readHomeView(phone.journal, TODAY)).pendingPageCount).toBe(1);
  });

  it.each([
    ['a source record of a newer format', {}, 'unreadable'],
    ['the tombstone of a source', null, 'disconnected'],
  ])('derives the source status from %s', async (_, value, expected) => {
    const { journal, network } = await createPhone();
    network.setIsOnline(false);

    await journal.runTransaction((transaction) =>
      writeRecord(transaction, { kind: 'source', id: 'remarkable' }, value),
    );

    expect((await readHomeView(journal, TODAY)).sources[0].status).toBe(expected);
  });
});

describe('readDayView', () => {
  it('shows a page of 1998 on its own day and leaves today empty', async () => {
    const phone = await createPhone();

    const pageIds = await writeDays(phone, { '1998-01-22': 'Snow.' });

    expect((await readDayView(phone.journal, '1998-01-22')).reflection).toMatchObject({ pageIds });
    expect((await readDayView(phone.journal, TODAY)).status).toBe('empty');
  });

  it('finds the nearest written days', async () => {
    const phone = await createPhone();
    await writeDays(phone, {
      '1997-05-01': 'Sun.',
      '1998-01-22': 'Snow.',
      '2026-12-01': 'Rain.',
      '2026-12-24': 'Fog.',
    });

    expect(await readDayView(phone.journal, '2010-01-01')).toMatchObject({
      previousDate: '1998-01-22',
      nextDate: '2026-12-01',
    });
  });

  it('skips a day with only a blank page', async () => {
    const phone = await createPhone();
    await phone.addPage('Blank', { entryDate: '2027-01-05' }, { text: '' });
    await phone.waitForJobs();
    await writeDays(phone, { '2027-01-01': 'Snow.' });

    expect((await readDayView(phone.journal, TODAY)).previousDate).toBe('2027-01-01');
  });

  it.each([
    ['2027-01-01', TODAY],
    [TODAY, null],
  ])('without later writing, follows %s with %s', async (date, expected) => {
    const { journal } = await createPhone();

    expect((await readDayView(journal, date)).nextDate).toBe(expected);
  });

  it('keeps the disclaimer dismissed after a restart', async () => {
    const phone = await createPhone();

    await dismissDisclaimer(phone.journal);
    await phone.restart();

    expect((await readDayView(phone.journal, TODAY)).isDisclaimerDismissed).toBe(true);
  });
});
