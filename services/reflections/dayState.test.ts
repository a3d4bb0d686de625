import { describe, expect, it } from 'vitest';
import { createPhone, TODAY } from '@/test/phones';
import { addFailingPage, corruptRecord, writeDays } from '@/test/reflections';
import { editTranscript } from '../pages/editTranscript';
import { readDayState } from './dayState';
import { getDayPeriod } from './periods';
import { retryReflection } from './reflectionState';

const readStatus = async (phone) => (await readDayState(phone.journal, TODAY)).status;
const writeToday = (phone) => writeDays(phone, { [TODAY]: 'Exhausted.' });

async function failReflection(phone, behavior) {
  await phone.devApi.setModelBehavior({ replyNames: ['day_reflection'], ...behavior });
  await writeToday(phone);
}

describe('the status of a day', () => {
  it.each([
    ['empty', 'no page', async () => undefined],
    ['current', 'a mirror', writeToday],
    ['noHandwriting', 'a blank page', (phone) => phone.addPage('Blank', {}, { text: '' })],
    ['pagesFailed', 'only a failed page', addFailingPage],
    [
      'pagesDelayed',
      'only a page that awaits a retry',
      (phone) => addFailingPage(phone, { status: 503 }),
    ],
    ['retrying', 'an unavailable model', (phone) => failReflection(phone, { status: 503 })],
    ['failed', 'a refused reflection', (phone) => failReflection(phone, { refusal: 'No.' })],
  ])('is %s with %s', async (expected, _, prepareDay) => {
    const phone = await createPhone();

    await prepareDay(phone);
    await phone.waitForJobs();

    expect(await readStatus(phone)).toBe(expected);
  });

  it('is reading during recognition, and generating during reflection', async () => {
    const phone = await createPhone();
    const statusByPath = {};
    phone.network.interceptor = async (request, forwardRequest) => {
      statusByPath[new URL(request.url).pathname] = await readStatus(phone);
      return forwardRequest();
    };

    await writeToday(phone);

    expect(statusByPath).toMatchObject({ '/process': 'reading', '/reflect': 'generating' });
  });

  it('is offline while a page waits for a connection', async () => {
    const phone = await createPhone();
    phone.network.setIsOnline(false);

    await phone.addPage('Exhausted.');

    expect(await readStatus(phone)).toBe('offline');
  });

  it('is awaitingDeadline while a failed page delays the mirror', async () => {
    const phone = await createPhone();
    await addFailingPage(phone);

    await writeToday(phone);

    expect(await readStatus(phone)).toBe('awaitingDeadline');
  });

  it('is readOnly when the entitlement ends before the mirror is made', async () => {
    const phone = await createPhone();
    await failReflection(phone, { status: 503 });

    await phone.devApi.setEntitlementStatus(phone.sessionToken, 'expired');
    await phone.synchronize();

    expect(await readStatus(phone)).toBe('readOnly');
  });

  it('is unreadable when the mirror cannot be decrypted', async () => {
    const phone = await createPhone();
    await writeToday(phone);

    await corruptRecord(phone, getDayPeriod(TODAY));

    expect(await readStatus(phone)).toBe('unreadable');
  });

  it('is failed after the retries at 1, 5 and 30 minutes', async () => {
    const phone = await createPhone();
    await failReflection(phone, { status: 503 });

    for (const minuteCount of [1, 5, 30]) await phone.advanceMinutes(minuteCount);

    expect(await readStatus(phone)).toBe('failed');
  });

  it('is current after the user retries a failed reflection', async () => {
    const phone = await createPhone();
    await failReflection(phone, { refusal: 'No.' });
    await phone.devApi.resetStandIns();

    await retryReflection(phone.journal, getDayPeriod(TODAY));
    await phone.waitForJobs();

    expect(await readStatus(phone)).toBe('current');
  });

  it('comes with the old mirror while that is stale', async () => {
    const phone = await createPhone();
    const [pageId] = await writeToday(phone);
    phone.network.setIsOnline(false);

    await editTranscript(phone.journal, pageId, 'Happy.');

    expect(await readDayState(phone.journal, TODAY)).toMatchObject({
      status: 'offline',
      reflection: { moodLabel: 'drained' },
    });
  });
});
