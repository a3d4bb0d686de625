import { readResponse, type ApiClient } from '../api/client';
import type { Entitlement } from '../api/types';
import { getErrorCode } from '../errors';
import type { Billing } from './billing';

/** Billing without a store: it starts the trial, and the operator grants any further access. */
export function createServerBilling(api: ApiClient): Billing {
  const getEntitlement = (): Promise<Entitlement> => readResponse(api.GET('/entitlement'));
  return {
    canCharge: false,
    getEntitlement,
    restore: getEntitlement,
    manage: async () => 'unavailable',
    async purchase(plan) {
      try {
        await readResponse(api.POST('/entitlement/trial', { body: { plan } }));
        return 'purchased';
      } catch (error) {
        if (getErrorCode(error) === 'trial_used') return 'unavailable';
        throw error;
      }
    },
  };
}
