import { describe, expect, it } from 'vitest';
import { createPhone, createSecondPhone, TODAY } from '@/test/phones';
import { corruptRecord, DECEMBER_TEXTS, getRequestCounts, writeDays } from '@/test/reflections';
import { editTranscript } from '../pages/editTranscript';
import { changeEntryDate, deletePage } from '../pages/pageActions';
import { getDayPeriod, getMonthPeriod, getWeekPeriod } from './periods';
import { retryReflection } from './reflectionState';
import { readMonthView, readThemeView, readWeekView } from './reportViews';

const WEEK_TEXTS = { '2027-01-04': 'Exhausted by work.', [TODAY]: 'Laughed at work.' };
const listMirrorDates = ({ mirrors }) => mirrors.map(({ date }) => date);

describe('the week report', () => {
  it('needs writing on two days, not two pages', async () => {
    const phone = await createPhone();

    await writeDays(phone, { [TODAY]: 'Snow.' });
    await writeDays(phone, { [TODAY]: 'Rain.' });

    expect((await readWeekView(phone.journal, TODAY)).status).toBe('belowThreshold');
  });

  it('does not count a day with only a blank page', async () => {
    const phone = await createPhone();
    await writeDays(phone, { '2027-01-04': 'Snow.' });

    await phone.addPage('Blank', {}, { text: '' });
    await phone.waitForJobs();

    expect(await readWeekView(phone.journal, TODAY)).toMatchObject({
      status: 'belowThreshold',
      awaitedDates: [],
    });
  });

  it('names a day whose page has not been read yet', async () => {
    const phone = await createPhone();
    phone.network.setIsOnline(false);

    await phone.addPage('Snow.');

    expect((await readWeekView(phone.journal, TODAY)).awaitedDates).toEqual([TODAY]);
  });

  it('drops the counts of a deleted page while offline', async () => {
    const phone = await createPhone();
    const [pageId] = await writeDays(phone, WEEK_TEXTS);
    phone.network.setIsOnline(false);

    await deletePage(phone.journal, pageId);

    expect((await readWeekView(phone.journal, TODAY)).themeCounts).toEqual([
      { theme: 'Work', count: 1 },
    ]);
  });

  it('has new figures and the old prose when regeneration fails', async () => {
    const phone = await createPhone();
    const [pageId] = await writeDays(phone, WEEK_TEXTS);
    const { reflection } = await readWeekView(phone.journal, TODAY);
    await phone.devApi.setModelBehavior({ replyNames: ['week_reflection'], refusal: 'No.' });

    await editTranscript(phone.journal, pageId, 'Unstoppable.');
    await phone.waitForJobs();

    expect(await readWeekView(phone.journal, TODAY)).toMatchObject({
      status: 'failed',
      averageEnergy: 4.5,
      reflection,
    });
  });

  it('is generated when the user retries after a failure', async () => {
    const phone = await createPhone();
    await phone.devApi.setModelBehavior({ replyNames: ['week_reflection'], refusal: 'No.' });
    await writeDays(phone, WEEK_TEXTS);
    await phone.devApi.resetStandIns();

    await retryReflection(phone.journal, getWeekPeriod(TODAY));
    await phone.waitForJobs();

    expect((await readWeekView(phone.journal, TODAY)).status).toBe('current');
  });

  it('reports an unreadable mirror, and does not wait for that day', async () => {
    const phone = await createPhone();
    await writeDays(phone, WEEK_TEXTS);

    await corruptRecord(phone, getDayPeriod(TODAY));

    expect(await readWeekView(phone.journal, TODAY)).toMatchObject({
      status: 'unreadable',
      awaitedDates: [],
    });
  });
});

describe('the month overview', () => {
  it.each([
    [4, 'belowThreshold'],
    [5, 'current'],
  ])('with %i written days is %s', async (dayCount, expected) => {
    const phone = await createPhone();

    await writeDays(phone, Object.fromEntries(Object.entries(DECEMBER_TEXTS).slice(0, dayCount)));

    expect((await readMonthView(phone.journal, '2026-12-01')).status).toBe(expected);
  });

  it('has no theme shifts without writing in the previous month', async () => {
    const phone = await createPhone();

    await writeDays(phone, { '2026-11-30': 'Work.', [TODAY]: 'Yoga.' });

    expect((await readMonthView(phone.journal, TODAY)).themeShifts).toBeNull();
  });

  it('lists the quotes of a theme in this month and the previous one', async () => {
    const phone = await createPhone();
    await writeDays(phone, {
      '2026-12-01': 'Work was long.',
      '2027-01-01': 'Yoga.',
      [TODAY]: 'Work was short.',
    });

    expect(await readThemeView(phone.journal, getMonthPeriod(TODAY), 'work')).toMatchObject({
      days: [{ citations: [{ quote: 'Work was short.' }] }],
      previousDays: [{ citations: [{ quote: 'Work was long.' }] }],
    });
  });
});

describe('weeks and months', () => {
  it('wait for their days, and are generated once for all phones', async () => {
    const phone = await createPhone();

    await writeDays(phone, DECEMBER_TEXTS);
    await createSecondPhone(phone);

    expect(await getRequestCounts(phone)).toMatchObject({
      day_reflection: 5,
      week_reflection: 1,
      month_reflection: 1,
    });
  });

  it('are one week and two months across New Year', async () => {
    const phone = await createPhone();
    const { journal } = phone;

    await writeDays(phone, { '2025-12-29': 'Snow.', '2026-01-01': 'Rain.' });

    expect(await readWeekView(journal, '2026-01-01')).toMatchObject({
      period: { id: '2025-12-29' },
      status: 'current',
    });
    expect(listMirrorDates(await readMonthView(journal, '2025-12-01'))).toEqual(['2025-12-29']);
    expect(listMirrorDates(await readMonthView(journal, '2026-01-01'))).toEqual(['2026-01-01']);
  });

  it('update on both sides when a page moves across a month boundary', async () => {
    const phone = await createPhone();
    const { journal } = phone;
    const novemberDates = ['2026-11-02', '2026-11-03', '2026-11-04', '2026-11-05'];
    const decemberDates = ['2026-12-07', '2026-12-08', '2026-12-09', '2026-12-10', '2026-12-11'];
    const dates = ['2026-12-12', ...novemberDates, ...decemberDates];
    const [pageId] = await writeDays(
      phone,
      Object.fromEntries(dates.map((date, index) => [date, `Walked ${index} miles.`])),
    );

    await changeEntryDate(journal, pageId, '2026-11-06');
    await phone.waitForJobs();

    for (const expectedDates of [[...novemberDates, '2026-11-06'], decemberDates]) {
      const expected = { status: 'current', mirrors: expectedDates.map((date) => ({ date })) };
      expect(await readWeekView(journal, expectedDates[0])).toMatchObject(expected);
      expect(await readMonthView(journal, expectedDates[0])).toMatchObject(expected);
    }
  });
});
