import { describe, expect, it } from 'vitest';
import { createPhone, createSignedOutPhone } from '@/test/phones';
import { getState, isSessionValid, requestMail, signInByMail } from '@/test/signIn';
import { rewriteSignInLink } from '@/utils/signInLink';
import { openSignInLink, signInWithCode, signInWithToken } from './signIn';
import { deactivateAccount, signOut } from './signOut';

function findLink(mail) {
  return mail.text.match(/http\S+/)[0];
}

function countVerifications(phone) {
  return phone.network.requestLog.filter((line) => line === 'POST /auth/verify').length;
}

describe('openSignInLink', () => {
  it('signs in with a link that this phone requested before a restart', async () => {
    const phone = await createSignedOutPhone();
    const [, token] = rewriteSignInLink(findLink(await requestMail(phone))).split('?token=');
    await phone.restart();

    await openSignInLink(phone.session, token);

    expect(getState(phone)).toMatchObject({
      status: 'keySetup',
      account: { user: { email: phone.email } },
    });
  });

  it('signs in after a mail scanner has loaded the link', async () => {
    const phone = await createSignedOutPhone();
    const mail = await requestMail(phone);
    const { pathname, search } = new URL(findLink(mail));
    for (const method of ['HEAD', 'GET'])
      await fetch(phone.dependencies.apiUrl + pathname + search, { method });

    expect(await openSignInLink(phone.session, mail.token)).toEqual({ status: 'signedIn' });
  });

  it('does not consume a link that this phone did not request', async () => {
    const phone = await createSignedOutPhone();
    await requestMail(phone);
    const mail = await requestMail(await createSignedOutPhone());

    const result = await openSignInLink(phone.session, mail.token);

    expect(result).toEqual({ status: 'unrequested', email: mail.to });
    expect(countVerifications(phone)).toBe(0);
  });

  it("does not consume another account's link", async () => {
    const phone = await createPhone();
    const mail = await requestMail(await createSignedOutPhone());

    const result = await openSignInLink(phone.session, mail.token);

    expect(result).toEqual({ status: 'otherAccount', email: mail.to });
    expect(countVerifications(phone)).toBe(0);
  });

  it('leaves the code valid for a second phone when the first phone opens its link', async () => {
    const firstPhone = await createPhone();
    const secondPhone = await createSignedOutPhone();
    const mail = await requestMail(secondPhone, firstPhone.email);

    const result = await openSignInLink(firstPhone.session, mail.token);
    await signInWithCode(secondPhone.session, mail.to, mail.code);

    expect(result.status).toBe('currentAccount');
    expect(getState(secondPhone).status).toBe('keyRestore');
  });

  it('reports success again for the link that has just signed in', async () => {
    const phone = await createSignedOutPhone();
    const { token } = await requestMail(phone);
    await openSignInLink(phone.session, token);

    expect(await openSignInLink(phone.session, token)).toEqual({ status: 'signedIn' });
  });

  it('rejects a used link after a sign-out', async () => {
    const phone = await createSignedOutPhone();
    const { token } = await requestMail(phone);
    await openSignInLink(phone.session, token);
    await signOut(phone.session);

    await expect(openSignInLink(phone.session, token)).rejects.toMatchObject({
      code: 'link_expired',
    });
  });

  it('rejects an expired link', async () => {
    const phone = await createSignedOutPhone();
    const { token } = await requestMail(phone);
    await phone.devApi.sendRequest('POST', '/sign-in-requests/expire', { email: phone.email });

    await expect(openSignInLink(phone.session, token)).rejects.toMatchObject({
      code: 'link_expired',
    });
  });

  it.each([0, 20, 600])('rejects a token of %d characters without a request', async (length) => {
    const phone = await createSignedOutPhone();

    await expect(openSignInLink(phone.session, 'a'.repeat(length))).rejects.toMatchObject({
      code: 'link_expired',
    });
    expect(phone.network.requestLog).toEqual([]);
  });
});

describe('signInWithToken', () => {
  it('sends one verification for 20 concurrent calls', async () => {
    const phone = await createSignedOutPhone();
    const { token } = await requestMail(phone);

    await Promise.all(Array.from({ length: 20 }, () => signInWithToken(phone.session, token)));

    expect(countVerifications(phone)).toBe(1);
  });

  it('can be retried after a network error', async () => {
    const phone = await createSignedOutPhone();
    const { token } = await requestMail(phone);
    phone.network.setIsOnline(false);
    await expect(signInWithToken(phone.session, token)).rejects.toMatchObject({
      code: 'network_error',
    });

    phone.network.setIsOnline(true);
    await signInWithToken(phone.session, token);

    expect(getState(phone).status).toBe('keySetup');
  });

  it("revokes the previous account's session", async () => {
    const phone = await createPhone();
    const { token } = await requestMail(await createSignedOutPhone());

    await signInWithToken(phone.session, token);

    expect(await isSessionValid(phone)).toBe(false);
  });

  it("keeps the previous account's key for its next sign-in", async () => {
    const phone = await createPhone();
    const { token } = await requestMail(await createSignedOutPhone());
    await signInWithToken(phone.session, token);

    await deactivateAccount(phone.session);
    await signInByMail(phone);

    expect(getState(phone).status).toBe('ready');
  });
});

describe('signInWithCode', () => {
  it('ignores case and spaces', async () => {
    const phone = await createSignedOutPhone();
    const { code } = await requestMail(phone);

    await signInWithCode(phone.session, phone.email, ` ${[...code.toLowerCase()].join(' ')} `);

    expect(getState(phone).status).toBe('keySetup');
  });

  it('rejects a wrong code', async () => {
    const phone = await createSignedOutPhone();
    await requestMail(phone);

    await expect(signInWithCode(phone.session, phone.email, '0000 0000')).rejects.toMatchObject({
      code: 'code_invalid',
    });
    expect(getState(phone).status).toBe('awaitingMail');
  });

  it('uses no attempt for an incomplete code', async () => {
    const phone = await createSignedOutPhone();

    await expect(signInWithCode(phone.session, phone.email, 'ACDE FHJ')).rejects.toMatchObject({
      code: 'invalid_request',
    });
    expect(countVerifications(phone)).toBe(0);
  });
});
