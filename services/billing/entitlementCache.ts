import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { z } from 'zod';
import type { Entitlement } from '../api/types';

const MAX_CACHE_AGE_MS = hoursToMilliseconds(72);
/** A phone corrects its own clock by less than this. */
const CLOCK_TOLERANCE_MS = minutesToMilliseconds(5);

const cacheSchema = z.object({
  entitlement: z.object({
    status: z.enum(['none', 'trial', 'active', 'grace', 'expired']),
    plan: z.enum(['monthly', 'yearly']).nullable(),
    expiresAt: z.string().nullable(),
  }),
  wasLastAccessTrial: z.boolean(),
  /** Unix time in milliseconds, on the phone's clock. */
  lastVerifiedAt: z.number(),
  /** The latest time that the phone's clock has shown at a verification since `lastVerifiedAt`. */
  lastCheckedAt: z.number(),
});

export type EntitlementCache = z.output<typeof cacheSchema>;

export const ENTITLEMENT_CACHE = { key: 'entitlement', schema: cacheSchema };

export function isLive({ status }: Entitlement): boolean {
  return status !== 'none' && status !== 'expired';
}

/**
 * `expiresAt` is ignored, because the subscription may have been renewed since. After the clock is
 * set back the age of the cache is unknown, so it grants nothing.
 */
export function grantsAccess(cache: EntitlementCache | null, currentTimeMs: number): boolean {
  if (!cache || !isLive(cache.entitlement)) return false;
  if (currentTimeMs < cache.lastCheckedAt - CLOCK_TOLERANCE_MS) return false;
  return Math.max(currentTimeMs, cache.lastCheckedAt) - cache.lastVerifiedAt < MAX_CACHE_AGE_MS;
}
