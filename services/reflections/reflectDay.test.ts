import { describe, expect, it } from 'vitest';
import { createPhone, createSecondPhone, TODAY } from '@/test/phones';
import { addFailingPage, corruptRecord, getRequestCounts, writeDays } from '@/test/reflections';
import { UNREADABLE } from '../crypto/envelope';
import { editTranscript } from '../pages/editTranscript';
import { deletePage, reprocessPage } from '../pages/pageActions';
import { updateSettings } from '../settings/settings';
import { getDayPeriod } from './periods';
import { readReflection } from './reflectionRecords';

const readMirror = (phone) => readReflection(phone.journal, getDayPeriod(TODAY));

describe('the daily mirror', () => {
  it('is generated once for several pages of one day', async () => {
    const phone = await createPhone();
    phone.network.setIsOnline(false);
    const pageIds = [
      await phone.addPage('Walked to the river.'),
      await phone.addPage('Slept until ten.'),
    ];

    phone.network.setIsOnline(true);
    await phone.waitForJobs();

    expect(await readMirror(phone)).toMatchObject({ pageIds });
    expect((await getRequestCounts(phone)).day_reflection).toBe(1);
  });

  it('reaches a second phone unchanged', async () => {
    const phone = await createPhone();
    const pageId = await phone.addPage('Walked to the river.');
    await phone.waitForJobs();

    const secondPhone = await createSecondPhone(phone);

    expect(await readMirror(secondPhone)).toEqual({
      ...(await readMirror(phone)),
      pageIds: [pageId],
    });
  });

  it('is generated again after an edit', async () => {
    const phone = await createPhone();
    const [pageId] = await writeDays(phone, { [TODAY]: 'Exhausted.' });
    const { generatedAt } = await readMirror(phone);

    await editTranscript(phone.journal, pageId, 'Happy.');
    await phone.waitForJobs();

    const mirror = await readMirror(phone);
    expect(mirror.moodLabel).toBe('joyful');
    expect(mirror.generatedAt).not.toBe(generatedAt);
  });

  it('calls no model when the text is unchanged, whatever the settings', async () => {
    const phone = await createPhone();
    const [pageId] = await writeDays(phone, { [TODAY]: 'Exhausted.' });

    await updateSettings(phone.journal, { languages: ['de'], dayStartHour: 4 });
    await editTranscript(phone.journal, pageId, 'Exhausted.');
    await phone.waitForJobs();

    expect((await getRequestCounts(phone)).day_reflection).toBe(1);
  });

  it('discards a reply whose page was edited during the request', async () => {
    const phone = await createPhone();
    const [pageId] = await writeDays(phone, { [TODAY]: 'Exhausted.' });
    phone.network.interceptor = async (request, forwardRequest) => {
      const response = await forwardRequest();
      if (request.url.endsWith('/reflect')) {
        phone.network.setIsOnline(false);
        await editTranscript(phone.journal, pageId, 'Proud.');
      }
      return response;
    };

    await editTranscript(phone.journal, pageId, 'Happy.');
    await phone.waitForJobs();

    expect((await getRequestCounts(phone)).day_reflection).toBe(2);
    expect(await readMirror(phone)).toMatchObject({ moodLabel: 'drained' });
  });

  it('waits until the server has accepted the transcript', async () => {
    const phone = await createPhone();
    phone.network.interceptor = async (request, forwardRequest) =>
      request.method === 'PATCH' ? new Response(null, { status: 503 }) : forwardRequest();
    await writeDays(phone, { [TODAY]: 'Happy.' });
    expect(await readMirror(phone)).toBeNull();

    phone.network.interceptor = null;
    await phone.advanceMinutes(1);

    expect(await readMirror(phone)).toMatchObject({ moodLabel: 'joyful' });
  });

  it('is requested with the first language and the most used themes', async () => {
    const phone = await createPhone();
    await writeDays(phone, {
      '2026-12-01': 'Work.',
      '2026-12-10': 'More work.',
      '2026-12-20': 'Yoga.',
    });
    await updateSettings(phone.journal, { languages: ['de', 'en'] });
    let body;
    phone.network.interceptor = async (request, forwardRequest) => {
      if (request.url.endsWith('/reflect')) body = await request.clone().json();
      return forwardRequest();
    };

    await writeDays(phone, { [TODAY]: 'Viel Arbeit.' });

    expect(body).toMatchObject({ language: 'de', knownThemes: ['Work', 'Movement'] });
  });

  it('is not overwritten while it is unreadable', async () => {
    const phone = await createPhone();
    await writeDays(phone, { [TODAY]: 'Exhausted.' });
    await corruptRecord(phone, getDayPeriod(TODAY));

    await writeDays(phone, { [TODAY]: 'Happy.' });

    expect(await readMirror(phone)).toBe(UNREADABLE);
  });
});

describe('the 21:00 deadline', () => {
  async function setLocalTime(phone, hour, minute) {
    phone.dependencies.clock.setTime(new Date(2027, 0, 6, hour, minute));
    await phone.waitForJobs();
  }

  async function createPhoneWithFailedPage() {
    const phone = await createPhone();
    const failedPageId = await addFailingPage(phone);
    const pageIds = await writeDays(phone, { [TODAY]: 'Walked to the river.' });
    return { phone, failedPageId, pageIds };
  }

  it('holds the mirror back for a failed page before 21:00', async () => {
    const { phone } = await createPhoneWithFailedPage();

    await setLocalTime(phone, 20, 58);

    expect(await readMirror(phone)).toBeNull();
  });

  it('generates the mirror from the other pages at 21:00', async () => {
    const { phone, pageIds } = await createPhoneWithFailedPage();

    await setLocalTime(phone, 21, 0);

    expect(await readMirror(phone)).toMatchObject({ pageIds });
  });

  it('generates the mirror at the next launch when the app was closed at 21:00', async () => {
    const { phone, pageIds } = await createPhoneWithFailedPage();
    await phone.close();
    phone.dependencies.clock.setTime(new Date(2027, 0, 7, 8));

    await phone.restart();
    await phone.waitForJobs();

    expect(await readMirror(phone)).toMatchObject({ pageIds });
  });

  it.each([
    [12, false],
    [21, true],
  ])('with a page that awaits a retry at hour %i, has a mirror: %s', async (hour, expected) => {
    const phone = await createPhone();
    await setLocalTime(phone, hour, 0);
    await addFailingPage(phone, { status: 503 });

    await writeDays(phone, { [TODAY]: 'Walked to the river.' });

    expect((await readMirror(phone)) !== null).toBe(expected);
  });

  it.each([
    ['reprocessed', reprocessPage, 2],
    ['deleted', deletePage, 1],
  ])('generates the mirror once the failed page is %s', async (_, resolvePage, pageCount) => {
    const { phone, failedPageId } = await createPhoneWithFailedPage();

    await resolvePage(phone.journal, failedPageId);
    await phone.waitForJobs();

    expect((await readMirror(phone)).pageIds).toHaveLength(pageCount);
  });

  it.each([
    ['an edit', (journal, pageId) => editTranscript(journal, pageId, 'Nothing much.')],
    ['a deletion', deletePage],
  ])('does not delay an existing mirror after %s', async (_, changePage) => {
    const phone = await createPhone();
    const [pageId] = await writeDays(phone, { [TODAY]: 'Happy.' });
    await writeDays(phone, { [TODAY]: 'Exhausted.' });
    await addFailingPage(phone);

    await changePage(phone.journal, pageId);
    await phone.waitForJobs();

    expect(await readMirror(phone)).toMatchObject({ moodLabel: 'drained' });
  });
});
