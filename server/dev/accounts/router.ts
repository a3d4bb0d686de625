import { Router } from 'express';
import { z } from 'zod';
import { serializeUser } from '../../src/account/schemas.js';
import { emailSchema } from '../../src/auth/schemas.js';
import { authenticateSession } from '../../src/auth/sessions.js';
import type { Dependencies } from '../../src/dependencies.js';
import { entitlementSchema, planSchema } from '../../src/entitlement/schemas.js';
import { createTestSession, setEntitlementStatus } from './testAccounts.js';

const sessionRequestSchema = z.object({ email: emailSchema });
const entitlementRequestSchema = z.object({
  status: entitlementSchema.shape.status,
  plan: planSchema.optional(),
});

export function createAccountsRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/sessions', async (request, response) => {
    const { email } = sessionRequestSchema.parse(request.body);
    const { sessionToken, user } = await createTestSession(dependencies, email);
    response.json({ sessionToken, user: serializeUser(user) });
  });

  router.put('/entitlement', async (request, response) => {
    const { user } = await authenticateSession(dependencies, request.headers.authorization);
    const { status, plan } = entitlementRequestSchema.parse(request.body);
    await setEntitlementStatus(dependencies, user.id, status, plan);
    response.status(204).end();
  });

  return router;
}
