import { eq, inArray } from 'drizzle-orm';
import { Router } from 'express';
import { z } from 'zod';
import { serializeUser } from '../../src/account/schemas.js';
import { emailSchema } from '../../src/auth/schemas.js';
import { authenticateSession } from '../../src/auth/sessions.js';
import { rateLimits, sessions, signInRequests, users } from '../../src/database/schema.js';
import type { Dependencies } from '../../src/dependencies.js';
import { entitlementSchema, planSchema } from '../../src/entitlement/schemas.js';
import { expireCursors } from '../../src/sync/expireCursors.js';
import { createTestSession, setEntitlementStatus } from './testAccounts.js';

const emailRequestSchema = z.object({ email: emailSchema });
const entitlementRequestSchema = z.object({
  status: entitlementSchema.shape.status,
  plan: planSchema.optional(),
});

export function createAccountsRouter(dependencies: Dependencies): Router {
  const { database } = dependencies;
  const router = Router();

  router.post('/sessions', async (request, response) => {
    const { email } = emailRequestSchema.parse(request.body);
    const { sessionToken, user } = await createTestSession(dependencies, email);
    response.json({ sessionToken, user: serializeUser(user) });
  });

  router.post('/sessions/end', async (request, response) => {
    const { email } = emailRequestSchema.parse(request.body);
    const userIds = database.select({ id: users.id }).from(users).where(eq(users.email, email));
    await database.delete(sessions).where(inArray(sessions.userId, userIds));
    response.status(204).end();
  });

  router.post('/sign-in-requests/expire', async (request, response) => {
    const { email } = emailRequestSchema.parse(request.body);
    await database
      .update(signInRequests)
      .set({ expiresAt: dependencies.getCurrentTime() })
      .where(eq(signInRequests.email, email));
    response.status(204).end();
  });

  router.post('/rate-limits/reset', async (_request, response) => {
    await database.delete(rateLimits);
    response.status(204).end();
  });

  router.post('/cursors/expire', async (_request, response) => {
    await expireCursors(database, dependencies.getCurrentTime());
    response.status(204).end();
  });

  router.put('/entitlement', async (request, response) => {
    const { user } = await authenticateSession(dependencies, request.headers.authorization);
    const { status, plan } = entitlementRequestSchema.parse(request.body);
    await setEntitlementStatus(dependencies, user.id, status, plan);
    response.status(204).end();
  });

  return router;
}
