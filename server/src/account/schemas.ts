import { z } from 'zod';
import type { UserRow } from '../database/schema.js';
import { dateTimeSchema, idSchema, languageListSchema } from '../http/schemas.js';

export const settingsSchema = z.object({
  languages: languageListSchema,
  dayStartHour: z.int().min(0).max(23),
  timezone: z.string().regex(/^[\w+:/-]{1,64}$/),
});

export const keyCheckSchema = z.base64().min(1).max(1024);

export const userSchema = settingsSchema
  .extend({
    id: idSchema,
    email: z.string(),
    createdAt: dateTimeSchema,
    keyCheck: keyCheckSchema.nullable(),
  })
  .meta({ id: 'User' });

export function serializeUser(user: UserRow): z.output<typeof userSchema> {
  const { id, email, languages, dayStartHour, timezone, keyCheck } = user;
  const createdAt = user.createdAt.toISOString();
  return { id, email, createdAt, languages, dayStartHour, timezone, keyCheck };
}
