import { describe, expect, it } from 'vitest';
import { createPhone, createSignedOutPhone } from '@/test/phones';
import { expireSession, getState, requestMail, signInByMail } from '@/test/signIn';
import { openSignInLink } from './signIn';
import {
  cancelSignInRequest,
  getRemainingCooldownSeconds,
  requestSignInLink,
} from './signInRequest';

function setClock(phone, timeSeconds) {
  phone.dependencies.clock.getCurrentTime = () => new Date(timeSeconds * 1000);
}

function getCooldownSeconds(phone) {
  return getRemainingCooldownSeconds(getState(phone).request, phone.dependencies.clock);
}

describe('requestSignInLink', () => {
  it.each(['', 'ana', 'ana@example', 'ana@example.com, bo@example.com', 'a..b@example.com'])(
    'rejects the address "%s"',
    async (email) => {
      const phone = await createSignedOutPhone();

      await expect(requestSignInLink(phone.session, email)).rejects.toMatchObject({
        code: 'invalid_request',
      });
    },
  );

  it('stays signed out when the server is unreachable', async () => {
    const phone = await createSignedOutPhone();
    await phone.restart();
    phone.network.setIsOnline(false);

    await expect(requestMail(phone)).rejects.toMatchObject({ code: 'network_error' });

    expect(getState(phone).status).toBe('signedOut');
  });

  it('gives two spellings of an address one account', async () => {
    const firstPhone = await createPhone();
    const phone = await createSignedOutPhone();

    await signInByMail(phone, ` ${firstPhone.email.toUpperCase()} `);

    expect(getState(phone).account.user.id).toBe(firstPhone.journal.keys.userId);
  });

  it('signs in without confirmation when the keyboard has curled an apostrophe', async () => {
    const phone = await createSignedOutPhone();
    await requestSignInLink(phone.session, `o’${phone.email}`);
    const [mail] = await phone.devApi.listMails(`o'${phone.email}`);

    expect(await openSignInLink(phone.session, mail.token)).toEqual({ status: 'signedIn' });
  });

  it('gives two spellings of an address one cooldown', async () => {
    const phone = await createSignedOutPhone();
    await requestMail(phone);

    await requestSignInLink(phone.session, ` ${phone.email.toUpperCase()} `);

    expect(getState(phone).request).toMatchObject({ email: phone.email, isRateLimited: true });
    expect(await phone.devApi.listMails(phone.email)).toHaveLength(1);
  });

  it("accepts the link of someone else's request while the address is rate limited", async () => {
    const phone = await createSignedOutPhone();
    const { token } = await requestMail(await createSignedOutPhone(), phone.email);

    await requestSignInLink(phone.session, phone.email);

    expect(await openSignInLink(phone.session, token)).toEqual({ status: 'signedIn' });
  });

  it('stays signed in when a link is opened during a resend', async () => {
    const phone = await createSignedOutPhone();
    const { token } = await requestMail(phone);
    phone.network.interceptor = async (request, forwardRequest) => {
      if (request.url.endsWith('/auth/link')) await openSignInLink(phone.session, token);
      return forwardRequest();
    };

    await requestSignInLink(phone.session, phone.email);

    expect(getState(phone).status).toBe('keySetup');
  });

  it('returns to the address form at a launch after the link has expired', async () => {
    const phone = await createSignedOutPhone();
    await requestMail(phone);

    phone.dependencies.clock.advanceTime(60 * 60_000);
    await phone.restart();

    expect(getState(phone)).toEqual({ status: 'signedOut', lastEmail: phone.email });
  });
});

describe('cancelSignInRequest', () => {
  it('still reports an expired session', async () => {
    const phone = await createPhone();
    await expireSession(phone);
    await requestMail(phone);

    await cancelSignInRequest(phone.session, getState(phone).request);

    expect(getState(phone).hasSessionExpired).toBe(true);
  });

  it('lets a mistyped address be corrected at once', async () => {
    const phone = await createSignedOutPhone();
    await requestMail(phone, `typo-${phone.email}`);

    await cancelSignInRequest(phone.session, getState(phone).request);
    expect(getState(phone)).toMatchObject({
      status: 'signedOut',
      lastEmail: `typo-${phone.email}`,
    });
    await requestSignInLink(phone.session, phone.email);

    expect(await phone.devApi.listMails(phone.email)).toHaveLength(1);
  });
});

describe('getRemainingCooldownSeconds', () => {
  it.each([
    [0, 60],
    [20.5, 40],
    [60, 0],
    [-3600, 0],
  ])('after a restart %d seconds after the request, returns %d', async (ageSeconds, expected) => {
    const phone = await createSignedOutPhone();
    setClock(phone, 0);
    await requestMail(phone);

    setClock(phone, ageSeconds);
    await phone.restart();

    expect(getCooldownSeconds(phone)).toBe(expected);
  });

  it('follows Retry-After', async () => {
    const phone = await createSignedOutPhone();
    setClock(phone, 0);
    phone.network.interceptor = async () =>
      Response.json({ code: 'rate_limited' }, { status: 429, headers: { 'Retry-After': '1800' } });

    await requestSignInLink(phone.session, phone.email);

    expect(getCooldownSeconds(phone)).toBe(1800);
  });
});
