import type { Client } from 'openapi-fetch';
import { readResponse, type ApiClient } from '@/services/api/client';
import type { Entitlement } from '@/services/api/types';
import type { Billing, Plan, PurchaseResult } from '@/services/billing/billing';
import { createServerBilling } from '@/services/billing/serverBilling';
import { AppError } from '@/services/errors';

export interface FakeBillingSettings {
  isBillingReachable: boolean;
  /** When false, the fake behaves as the production `Billing`, which only starts the trial. */
  canBillingCharge: boolean;
  purchaseOutcome: PurchaseResult | 'failed';
}

export const DEFAULT_BILLING_SETTINGS: FakeBillingSettings = {
  isBillingReachable: true,
  canBillingCharge: true,
  purchaseOutcome: 'purchased',
};

interface EntitlementChange {
  status: Entitlement['status'];
  plan?: Plan;
}

/** A route of the development server, which openapi.json does not describe. */
interface DevPaths {
  '/dev/entitlement': {
    put: {
      requestBody: { content: { 'application/json': EntitlementChange } };
      responses: { 204: { content?: never } };
    };
  };
}

export async function setServerEntitlement(api: ApiClient, body: EntitlementChange): Promise<void> {
  const devClient = api as unknown as Client<DevPaths>;
  await readResponse(devClient.PUT('/dev/entitlement', { body }));
}

/** Stands in for a store. The development server holds its entitlement, so the two always agree. */
export function createFakeBilling(api: ApiClient, getSettings: () => FakeBillingSettings): Billing {
  const serverBilling = createServerBilling(api);

  async function getEntitlement(): Promise<Entitlement> {
    if (!getSettings().isBillingReachable) {
      throw new AppError('network_error', 'isBillingReachable is false');
    }
    return serverBilling.getEntitlement();
  }

  return {
    get canCharge() {
      return getSettings().canBillingCharge;
    },
    getEntitlement,
    restore: getEntitlement,
    manage: serverBilling.manage,
    async purchase(plan) {
      const { status } = await getEntitlement();
      const { canBillingCharge, purchaseOutcome } = getSettings();
      if (purchaseOutcome === 'failed')
        throw new AppError('internal_error', 'purchaseOutcome is "failed"');
      if (purchaseOutcome !== 'purchased') return purchaseOutcome;
      if (status === 'none' || !canBillingCharge) return serverBilling.purchase(plan);
      await setServerEntitlement(api, { status: 'active', plan });
      return 'purchased';
    },
  };
}
