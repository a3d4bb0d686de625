import { eq, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../database/preparedQuery.js';
import { entitlements } from '../database/schema.js';
import type { Dependencies } from '../dependencies.js';
import { DAY_MS } from '../durations.js';
import { ApiError } from '../http/errors.js';
import type { Entitlement, Plan } from './schemas.js';

const TRIAL_DURATION_MS = 14 * DAY_MS;

type EntitlementDependencies = Pick<Dependencies, 'database' | 'getCurrentTime'>;

const getEntitlementQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(entitlements)
    .where(eq(entitlements.userId, sql.placeholder('userId')))
    .prepare('select_entitlement'),
);

export async function getEntitlement(
  { database, getCurrentTime }: EntitlementDependencies,
  userId: string,
): Promise<Entitlement> {
  const [row] = await getEntitlementQuery(database).execute({ userId });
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

/** Adds `dayCount` days to the remaining access, or starts them now if there is none. */
export async function extendEntitlement(
  dependencies: EntitlementDependencies,
  userId: string,
  dayCount: number,
): Promise<void> {
  const { status, plan, expiresAt } = await getEntitlement(dependencies, userId);
  const startTime =
    expiresAt && status !== 'expired' ? new Date(expiresAt) : dependencies.getCurrentTime();
  await setEntitlement(dependencies, {
    userId,
    status: 'active',
    plan: plan ?? 'monthly',
    expiresAt: new Date(startTime.getTime() + dayCount * DAY_MS),
  });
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
