import { z } from 'zod';
import { serializeUser, userSchema } from '../account/schemas.js';
import { defineRoute } from '../http/route.js';
import { requestSignIn } from './requestSignIn.js';
import { codeCredentialSchema, emailSchema, tokenCredentialSchema } from './schemas.js';
import { endOtherSessions, endSession } from './sessions.js';
import { runWithSignInLimits } from './signInLimits.js';
import { getTokenEmail, verifyCode, verifyToken } from './verifySignIn.js';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/link',
    summary: 'Send a sign-in link and code',
    access: 'public',
    body: z.object({ email: emailSchema }),
    errors: ['rate_limited', 'mail_unavailable'],
    handle: ({ body: { email }, clientAddress }, dependencies) =>
      runWithSignInLimits(dependencies, email, clientAddress, () =>
        requestSignIn(dependencies, email),
      ),
  }),

  defineRoute({
    method: 'post',
    path: '/auth/inspect',
    summary: 'Get the address of a sign-in token without consuming the token',
    access: 'public',
    body: tokenCredentialSchema,
    response: z.object({ email: z.string() }),
    errors: ['link_expired'],
    async handle({ body }, { database, getCurrentTime }) {
      return { email: await getTokenEmail(database, body.token, getCurrentTime()) };
    },
  }),

  defineRoute({
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in token, or an address and its code, for a session',
    access: 'public',
    body: z.union(
      [tokenCredentialSchema, codeCredentialSchema],
      'expected token, or email and code',
    ),
    response: z.object({ sessionToken: z.string(), user: userSchema }),
    errors: ['link_expired', 'code_invalid'],
    async handle({ body }, dependencies) {
      const { sessionToken, user } =
        'token' in body
          ? await verifyToken(dependencies, body.token)
          : await verifyCode(dependencies, body.email, body.code);
      return { sessionToken, user: serializeUser(user) };
    },
  }),

  defineRoute({
    method: 'delete',
    path: '/auth/session',
    summary: 'End this session',
    access: 'session',
    handle: ({ session }, { database }) => endSession(database, session),
  }),

  defineRoute({
    method: 'delete',
    path: '/auth/other-sessions',
    summary: "End all of the user's sessions except this one",
    access: 'session',
    handle: ({ session }, { database }) => endOtherSessions(database, session),
  }),
];
