import { z } from 'zod';
import { ENTITLEMENT_STATUSES, PLANS } from '../database/schema.js';
import { dateTimeSchema } from '../http/schemas.js';

export const planSchema = z.enum(PLANS);

export const entitlementSchema = z
  .object({
    status: z.enum(['none', ...ENTITLEMENT_STATUSES]).describe('`none` until the trial starts'),
    plan: planSchema.nullable(),
    expiresAt: dateTimeSchema.nullable(),
  })
  .meta({ id: 'Entitlement' });

export type Plan = z.output<typeof planSchema>;
export type Entitlement = z.output<typeof entitlementSchema>;
