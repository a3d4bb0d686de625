import type { Journal } from '../journal/types';
import { verifyAccess, type Access } from './access';
import type { Plan, PurchaseResult } from './billing';
import { isLive } from './entitlementCache';

export type PaywallReason = 'new' | 'trialUsed' | 'lapsed' | 'unverified';
export type RestoreResult = 'restored' | 'nothingToRestore';

/** Why a user without access sees the Paywall. */
export function getPaywallReason({ verification, cache }: Access): PaywallReason {
  if (verification !== 'succeeded' || !cache) return 'unverified';
  if (cache.entitlement.status === 'none') return 'new';
  return cache.wasLastAccessTrial ? 'trialUsed' : 'lapsed';
}

export async function purchasePlan(journal: Journal, plan: Plan): Promise<PurchaseResult> {
  const result = await journal.billing.purchase(plan);
  // After `unavailable` too: the account may have gained access on another phone.
  if (result !== 'cancelled') await verifyAccess(journal);
  return result;
}

export async function restorePurchases(journal: Journal): Promise<RestoreResult> {
  const entitlement = await journal.billing.restore();
  await verifyAccess(journal);
  return isLive(entitlement) ? 'restored' : 'nothingToRestore';
}
