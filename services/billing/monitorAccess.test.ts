import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createPhone } from '@/test/phones';
import { verifyAccess } from './access';
import { monitorAccess } from './monitorAccess';

const MINUTE_MS = 60_000;

function runMonitor(phone, durationMs) {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval', 'setTimeout', 'clearTimeout'] });
  const stopMonitor = monitorAccess(phone.journal);
  vi.advanceTimersByTime(durationMs);
  stopMonitor();
  vi.useRealTimers();
}

function expectAccess(phone, expected) {
  return expect
    .poll(() => phone.journal.access.getState(), { timeout: 30_000 })
    .toMatchObject(expected);
}

afterEach(() => vi.useRealTimers());

describe('monitorAccess', () => {
  it('ends access when the server answers 402', async () => {
    const phone = await createPhone();
    const stopMonitor = monitorAccess(phone.journal);
    await phone.devApi.setEntitlementStatus(phone.sessionToken, 'expired');

    await phone.addPage('Walked to the river.');

    await expectAccess(phone, { isEntitled: false, verification: 'succeeded' });
    stopMonitor();
  });

  it('ends access when the cache expires while the app is open and offline', async () => {
    const phone = await createPhone('active');
    phone.network.setIsOnline(false);
    phone.dependencies.clock.advanceTime(hoursToMilliseconds(72));

    runMonitor(phone, MINUTE_MS);

    await expectAccess(phone, { isEntitled: false, verification: 'failed' });
  });

  it.each([
    ['does not verify a recent entitlement before expiresAt', 1, 0],
    ['verifies once expiresAt has passed', 11, 1],
  ])('%s', async (_title, elapsedMinutes, expectedCallCount) => {
    const phone = await createPhone();
    const { access, billing, dependencies } = phone.journal;
    const expiresAtMs = Date.parse(access.getState().entitlement.expiresAt);
    dependencies.clock.setTime(new Date(expiresAtMs - 10 * MINUTE_MS));
    await verifyAccess(phone.journal);
    const getEntitlement = vi.spyOn(billing, 'getEntitlement').mockRejectedValue(new Error());
    dependencies.clock.advanceTime(elapsedMinutes * MINUTE_MS);

    runMonitor(phone, MINUTE_MS);

    expect(getEntitlement).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('retries a failed verification every minute', async () => {
    const phone = await createPhone();
    const getEntitlement = vi
      .spyOn(phone.journal.billing, 'getEntitlement')
      .mockRejectedValue(new Error());
    await verifyAccess(phone.journal);

    runMonitor(phone, 2 * MINUTE_MS);

    expect(getEntitlement).toHaveBeenCalledTimes(3);
  });

  it('stops waiting for the first verification after 8 seconds', async () => {
    const phone = await createPhone('none');
    await phone.restart();

    runMonitor(phone, 8_000);

    expect(phone.journal.access.getState().verification).toBe('failed');
  });
});
