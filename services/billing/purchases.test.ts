import { describe, expect, it } from 'vitest';
import { createPhone } from '@/test/phones';
import { verifyAccess } from './access';
import { getPaywallReason, purchasePlan, restorePurchases } from './purchases';

describe('getPaywallReason', () => {
  it.each([
    ['none', 'none', 'new'],
    ['trial', 'expired', 'trialUsed'],
    ['active', 'expired', 'lapsed'],
  ])('maps the status %s followed by %s to %s', async (firstStatus, secondStatus, reason) => {
    const phone = await createPhone(firstStatus);
    await phone.devApi.setEntitlementStatus(phone.sessionToken, secondStatus);
    await phone.restart();

    await verifyAccess(phone.journal);

    expect(getPaywallReason(phone.journal.access.getState())).toBe(reason);
  });

  it.each(['none', 'expired'])(
    'is unverified after a failed read, with the cached status %s',
    async (status) => {
      const phone = await createPhone(status);
      phone.network.setIsOnline(false);

      await verifyAccess(phone.journal);

      expect(getPaywallReason(phone.journal.access.getState())).toBe('unverified');
    },
  );
});

describe('purchasePlan', () => {
  it('starts the trial on the chosen plan', async () => {
    const { journal } = await createPhone('none');

    await purchasePlan(journal, 'monthly');

    expect(journal.access.getState()).toMatchObject({
      isEntitled: true,
      entitlement: { status: 'trial', plan: 'monthly' },
    });
  });

  it('is unavailable after the trial', async () => {
    const { journal } = await createPhone('expired');

    expect(await purchasePlan(journal, 'yearly')).toBe('unavailable');
  });
});

describe('restorePurchases', () => {
  it('picks up access that was granted on the server', async () => {
    const phone = await createPhone('expired');
    await phone.devApi.setEntitlementStatus(phone.sessionToken, 'active');

    await restorePurchases(phone.journal);

    expect(phone.journal.access.getState().isEntitled).toBe(true);
  });

  it('finds nothing to restore for an expired entitlement', async () => {
    const { journal } = await createPhone('expired');

    expect(await restorePurchases(journal)).toBe('nothingToRestore');
  });

  it('rejects when offline', async () => {
    const phone = await createPhone('expired');
    phone.network.setIsOnline(false);

    await expect(restorePurchases(phone.journal)).rejects.toMatchObject({ code: 'network_error' });
  });
});
