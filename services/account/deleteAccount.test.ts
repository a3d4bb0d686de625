import { describe, expect, it } from 'vitest';
import { createPhone } from '@/test/phones';
import { checkSession, expireSession } from '@/test/signIn';
import { deleteAccount } from './deleteAccount';

const getStatus = (phone) => phone.session.state.getState().status;
const hasLocalJournal = (phone) => phone.dependencies.databases.databasesByName.size > 0;

/** Signing in re-creates a deleted account, which then has no `keyCheck`. */
async function hasServerAccount(phone) {
  const { user } = await phone.devApi.createSession(phone.email);
  return user.keyCheck !== null;
}

/** Makes the next `failureCount` deletion requests fail, before or after the server gets them. */
function failDeletions(phone, failureCount, { reachesServer }) {
  let requestCount = 0;
  phone.network.interceptor = async (request, forwardRequest) => {
    if (request.method !== 'DELETE' || requestCount >= failureCount) return forwardRequest();
    requestCount += 1;
    if (reachesServer) await forwardRequest();
    throw new TypeError('Network request failed');
  };
}

describe('deleteAccount', () => {
  it('erases the key, the database and the files from the phone', async () => {
    const phone = await createPhone();
    await phone.addPage('Walked to the river.');

    await deleteAccount(phone.session);

    expect(getStatus(phone)).toBe('accountDeleted');
    expect(hasLocalJournal(phone)).toBe(false);
    expect(phone.dependencies.secretStore.items.size).toBe(0);
    expect(phone.dependencies.fileStore.files.size).toBe(0);
  });

  it('deletes an account without a subscription from the server', async () => {
    const phone = await createPhone('expired');

    await deleteAccount(phone.session);

    expect(await hasServerAccount(phone)).toBe(false);
  });

  it('completes when a response is lost', async () => {
    const phone = await createPhone();
    failDeletions(phone, 1, { reachesServer: true });

    await deleteAccount(phone.session);

    expect(getStatus(phone)).toBe('accountDeleted');
  });

  it('keeps the journal while the deletion is unconfirmed', async () => {
    const phone = await createPhone();
    failDeletions(phone, Infinity, { reachesServer: false });

    expect(await deleteAccount(phone.session)).toBe('unconfirmed');
    expect(getStatus(phone)).toBe('ready');
  });

  it('completes on a retry after every response was lost', async () => {
    const phone = await createPhone();
    failDeletions(phone, Infinity, { reachesServer: true });
    await deleteAccount(phone.session);
    phone.network.interceptor = null;

    await deleteAccount(phone.session);

    expect(getStatus(phone)).toBe('accountDeleted');
  });

  it('completes at the next launch after every response was lost', async () => {
    const phone = await createPhone();
    failDeletions(phone, Infinity, { reachesServer: true });
    await deleteAccount(phone.session);

    await phone.restart();
    await checkSession(phone);

    expect(getStatus(phone)).toBe('accountDeleted');
    expect(hasLocalJournal(phone)).toBe(false);
  });

  it('keeps the journal when the session ends after a deletion that never arrived', async () => {
    const phone = await createPhone();
    failDeletions(phone, Infinity, { reachesServer: false });
    await deleteAccount(phone.session);

    await expireSession(phone);

    expect(getStatus(phone)).toBe('signedOut');
    expect(hasLocalJournal(phone)).toBe(true);
  });

  it('rejects with network_error while offline', async () => {
    const phone = await createPhone();
    phone.network.setIsOnline(false);

    await expect(deleteAccount(phone.session)).rejects.toMatchObject({ code: 'network_error' });
  });

  it('does not take an ended session for a deleted account', async () => {
    const phone = await createPhone();
    await phone.devApi.sendRequest('POST', '/sessions/end', { email: phone.email });

    await expect(deleteAccount(phone.session)).rejects.toThrow();

    await expect.poll(() => getStatus(phone)).toBe('signedOut');
    expect(hasLocalJournal(phone)).toBe(true);
  });
});
