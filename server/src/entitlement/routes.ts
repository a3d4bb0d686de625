import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { getEntitlement, startTrial } from './entitlements.js';
import { entitlementSchema, planSchema } from './schemas.js';

export const entitlementRoutes = [
  defineRoute({
    method: 'get',
    path: '/entitlement',
    summary: 'Get the entitlement',
    access: 'session',
    response: entitlementSchema,
    handle: ({ session }, dependencies) => getEntitlement(dependencies, session.user.id),
  }),

  defineRoute({
    method: 'post',
    path: '/entitlement/trial',
    summary: "Start the account's one trial",
    access: 'session',
    body: z.object({ plan: planSchema }),
    response: entitlementSchema,
    errors: ['trial_used'],
    handle: ({ session, body }, dependencies) =>
      startTrial(dependencies, session.user.id, body.plan),
  }),
];
