import { and, eq, isNull, or } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../database/schema.js';
import { ApiError } from '../http/errors.js';
import { defineRoute } from '../http/route.js';
import { deleteAccount } from './deleteAccount.js';
import { keyCheckSchema, serializeUser, settingsSchema, userSchema } from './schemas.js';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/account',
    summary: 'Get the user',
    access: 'session',
    response: userSchema,
    handle: ({ session }) => serializeUser(session.user),
  }),

  defineRoute({
    method: 'patch',
    path: '/account',
    summary: "Change the user's settings",
    access: 'session',
    body: settingsSchema.partial(),
    response: userSchema,
    async handle({ session: { user }, body }, { database }) {
      if (Object.keys(body).length > 0) {
        await database.update(users).set(body).where(eq(users.id, user.id));
      }
      return serializeUser({ ...user, ...body });
    },
  }),

  defineRoute({
    method: 'delete',
    path: '/account',
    summary: 'Delete the user with every page, record and session',
    access: 'session',
    handle: ({ session }, dependencies) => deleteAccount(dependencies, session),
  }),

  defineRoute({
    method: 'put',
    path: '/account/key-check',
    summary: 'Store the key check, once',
    access: 'session',
    body: z.object({ keyCheck: keyCheckSchema }),
    errors: ['key_check_exists'],
    async handle({ session, body: { keyCheck } }, { database }) {
      const isUnsetOrEqual = or(isNull(users.keyCheck), eq(users.keyCheck, keyCheck));
      const { rowCount } = await database
        .update(users)
        .set({ keyCheck })
        .where(and(eq(users.id, session.user.id), isUnsetOrEqual));
      if (rowCount === 0) throw new ApiError('key_check_exists', 'A different keyCheck is stored');
    },
  }),
];
