import { describe, expect, it } from 'vitest';
import { createPhone, createSecondPhone, createSignedOutPhone } from '@/test/phones';
import { getState, isSessionValid, readPhraseWords } from '@/test/signIn';
import { updateSettings } from '../settings/settings';
import { deactivateAccount, readUnsentData, signOut, signOutOtherPhones } from './signOut';

describe('signOut', () => {
  it.each([true, false])(
    'erases the account from the phone when isOnline is %s',
    async (isOnline) => {
      const phone = await createPhone();
      phone.network.setIsOnline(isOnline);
      await phone.addPage('A page on this phone.');

      await signOut(phone.session);

      const { secretStore, preferenceStore, databases, fileStore } = phone.dependencies;
      expect(getState(phone)).toEqual({ status: 'signedOut' });
      expect([
        ...secretStore.items,
        ...preferenceStore.items,
        ...databases.databasesByName,
        ...fileStore.files,
      ]).toEqual([]);
    },
  );

  it('revokes the session', async () => {
    const phone = await createPhone();

    await signOut(phone.session);

    expect(await isSessionValid(phone)).toBe(false);
  });
});

describe('deactivateAccount', () => {
  it('offers the earlier account whose journal is still on the phone', async () => {
    const phone = await createPhone();
    const firstEmail = phone.email;
    phone.email = `other-${firstEmail}`;
    await phone.signIn();

    await deactivateAccount(phone.session);

    expect(getState(phone)).toEqual({
      status: 'signedOut',
      lastEmail: firstEmail,
      hasSessionExpired: true,
    });
  });

  it('keeps the words of an unfinished Key Setup', async () => {
    const phone = await createSignedOutPhone();
    await phone.signIn();
    const words = await readPhraseWords(phone);

    await deactivateAccount(phone.session);
    expect(getState(phone)).toEqual({ status: 'signedOut' });
    await phone.signIn();

    expect(await readPhraseWords(phone)).toEqual(words);
  });

  it('revokes the session', async () => {
    const phone = await createPhone();

    await deactivateAccount(phone.session);

    expect(await isSessionValid(phone)).toBe(false);
  });
});

describe('signOutOtherPhones', () => {
  it('ends every session but this one', async () => {
    const phone = await createPhone();
    const secondPhone = await createSecondPhone(phone);

    await signOutOtherPhones(phone.journal);

    expect(await isSessionValid(phone)).toBe(true);
    expect(await isSessionValid(secondPhone)).toBe(false);
  });
});

describe('readUnsentData', () => {
  it('reports nothing when the server has everything', async () => {
    const phone = await createPhone();
    await phone.addPage('A page that is sent.');
    await phone.waitForJobs();

    expect(await readUnsentData(phone.journal)).toEqual({ pageCount: 0, hasChanges: false });
  });

  it('counts the pages added offline', async () => {
    const phone = await createPhone();
    phone.network.setIsOnline(false);
    await phone.addPage('The first waiting page.');
    await phone.addPage('The second waiting page.');

    expect(await readUnsentData(phone.journal)).toEqual({ pageCount: 2, hasChanges: false });
  });

  it('reports a change made offline', async () => {
    const phone = await createPhone();
    phone.network.setIsOnline(false);
    await updateSettings(phone.journal, { dayStartHour: 3 });

    expect(await readUnsentData(phone.journal)).toEqual({ pageCount: 0, hasChanges: true });
  });
});
