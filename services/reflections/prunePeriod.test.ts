import { describe, expect, it } from 'vitest';
import { createPhone, createSecondPhone } from '@/test/phones';
import { DECEMBER_TEXTS, writeDays } from '@/test/reflections';
import { editTranscript } from '../pages/editTranscript';
import { changeEntryDate, deletePage } from '../pages/pageActions';
import { getDayPeriod, getMonthPeriod, getWeekPeriod } from './periods';
import { readReflection } from './reflectionRecords';

const DATE = '2026-12-07';

function readReflections({ journal }, date = DATE) {
  const periods = [getDayPeriod(date), getWeekPeriod(date), getMonthPeriod(date)];
  return Promise.all(periods.map((period) => readReflection(journal, period)));
}

/** Like a launch without a connection, this leaves a pull queued. */
async function goOffline(phone) {
  phone.network.setIsOnline(false);
  await phone.synchronize();
}

async function endEntitlement(phone) {
  await phone.devApi.setEntitlementStatus(phone.sessionToken, 'expired');
  await phone.synchronize();
}

describe('a day that loses its last transcribed page', () => {
  it.each([
    ['deleted offline', goOffline, deletePage],
    ['deleted without an entitlement', endEntitlement, deletePage],
    [
      'moved offline',
      goOffline,
      (journal, pageId) => changeEntryDate(journal, pageId, '2026-10-01'),
    ],
    ['emptied offline', goOffline, (journal, pageId) => editTranscript(journal, pageId, '')],
  ])(
    'loses its mirror and the reports below their threshold when the page is %s',
    async (_, pauseJobs, removeText) => {
      const phone = await createPhone();
      const [, pageId] = await writeDays(phone, DECEMBER_TEXTS);
      await pauseJobs(phone);
      expect(await readReflections(phone)).not.toContain(null);

      await removeText(phone.journal, pageId);

      expect(await readReflections(phone)).toEqual([null, null, null]);
    },
  );
});

describe('the statements that quote a deleted page', () => {
  const QUOTED_DATE = '2026-12-01';

  /** Every period stays above its threshold without the quoted page. */
  async function createPhoneWithQuotedPage() {
    const phone = await createPhone();
    const [pageId] = await writeDays(phone, { ...DECEMBER_TEXTS, '2026-12-02': 'Swam at noon.' });
    await writeDays(phone, { [QUOTED_DATE]: 'Baked bread, finally.' });
    return { phone, pageId };
  }

  async function countQuotingReflections(phone, pageId) {
    const reflections = await readReflections(phone, QUOTED_DATE);
    return reflections.filter((reflection) => JSON.stringify(reflection).includes(pageId)).length;
  }

  it('are removed from its day, week and month while offline', async () => {
    const { phone, pageId } = await createPhoneWithQuotedPage();
    await goOffline(phone);
    expect(await countQuotingReflections(phone, pageId)).toBe(3);

    await deletePage(phone.journal, pageId);

    expect(await countQuotingReflections(phone, pageId)).toBe(0);
  });

  it('are the only ones removed', async () => {
    const { phone, pageId } = await createPhoneWithQuotedPage();
    await goOffline(phone);

    await deletePage(phone.journal, pageId);

    const [mirror] = await readReflections(phone, QUOTED_DATE);
    expect(mirror).toMatchObject({
      themes: [{ text: 'Making things' }],
      reflection: [{ citations: [{ quote: 'Baked bread, finally.' }] }],
      question: null,
    });
  });

  it('are removed after a pull, when another phone deleted only the page', async () => {
    const { phone, pageId } = await createPhoneWithQuotedPage();
    const secondPhone = await createSecondPhone(phone);
    await endEntitlement(phone);

    await phone.journal.api.DELETE('/pages/{id}', { params: { path: { id: pageId } } });
    await secondPhone.synchronize();

    expect(await countQuotingReflections(secondPhone, pageId)).toBe(0);
  });
});
