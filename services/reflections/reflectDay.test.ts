import { describe, expect, it } from 'vitest';
import { createPhone, createSecondPhone, TODAY } from '@/test/phones';
import { deletePage } from '../pages/pageActions';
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
    expect((await phone.devApi.getModelStatus()).requestCounts.day_reflection).toBe(1);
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

  it('is deleted with its last page while offline', async () => {
    const phone = await createPhone();
    const pageId = await phone.addPage('Walked to the river.');
    await phone.waitForJobs();
    phone.network.setIsOnline(false);

    await deletePage(phone.journal, pageId);

    expect(await readMirror(phone)).toBeNull();
  });
});
