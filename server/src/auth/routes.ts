import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { serializeUser, userSchema } from '../account/schemas.js';
import { sessions } from '../database/schema.js';
import { defineRoute } from '../http/route.js';
import { emailSchema } from './schemas.js';
import { sendSignInLink, verifySignInToken } from './signInLinks.js';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/link',
    summary: 'Send a sign-in link',
    access: 'public',
    body: z.object({ email: emailSchema }),
    errors: ['mail_unavailable'],
    handle: ({ body }, dependencies) => sendSignInLink(dependencies, body.email),
  }),

  defineRoute({
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in token for a session',
    access: 'public',
    body: z.object({ token: z.string().max(256) }),
    response: z.object({ sessionToken: z.string(), user: userSchema }),
    errors: ['link_expired'],
    async handle({ body }, dependencies) {
      const { sessionToken, user } = await verifySignInToken(dependencies, body.token);
      return { sessionToken, user: serializeUser(user) };
    },
  }),

  defineRoute({
    method: 'delete',
    path: '/auth/session',
    summary: 'End this session',
    access: 'session',
    async handle({ session }, { database }) {
      await database.delete(sessions).where(eq(sessions.tokenHash, session.tokenHash));
    },
  }),
];
