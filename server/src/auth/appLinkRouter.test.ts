import { runInNewContext } from 'node:vm';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createSignInClient, generateEmail } from '../../test/signIn.js';
import { startTestServer } from '../../test/testServer.js';
import { createApp } from '../app.js';
import { generateToken } from './tokens.js';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';
const FINGERPRINTS = ['AB', 'CD'].map((byte) => Array(32).fill(byte).join(':'));

const server = await startTestServer({
  IOS_APP_ID: 'ABCDE12345.com.example.longhand',
  ANDROID_PACKAGE_NAME: 'com.example.longhand',
  ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINTS.join(', ').toLowerCase(),
});
const client = server.anonymousClient;
const { requestMail, verifyCredential } = createSignInClient(server);

/** Runs the served script in a context that has no network API, and returns the elements by id. */
async function runPageScript(hash) {
  const elements = {};
  runInNewContext((await client.get('/assets/landingPage.js')).text, {
    URLSearchParams,
    window: { location: { hash }, addEventListener: () => undefined },
    document: { getElementById: (id) => (elements[id] ??= {}) },
  });
  return elements;
}

describe('the landing page', () => {
  it('leaves the token valid after a mail scanner loads it and runs its script', async () => {
    const { token } = await requestMail(generateEmail());
    await client.head(`/auth/open#token=${token}`).expect(200);
    await client.get(`/auth/open#token=${token}`).expect(200);
    await runPageScript(`#token=${token}`);

    expect(await verifyCredential({ token })).toMatchObject({ status: 200 });
  });

  it('passes the token to the app', async () => {
    const token = generateToken();

    expect(await runPageScript(`#token=${token}`)).toEqual({
      'with-token': { hidden: false },
      'without-token': { hidden: true },
      'app-link': { href: `longhand://auth/open#token=${token}` },
    });
  });

  it.each(['', '#token=', '#token=truncated'])('reports a missing token for "%s"', async (hash) => {
    expect(await runPageScript(hash)).toEqual({
      'with-token': { hidden: true },
      'without-token': { hidden: false },
    });
  });

  it('allows only its own scripts, styles and fonts, over HTTP too', async () => {
    const { headers } = await client.get('/auth/open');

    expect(headers['content-security-policy']).toBe(
      "default-src 'none';script-src 'self';style-src 'self';font-src 'self';" +
        "base-uri 'none';form-action 'none';frame-ancestors 'none'",
    );
  });

  it.each(['/auth/open', '/assets/theme.css'])('serves each file that %s uses', async (path) => {
    const { text } = await client.get(path);

    for (const reference of text.match(/[\w./]+\.(css|js|woff2)/g)) {
      const { pathname } = new URL(reference, server.url + path);
      expect((await client.head(pathname)).status, pathname).toBe(200);
    }
  });
});

describe('the association files', () => {
  it('give the iOS app the sign-in path', async () => {
    const { body } = await client.get(APPLE_PATH).expect('Content-Type', /^application\/json/);

    expect(body.applinks.details).toEqual([
      { appIDs: ['ABCDE12345.com.example.longhand'], components: [{ '/': '/auth/open' }] },
    ]);
  });

  it('name the Android package and each of its certificates', async () => {
    const { body } = await client.get(ANDROID_PATH);

    expect(body[0].target).toEqual({
      namespace: 'android_app',
      package_name: 'com.example.longhand',
      sha256_cert_fingerprints: FINGERPRINTS,
    });
  });

  it.each([
    [APPLE_PATH, 'IOS_APP_ID'],
    [ANDROID_PATH, 'ANDROID_PACKAGE_NAME'],
  ])('omit %s when %s is unset', async (path, settingName) => {
    const config = { ...server.dependencies.config, [settingName]: undefined };

    const response = await supertest(createApp({ ...server.dependencies, config })).get(path);

    expect(response.status).toBe(404);
  });
});
