import type { Entitlement } from '../api/types';
import { readLocalValue, writeLocalValue } from '../database/localValues';
import type { Clock } from '../dependencies';
import type { Journal, Store } from '../journal/types';
import { ENTITLEMENT_CACHE, grantsAccess, isLive, type EntitlementCache } from './entitlementCache';

export interface Access {
  isEntitled: boolean;
  /** The last known entitlement; null if none was ever verified on this phone. */
  entitlement: Entitlement | null;
  /** `failed` means that the entitlement is unknown, never that there is none. */
  verification: 'pending' | 'succeeded' | 'failed';
  /** Set when a user without an entitlement leaves the Paywall to read the journal. */
  isBrowsingReadOnly: boolean;
  cache: EntitlementCache | null;
}

let verificationCount = 0;
/** The sequence number of each journal's latest successful verification. */
const appliedSequenceNumbers = new WeakMap<Journal, number>();

export async function readCachedAccess(store: Store, clock: Clock): Promise<Access> {
  const cache = await readLocalValue(store, ENTITLEMENT_CACHE);
  return { ...deriveAccess(cache, clock), verification: 'pending', isBrowsingReadOnly: false };
}

/**
 * Asks `Billing` for the entitlement. When it cannot answer, the cache decides. Never rejects.
 * The result is discarded when a call that started later has already succeeded.
 */
export async function verifyAccess(journal: Journal): Promise<void> {
  const sequenceNumber = ++verificationCount;
  const [result] = await Promise.allSettled([journal.billing.getEntitlement()]);
  if (sequenceNumber < (appliedSequenceNumbers.get(journal) ?? 0)) return;
  if (result.status === 'rejected') return recordFailedVerification(journal);

  appliedSequenceNumbers.set(journal, sequenceNumber);
  await recordEntitlement(journal, result.value);
}

export function recordFailedVerification(journal: Journal): Promise<void> {
  const { cache } = journal.access.getState();
  const currentTimeMs = journal.dependencies.clock.getCurrentTime().getTime();
  const checkedCache = cache && {
    ...cache,
    lastCheckedAt: Math.max(cache.lastCheckedAt, currentTimeMs),
  };
  return updateAccess(journal, checkedCache, 'failed');
}

export function startReadOnlyBrowsing(journal: Journal): void {
  journal.access.setState({ isBrowsingReadOnly: true });
}

function recordEntitlement(journal: Journal, entitlement: Entitlement): Promise<void> {
  const previousCache = journal.access.getState().cache;
  const currentTimeMs = journal.dependencies.clock.getCurrentTime().getTime();
  const wasLastAccessTrial = isLive(entitlement)
    ? entitlement.status === 'trial'
    : (previousCache?.wasLastAccessTrial ?? false);
  const cache = {
    entitlement,
    wasLastAccessTrial,
    lastVerifiedAt: currentTimeMs,
    lastCheckedAt: currentTimeMs,
  };
  return updateAccess(journal, cache, 'succeeded');
}

async function updateAccess(
  journal: Journal,
  cache: EntitlementCache | null,
  verification: Access['verification'],
): Promise<void> {
  const access = deriveAccess(cache, journal.dependencies.clock);
  journal.access.setState(({ isBrowsingReadOnly }) => ({
    ...access,
    verification,
    // Cleared while entitled, so that the next lapse leads to the Paywall again.
    isBrowsingReadOnly: isBrowsingReadOnly && !access.isEntitled,
  }));
  // The write fails on a closed journal or a full disk. The next launch then has the older cache.
  await journal
    .runTransaction((transaction) => writeLocalValue(transaction, ENTITLEMENT_CACHE, cache))
    .catch(() => undefined);
}

function deriveAccess(
  cache: EntitlementCache | null,
  clock: Clock,
): Pick<Access, 'isEntitled' | 'entitlement' | 'cache'> {
  const isEntitled = grantsAccess(cache, clock.getCurrentTime().getTime());
  return { isEntitled, entitlement: cache?.entitlement ?? null, cache };
}
