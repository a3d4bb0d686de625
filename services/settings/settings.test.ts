import { describe, expect, it, vi } from 'vitest';
import { createPhone, createSecondPhone } from '@/test/phones';
import { readResponse } from '../api/client';
import { refreshJournal } from '../journal/refreshJournal';
import { getToday, pullSettings, updateSettings } from './settings';

function fetchAccount(phone) {
  return readResponse(phone.journal.api.GET('/account'));
}

describe('the time zone of the account', () => {
  it('follows the phone at the next refresh', async () => {
    const phone = await createPhone();
    vi.spyOn(phone.dependencies.locale, 'getTimezone').mockReturnValue('Asia/Tokyo');

    await refreshJournal(phone.journal);
    await phone.waitForJobs();

    expect(await fetchAccount(phone)).toMatchObject({ timezone: 'Asia/Tokyo' });
  });
});

describe('updateSettings', () => {
  it('sends a change that was made offline, after a restart and a reconnection', async () => {
    const phone = await createPhone();
    phone.network.setIsOnline(false);
    await updateSettings(phone.journal, { dayStartHour: 3 });
    await phone.restart();

    phone.network.setIsOnline(true);
    await phone.synchronize();

    expect(await fetchAccount(phone)).toMatchObject({ dayStartHour: 3 });
  });

  it('sends a change that was made while the previous one was being sent', async () => {
    const phone = await createPhone();
    phone.network.interceptor = async (_request, forwardRequest) => {
      phone.network.interceptor = null;
      await updateSettings(phone.journal, { dayStartHour: 5 });
      return forwardRequest();
    };

    await updateSettings(phone.journal, { dayStartHour: 3 });
    await phone.waitForJobs();

    expect(await fetchAccount(phone)).toMatchObject({ dayStartHour: 5 });
  });

  it('keeps the changes that two phones made to different settings', async () => {
    const phone = await createPhone();
    const secondPhone = await createSecondPhone(phone);

    await updateSettings(secondPhone.journal, { languages: ['de'] });
    await secondPhone.waitForJobs();
    await updateSettings(phone.journal, { dayStartHour: 3 });
    await phone.synchronize();

    expect(phone.journal.settings.getState()).toMatchObject({ languages: ['de'], dayStartHour: 3 });
  });

  it('sends a change without a subscription', async () => {
    const phone = await createPhone('expired');

    await updateSettings(phone.journal, { dayStartHour: 3 });
    await phone.waitForJobs();

    expect(await fetchAccount(phone)).toMatchObject({ dayStartHour: 3 });
  });

  it.each([{ dayStartHour: 24 }, { languages: [] }])('rejects %j', async (changes) => {
    const { journal } = await createPhone();

    await expect(updateSettings(journal, changes)).rejects.toThrow(Object.keys(changes)[0]);
  });
});

describe('pullSettings', () => {
  it('keeps a change that the server has not accepted yet', async () => {
    const phone = await createPhone();
    phone.network.interceptor = async (request, forwardRequest) =>
      request.method === 'PATCH' ? new Response(null, { status: 503 }) : forwardRequest();
    await updateSettings(phone.journal, { dayStartHour: 3 });

    await pullSettings(phone.journal);

    expect(phone.journal.settings.getState().dayStartHour).toBe(3);
  });
});

describe('getToday', () => {
  it('returns the previous date at 02:00 when dayStartHour is 3', async () => {
    const { journal, dependencies } = await createPhone();
    dependencies.clock.setTime(new Date(2027, 0, 7, 2));

    await updateSettings(journal, { dayStartHour: 3 });

    expect(getToday(journal)).toBe('2027-01-06');
  });
});
