import type { Entitlement } from '../api/types';

export type Plan = NonNullable<Entitlement['plan']>;
export type PurchaseResult = 'purchased' | 'cancelled' | 'unavailable';

/** Each function rejects when the billing service cannot be reached. */
export interface Billing {
  /** Whether a purchase leads to a charge. */
  canCharge: boolean;
  getEntitlement(): Promise<Entitlement>;
  purchase(plan: Plan): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  manage(): Promise<'opened' | 'unavailable'>;
}
