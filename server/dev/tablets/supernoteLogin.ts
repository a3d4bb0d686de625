import { hash } from 'node:crypto';
import { Router } from 'express';
import { z } from 'zod';
import type { FakeAccount } from './fakeAccount.js';
import { LOCKED_EMAIL, TEST_LOGINS } from './seedAccount.js';

const LOGIN = TEST_LOGINS.supernote;
const RANDOM_CODE = 'k3J9x2Lm';
const TIMESTAMP = 1_800_000_000_000;
const SESSION_COOKIE = 'session=verified';

const loginSchema = z.object({ account: z.string(), password: z.string() });
const loginAttemptSchema = z.object({
  email: z.literal(LOGIN.email),
  timestamp: z.literal(TIMESTAMP),
});
const codeRequestSchema = loginAttemptSchema.extend({
  sign: z.literal(hash('sha256', `${LOGIN.email}key`)),
});
const verificationSchema = loginAttemptSchema.extend({
  validCode: z.literal(LOGIN.code),
  validCodeKey: z.string(),
});

export function getAccessToken(account: FakeAccount): string {
  return `access-token-${account.credentialsVersion}`;
}

export function createRefusal(errorCode: string): object {
  return { success: false, errorCode };
}

export function createSupernoteLoginRouter(account: FakeAccount): Router {
  const router = Router();
  const createTokenReply = (): object => ({ success: true, token: getAccessToken(account) });
  // Sending a code invalidates the previous one.
  const getCodeKey = (): string => `code-key-${account.sentCodeCount}`;

  function checkLogin(login: z.output<typeof loginSchema>): object {
    if (login.account === LOCKED_EMAIL) return createRefusal('E0045');
    if (login.account !== LOGIN.email) return createRefusal('E0018');
    const expectedPassword = hash('sha256', hash('md5', LOGIN.password) + RANDOM_CODE);
    if (login.password !== expectedPassword) return createRefusal('E0019');
    return account.behavior.loginFlow === 'direct' ? createTokenReply() : createRefusal('E1760');
  }

  router.post('/official/user/query/random/code', (_request, response) => {
    response.json({ success: true, randomCode: RANDOM_CODE, timestamp: TIMESTAMP });
  });

  router.post('/official/user/account/login/new', (request, response) => {
    response.json(checkLogin(loginSchema.parse(request.body)));
  });

  router.post('/user/validcode/pre-auth', (_request, response) => {
    response.json({ success: true, token: 'first-second-key-last2' });
  });

  router.post('/user/mail/validcode/send', (request, response) => {
    if (!codeRequestSchema.safeParse(request.body).success) return response.sendStatus(400);
    account.sentCodeCount += 1;
    return response.json({ success: true, validCodeKey: getCodeKey() });
  });

  router.post('/official/user/sms/login', (request, response) => {
    const { data: verification } = verificationSchema.safeParse(request.body);
    if (verification?.validCodeKey !== getCodeKey()) return response.json(createRefusal('E1756'));
    if (account.behavior.loginFlow !== 'cookie') return response.json(createTokenReply());
    return response.append('Set-Cookie', SESSION_COOKIE).json({ success: true });
  });

  router.post('/user/query/token', (request, response) => {
    const isVerified = request.get('Cookie')?.includes(SESSION_COOKIE);
    response.json(isVerified ? createTokenReply() : createRefusal('E0401'));
  });

  return router;
}
