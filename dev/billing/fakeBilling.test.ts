import { describe, expect, it } from 'vitest';
import { createPhone } from '@/test/phones';
import { createFakeBilling, DEFAULT_BILLING_SETTINGS } from './fakeBilling';

function createBilling(phone, settings = {}) {
  return createFakeBilling(phone.journal.api, () => ({ ...DEFAULT_BILLING_SETTINGS, ...settings }));
}

describe('createFakeBilling', () => {
  it.each([
    ['none', {}, 'trial'],
    ['expired', {}, 'active'],
    ['expired', { purchaseOutcome: 'cancelled' }, 'expired'],
    ['expired', { canBillingCharge: false }, 'expired'],
  ])(
    'takes the server from %s, with the settings %j, to %s',
    async (status, settings, expectedStatus) => {
      const phone = await createPhone(status);

      await createBilling(phone, settings).purchase('monthly');

      expect((await phone.journal.billing.getEntitlement()).status).toBe(expectedStatus);
    },
  );

  it('rejects while it is unreachable', async () => {
    const billing = createBilling(await createPhone(), { isBillingReachable: false });

    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'network_error' });
  });
});
