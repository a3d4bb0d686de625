import { describe, expect, it } from 'vitest';
import { createSignedOutPhone } from '@/test/phones';
import { getState, readPhraseWords, signInByMail } from '@/test/signIn';
import { restoreKey } from './keyRestore';
import { completeKeySetup } from './keySetup';

async function createSignedInPhone(email?: string) {
  const phone = await createSignedOutPhone();
  await signInByMail(phone, email);
  return phone;
}

describe('completeKeySetup', () => {
  it("starts the settings from the phone's languages and time zone", async () => {
    const phone = await createSignedInPhone();
    phone.dependencies.locale = {
      getLanguageCodes: () => ['de', 'tlh', 'en'],
      getTimezone: () => 'Europe/Berlin',
    };

    await completeKeySetup(phone.session);

    expect(phone.journal.settings.getState()).toMatchObject({
      languages: ['de', 'en'],
      timezone: 'Europe/Berlin',
    });
  });

  it('sends one of two concurrent phones to Key Restore', async () => {
    const firstPhone = await createSignedInPhone();
    const phones = [firstPhone, await createSignedInPhone(firstPhone.email)];

    await Promise.all(phones.map(({ session }) => completeKeySetup(session)));

    expect(phones.map((phone) => getState(phone).status).sort()).toEqual(['keyRestore', 'ready']);
  });

  it("accepts only the first phone's words on the phone that finished second", async () => {
    const firstPhone = await createSignedInPhone();
    const phone = await createSignedInPhone(firstPhone.email);
    await completeKeySetup(firstPhone.session);

    await completeKeySetup(phone.session);

    expect(getState(phone).hasUnregisteredKey).toBe(true);
    expect(await restoreKey(phone.session, (await readPhraseWords(phone)).join(' '))).toBe(
      'mismatch',
    );
    expect(await restoreKey(phone.session, (await readPhraseWords(firstPhone)).join(' '))).toBe(
      'restored',
    );
  });

  it.each([1, 2, 3, 4])(
    'registers the words first shown when the app is killed at request %d',
    async (requestNumber) => {
      const phone = await createSignedInPhone();
      const words = await readPhraseWords(phone);
      phone.network.requestLog.length = 0;
      phone.network.interceptor = async (_request, forwardRequest) => {
        const response = await forwardRequest();
        if (phone.network.requestLog.length === requestNumber)
          throw new TypeError('Connection reset');
        return response;
      };
      await expect(completeKeySetup(phone.session)).rejects.toMatchObject({
        code: 'network_error',
      });

      await phone.restart();
      await completeKeySetup(phone.session);

      expect(getState(phone).status).toBe('ready');
      const secondPhone = await createSignedInPhone(phone.email);
      expect(await restoreKey(secondPhone.session, words.join(' '))).toBe('restored');
    },
  );
});
