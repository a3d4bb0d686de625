import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { describe, expect, it, vi } from 'vitest';
import { createPhone } from '@/test/phones';
import { getAppPhase } from '../auth/appPhase';
import { readPage } from '../pages/pageViews';
import { startReadOnlyBrowsing, verifyAccess } from './access';

const EXPIRED_ENTITLEMENT = { status: 'expired', plan: 'yearly', expiresAt: null };

async function launchOffline(phone, elapsedHours) {
  phone.network.setIsOnline(false);
  phone.dependencies.clock.advanceTime(hoursToMilliseconds(elapsedHours));
  await phone.restart();
  await verifyAccess(phone.journal);
}

async function changeStatus(phone, status) {
  await phone.devApi.setEntitlementStatus(phone.sessionToken, status);
  await phone.synchronize();
}

/** Starts a verification whose read of the entitlement is settled by the test. */
function startSlowVerification({ journal }) {
  const read = {};
  vi.spyOn(journal.billing, 'getEntitlement').mockReturnValueOnce(
    new Promise((resolve, reject) => Object.assign(read, { resolve, reject })),
  );
  return { ...read, completion: verifyAccess(journal) };
}

function getPhase(phone) {
  return getAppPhase('ready', phone.journal.access.getState());
}

describe('the cached entitlement', () => {
  it('grants access at launch before any verification', async () => {
    const phone = await createPhone('active');

    await phone.restart();

    expect(phone.journal.access.getState()).toMatchObject({
      isEntitled: true,
      verification: 'pending',
    });
  });

  it.each([
    [10, 'entitled'],
    [71.9, 'entitled'],
    [72, 'paywall'],
  ])('leads an offline launch after %d hours to the phase %s', async (elapsedHours, phase) => {
    const phone = await createPhone('active');

    await launchOffline(phone, elapsedHours);

    expect(getPhase(phone)).toBe(phase);
  });

  it.each([
    [70, -60],
    [80, -75],
    [0, -24],
    [72.01, -0.05],
  ])(
    'grants nothing after %d hours and a clock change of %d hours',
    async (elapsedHours, changeHours) => {
      const phone = await createPhone('active');
      await launchOffline(phone, elapsedHours);

      await launchOffline(phone, changeHours);

      expect(getPhase(phone)).toBe('paywall');
    },
  );

  it('tolerates a clock correction of one minute', async () => {
    const phone = await createPhone('active');

    await launchOffline(phone, -1 / 60);

    expect(getPhase(phone)).toBe('entitled');
  });

  it('is replaced by a successful verification after the clock was set back', async () => {
    const phone = await createPhone('active');
    await launchOffline(phone, -24);

    phone.network.setIsOnline(true);
    await verifyAccess(phone.journal);

    expect(getPhase(phone)).toBe('entitled');
  });
});

describe('verifyAccess', () => {
  it.each([
    ['none', 'paywall'],
    ['trial', 'entitled'],
    ['active', 'entitled'],
    ['grace', 'entitled'],
    ['expired', 'paywall'],
  ])('maps the status %s to the phase %s', async (status, phase) => {
    expect(getPhase(await createPhone(status))).toBe(phase);
  });

  it('returns to the Paywall on a second lapse', async () => {
    const phone = await createPhone('expired');
    startReadOnlyBrowsing(phone.journal);
    await changeStatus(phone, 'active');

    await changeStatus(phone, 'expired');

    expect(getPhase(phone)).toBe('paywall');
  });

  it('does not interrupt read-only browsing', async () => {
    const phone = await createPhone('expired');
    startReadOnlyBrowsing(phone.journal);

    await verifyAccess(phone.journal);

    expect(getPhase(phone)).toBe('readOnly');
  });

  it('resumes a page that waited through a lapse', async () => {
    const phone = await createPhone();
    await phone.devApi.setEntitlementStatus(phone.sessionToken, 'expired');
    const pageId = await phone.addPage('Walked to the river.');
    await phone.synchronize();

    await changeStatus(phone, 'active');

    expect(await readPage(phone.journal, pageId)).toMatchObject({ status: 'done' });
  });

  it('discards an entitlement that arrives after a newer one', async () => {
    const phone = await createPhone('active');
    const slowVerification = startSlowVerification(phone);
    await verifyAccess(phone.journal);

    slowVerification.resolve(EXPIRED_ENTITLEMENT);
    await slowVerification.completion;

    expect(getPhase(phone)).toBe('entitled');
  });

  it('discards a failure that arrives after a newer success', async () => {
    const phone = await createPhone('none');
    const slowVerification = startSlowVerification(phone);
    await verifyAccess(phone.journal);

    slowVerification.reject(new Error('Timeout'));
    await slowVerification.completion;

    expect(phone.journal.access.getState().verification).toBe('succeeded');
  });

  it('resolves when the journal closes during the request', async () => {
    const phone = await createPhone();
    const slowVerification = startSlowVerification(phone);
    await phone.close();

    slowVerification.resolve(EXPIRED_ENTITLEMENT);

    await expect(slowVerification.completion).resolves.toBeUndefined();
  });
});
