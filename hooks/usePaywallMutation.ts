import type { UseMutationResult } from '@tanstack/react-query';
import { verifyAccess } from '@/services/billing/access';
import type { Plan, PurchaseResult } from '@/services/billing/billing';
import { purchasePlan, restorePurchases, type RestoreResult } from '@/services/billing/purchases';
import type { Journal } from '@/services/journal/types';
import { useJournalMutation } from './useJournalQuery';

type PaywallAction = { type: 'purchase'; plan: Plan } | { type: 'restore' | 'verify' };
export type PaywallResult = PurchaseResult | RestoreResult | 'verified' | 'stillUnverified';
export type PaywallMutation = UseMutationResult<PaywallResult, Error, PaywallAction>;

/** One mutation for all actions, so that each replaces the result of the one before. */
export function usePaywallMutation(): PaywallMutation {
  return useJournalMutation(runAction);
}

async function runAction(journal: Journal, action: PaywallAction): Promise<PaywallResult> {
  if (action.type === 'purchase') return purchasePlan(journal, action.plan);
  if (action.type === 'restore') return restorePurchases(journal);
  await verifyAccess(journal);
  return journal.access.getState().verification === 'failed' ? 'stillUnverified' : 'verified';
}
