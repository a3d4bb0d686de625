import express, { Router, type Request } from 'express';
import { z } from 'zod';
import {
  createBehaviorMiddleware,
  sendDownload,
  type FakeAccount,
  type PageEncoder,
} from './fakeAccount.js';
import { createRemarkableLibrary } from './remarkableLibrary.js';
import { TEST_LOGINS } from './seedAccount.js';

const USER_TOKEN_LIFETIME_SECONDS = 3 * 60 * 60;

const pairingSchema = z.object({
  code: z.literal(TEST_LOGINS.remarkable.code),
  deviceDesc: z.literal('browser-chrome'),
  deviceID: z.uuid(),
});

/** Serves the routes of both the authentication host and the sync host. */
export function createRemarkableCloud(account: FakeAccount, encodePage: PageEncoder): Router {
  const library = createRemarkableLibrary(account, encodePage);
  const expiryTimesByToken = new Map<string, number>();
  const getDeviceToken = (): string => `device-token-${account.credentialsVersion}`;
  const getSignature = (): string => `.${account.credentialsVersion}-${account.sessionVersion}`;

  const router = Router();
  router.use(createBehaviorMiddleware(account));

  router.post('/token/json/2/device/new', express.json(), (request, response) => {
    if (pairingSchema.safeParse(request.body).success) response.type('text').send(getDeviceToken());
    else response.status(400).send('Invalid one-time code');
  });

  router.post('/token/json/2/user/new', (request, response) => {
    if (getBearerToken(request) !== getDeviceToken()) return response.sendStatus(401);
    const exp = Math.floor(Date.now() / 1000) + USER_TOKEN_LIFETIME_SECONDS;
    const token = `header.${Buffer.from(JSON.stringify({ exp })).toString('base64url')}${getSignature()}`;
    expiryTimesByToken.set(token, exp * 1000);
    return response.type('text').send(token);
  });

  router.use('/sync', (request, response, next) => {
    const token = getBearerToken(request);
    const isCurrent = Date.now() < (expiryTimesByToken.get(token) ?? 0);
    if (isCurrent && token.endsWith(getSignature())) next();
    else response.sendStatus(401);
  });

  router.get('/sync/v4/root', async (_request, response) => {
    const { schemaVersion = 4 } = account.behavior;
    response.json({ hash: await library.storeRoot(), generation: 1, schemaVersion });
  });

  router.get('/sync/v3/files/:hash', (request, response) => {
    const file = library.findFile(request.params.hash, request.get('rm-filename'));
    if (!file) response.status(400).json({ message: "unexpected 'rm-filename' http header" });
    else if (file.notebookName) sendDownload(account, file.notebookName, file.bytes, response);
    else response.send(file.bytes);
  });

  return router;
}

function getBearerToken(request: Request): string {
  return request.get('Authorization')?.replace('Bearer ', '') ?? '';
}
