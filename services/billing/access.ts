import { z } from 'zod';
import type { Entitlement } from '../api/types';
import { readLocalValue, writeLocalValue } from '../database/localValues';
import type { Clock } from '../dependencies';
import type { Journal, Store } from '../journal/types';

const MAX_CACHE_AGE_MS = 72 * 60 * 60 * 1000;

export interface Access {
  isEntitled: boolean;
  /** The last known entitlement; null if none was ever verified on this phone. */
  entitlement: Entitlement | null;
  verification: 'pending' | 'succeeded' | 'failed';
  /** Set when a user without an entitlement leaves the Paywall to read the journal. */
  isBrowsingReadOnly: boolean;
}

const CACHED_ENTITLEMENT = {
  key: 'entitlement',
  schema: z.object({
    entitlement: z.object({
      status: z.enum(['none', 'trial', 'active', 'grace', 'expired']),
      plan: z.enum(['monthly', 'yearly']).nullable(),
      expiresAt: z.string().nullable(),
    }),
    lastVerifiedAt: z.number(),
  }),
};

function isLive({ status }: Entitlement): boolean {
  return status !== 'none' && status !== 'expired';
}

export async function readCachedAccess(store: Store, clock: Clock): Promise<Access> {
  const cache = await readLocalValue(store, CACHED_ENTITLEMENT);
  const cacheAgeMs = clock.getCurrentTime().getTime() - (cache?.lastVerifiedAt ?? 0);
  return {
    isEntitled: cache !== null && isLive(cache.entitlement) && cacheAgeMs < MAX_CACHE_AGE_MS,
    entitlement: cache?.entitlement ?? null,
    verification: 'pending',
    isBrowsingReadOnly: false,
  };
}

/** Asks `Billing` for the entitlement. When it cannot answer, the cache decides. */
export async function verifyAccess(journal: Journal): Promise<void> {
  let entitlement: Entitlement;
  try {
    entitlement = await journal.billing.getEntitlement();
  } catch {
    journal.access.setState({ verification: 'failed' });
    return;
  }
  journal.access.setState({
    entitlement,
    isEntitled: isLive(entitlement),
    verification: 'succeeded',
  });
  const lastVerifiedAt = journal.dependencies.clock.getCurrentTime().getTime();
  await journal.runTransaction((transaction) =>
    writeLocalValue(transaction, CACHED_ENTITLEMENT, { entitlement, lastVerifiedAt }),
  );
}
