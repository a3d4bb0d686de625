import { eq } from 'drizzle-orm';
import { entitlements } from '../database/schema.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import type { Entitlement, Plan } from './schemas.js';

const TRIAL_DURATION_MS = 14 * 24 * 60 * 60 * 1000;

type EntitlementDependencies = Pick<Dependencies, 'database' | 'getCurrentTime'>;

export async function getEntitlement(
  { database, getCurrentTime }: EntitlementDependencies,
  userId: string,
): Promise<Entitlement> {
  const [row] = await database.select().from(entitlements).where(eq(entitlements.userId, userId));
  if (!row) return { status: 'none', plan: null, expiresAt: null };
  const status = row.expiresAt > getCurrentTime() ? row.status : 'expired';
  return { status, plan: row.plan, expiresAt: row.expiresAt.toISOString() };
}

/** The single entry point for granting or ending access outside the trial. */
export async function setEntitlement(
  { database }: EntitlementDependencies,
  entitlement: typeof entitlements.$inferInsert,
): Promise<void> {
  await database
    .insert(entitlements)
    .values(entitlement)
    .onConflictDoUpdate({ target: entitlements.userId, set: entitlement });
}

/** Repeating the call during the trial returns the running trial unchanged. */
export async function startTrial(
  dependencies: EntitlementDependencies,
  userId: string,
  plan: Plan,
): Promise<Entitlement> {
  const expiresAt = new Date(dependencies.getCurrentTime().getTime() + TRIAL_DURATION_MS);
  await dependencies.database
    .insert(entitlements)
    .values({ userId, status: 'trial', plan, expiresAt })
    .onConflictDoNothing();

  const entitlement = await getEntitlement(dependencies, userId);
  if (entitlement.status !== 'trial') {
    throw new ApiError('trial_used', 'The account has already had its trial');
  }
  return entitlement;
}

export async function assertEntitled(
  dependencies: EntitlementDependencies,
  userId: string,
): Promise<void> {
  const { status } = await getEntitlement(dependencies, userId);
  if (status === 'none' || status === 'expired') {
    throw new ApiError('entitlement_required', `The entitlement status is ${status}`);
  }
}
