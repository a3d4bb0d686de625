import { eq } from 'drizzle-orm';
import { createSession, type NewSession } from '../../src/auth/sessions.js';
import { entitlements } from '../../src/database/schema.js';
import type { Dependencies } from '../../src/dependencies.js';
import { DAY_MS } from '../../src/durations.js';
import { setEntitlement } from '../../src/entitlement/entitlements.js';
import type { Entitlement, Plan } from '../../src/entitlement/schemas.js';

const REMAINING_DAYS_BY_STATUS = { trial: 14, active: 30, grace: 3, expired: -1 };

/** Signs `email` in without a mail. */
export function createTestSession(dependencies: Dependencies, email: string): Promise<NewSession> {
  return dependencies.database.transaction((transaction) =>
    createSession(transaction, email, dependencies.getCurrentTime()),
  );
}

export async function setEntitlementStatus(
  dependencies: Dependencies,
  userId: string,
  status: Entitlement['status'],
  plan: Plan = 'yearly',
): Promise<void> {
  if (status === 'none') {
    await dependencies.database.delete(entitlements).where(eq(entitlements.userId, userId));
    return;
  }
  const remainingMs = REMAINING_DAYS_BY_STATUS[status] * DAY_MS;
  const expiresAt = new Date(dependencies.getCurrentTime().getTime() + remainingMs);
  await setEntitlement(dependencies, { userId, status, plan, expiresAt });
}
