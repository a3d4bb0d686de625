import { describe, expect, it, vi } from 'vitest';
import { createPhone, createSecondPhone } from '@/test/phones';
import {
  checkSession,
  expireSession,
  getState,
  readPhraseWords,
  signInByMail,
} from '@/test/signIn';
import { readResponse } from '../api/client';
import { countPages } from '../pages/pageRows';
import { completeKeySetup } from './keySetup';
import { eraseLocalAccount } from './sessionLifecycle';
import { deactivateAccount } from './signOut';

async function listServerPages({ api }) {
  return (await readResponse(api.GET('/pages'))).items;
}

describe('loadSession', () => {
  it('reports a keychain error instead of a missing key', async () => {
    const phone = await createPhone();
    const error = new Error('User interaction is not allowed');
    vi.spyOn(phone.dependencies.secretStore, 'getItem').mockRejectedValue(error);

    await phone.restart();

    expect(getState(phone).status).toBe('storageUnavailable');
    expect(phone.dependencies.crashReporter.reportedErrors.splice(0)).toEqual([error]);
  });

  it('keeps loading until a slow keychain answers', async () => {
    const phone = await createPhone();
    const { secretStore } = phone.dependencies;
    const pendingReads = [];
    const getItem = vi
      .spyOn(secretStore, 'getItem')
      .mockImplementation(
        (key) =>
          new Promise((resolve) => pendingReads.push(() => resolve(secretStore.items.get(key)))),
      );

    const restart = phone.restart();
    await vi.waitUntil(() => getItem.mock.calls.length > 0);
    expect(getState(phone).status).toBe('loading');
    for (const finishRead of pendingReads) finishRead();
    await restart;

    expect(getState(phone).status).toBe('ready');
  });

  it('asks for the phrase and stores no key when a restored phone has only the database', async () => {
    const phone = await createPhone();
    const { userId } = phone.journal.keys;
    const { items } = phone.dependencies.secretStore;
    items.clear();
    await phone.restart();

    await signInByMail(phone);

    expect(getState(phone)).toMatchObject({ status: 'keyRestore', hasUnregisteredKey: false });
    expect([...items.keys()]).toEqual([`sessionToken.${userId}`]);
  });

  it('ignores a session token that outlived an uninstall', async () => {
    const phone = await createPhone();
    phone.dependencies.preferenceStore.items.clear();

    await phone.restart();

    expect(getState(phone).status).toBe('signedOut');
  });

  it("neither uses nor overwrites another account's key that outlived an uninstall", async () => {
    const phone = await createPhone();
    const firstWords = await readPhraseWords(phone);
    phone.dependencies.preferenceStore.items.clear();
    await phone.restart();

    await signInByMail(phone, `other-${phone.email}`);
    await completeKeySetup(phone.session);
    expect(await readPhraseWords(phone)).not.toEqual(firstWords);

    await deactivateAccount(phone.session);
    await signInByMail(phone);
    expect(await readPhraseWords(phone)).toEqual(firstWords);
  });
});

describe('an expired session', () => {
  it('leads to sign-in with the address and the reason, also after a restart', async () => {
    const phone = await createPhone();

    await expireSession(phone);
    await phone.restart();

    expect(getState(phone)).toEqual({
      status: 'signedOut',
      lastEmail: phone.email,
      hasSessionExpired: true,
    });
  });

  it('uploads 2 waiting pages after the next sign-in', async () => {
    const phone = await createPhone();
    phone.network.setIsOnline(false);
    await phone.addPage('The first waiting page.');
    await phone.addPage('The second waiting page.');
    await phone.devApi.sendRequest('POST', '/sessions/end', { email: phone.email });
    phone.network.setIsOnline(true);
    await checkSession(phone);
    expect(getState(phone).status).toBe('signedOut');

    await signInByMail(phone);
    await phone.waitForJobs();

    expect(await listServerPages(phone.journal)).toMatchObject([
      { status: 'done' },
      { status: 'done' },
    ]);
  });

  it('does not open its journal for another address', async () => {
    const phone = await createPhone();
    await phone.addPage('A private page.');
    await phone.waitForJobs();
    await expireSession(phone);

    await signInByMail(phone, `other-${phone.email}`);
    await completeKeySetup(phone.session);

    expect(await countPages(phone.journal)).toBe(0);
  });

  it.each([
    ['a network error', () => Promise.reject(new TypeError('Network request failed'))],
    ['status 503', async () => new Response(null, { status: 503 })],
  ])('is not inferred from %s', async (_name, interceptor) => {
    const phone = await createPhone();
    phone.network.interceptor = interceptor;

    await checkSession(phone);

    expect(getState(phone).status).toBe('ready');
  });
});

describe('the journal of an account that another phone deleted', () => {
  async function createOrphanedPhone() {
    const phone = await createPhone();
    const secondPhone = await createSecondPhone(phone);
    phone.network.setIsOnline(false);
    await phone.addPage('A page that was never sent.');
    await readResponse(secondPhone.journal.api.DELETE('/account'));
    phone.network.setIsOnline(true);
    await checkSession(phone);
    await signInByMail(phone);
    return phone;
  }

  it('stays readable after the address signs in again and the app restarts', async () => {
    const phone = await createOrphanedPhone();

    await phone.restart();

    expect(getState(phone).status).toBe('orphanedJournal');
    expect(await countPages(getState(phone).journal)).toBe(1);
  });

  it('is not sent to the new account', async () => {
    const phone = await createOrphanedPhone();
    const { account, journal } = getState(phone);

    await journal.jobRunner.waitUntilIdle();

    expect(phone.network.requestLog.at(-1)).toBe('POST /auth/verify');
    expect(await listServerPages(account)).toEqual([]);
  });

  it('is erased without ending the new session', async () => {
    const phone = await createOrphanedPhone();

    await eraseLocalAccount(phone.session, getState(phone).journal.keys.userId);

    expect(getState(phone).status).toBe('keySetup');
    expect(phone.dependencies.databases.databasesByName.size).toBe(0);
    expect(phone.dependencies.fileStore.files.size).toBe(0);
  });

  it('is erased without confirmation when its key is missing', async () => {
    const phone = await createOrphanedPhone();
    const { userId } = getState(phone).journal.keys;
    phone.dependencies.secretStore.items.delete(`contentKey.${userId}`);

    await phone.restart();

    expect(getState(phone).status).toBe('keySetup');
    expect(phone.dependencies.databases.databasesByName.size).toBe(0);
  });
});
