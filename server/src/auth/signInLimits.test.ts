import { SMTPServer } from 'smtp-server';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { startDevServer } from '../../dev/devServer.js';
import { LOOPBACK_HOST } from '../../dev/loopbackServer.js';
import { createSignInClient, generateEmail } from '../../test/signIn.js';
import { advanceTime, freezeTime } from '../../test/systemTime.js';
import { startTestServer } from '../../test/testServer.js';
import { signInRequests } from '../database/schema.js';
import { MINUTE_MS } from '../durations.js';
import { listenOnPort } from '../http/listen.js';

const CLIENT_REQUEST_LIMIT = 60;
const REJECTING_HANDLERS = {
  onRcptTo: (_address, _session, callback) => callback(new Error('Mailbox unavailable')),
};

const server = await startTestServer({ TRUST_PROXY: '1' });
const { requestLink } = createSignInClient(server);

beforeEach(() => server.anonymousClient.post('/dev/rate-limits/reset'));

/** Starts a server instance that shares the database of `server`. */
async function startSecondInstance(settings = {}) {
  const { DATABASE_URL, BLOB_DIRECTORY } = server.dependencies.config;
  const instance = await startDevServer({ DATABASE_URL, BLOB_DIRECTORY, ...settings });
  onTestFinished(instance.stop);
  return createSignInClient(instance);
}

async function startInstanceWithSmtp(handlers, settings = {}) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    ...handlers,
  }).on('error', () => undefined);
  const port = await listenOnPort(smtpServer.server, 0, LOOPBACK_HOST);
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  return startSecondInstance({ SMTP_URL: `smtp://${LOOPBACK_HOST}:${port}`, ...settings });
}

function requestLinkFrom(clientAddress, email = generateEmail()) {
  return requestLink(email).set('X-Forwarded-For', clientAddress);
}

function repeatRequest(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
}

function exhaustClientLimit(clientAddress) {
  const email = generateEmail();
  return repeatRequest(CLIENT_REQUEST_LIMIT, () => requestLinkFrom(clientAddress, email));
}

function expectRateLimited(response, retryAfterSeconds) {
  expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  expect(response.headers['retry-after']).toBe(String(retryAfterSeconds));
}

describe('the limits per e-mail address', () => {
  it('gives two spellings of an address one cooldown of 60 seconds', async () => {
    freezeTime();
    await requestLink('ana@example.com');
    advanceTime(15_000);

    expectRateLimited(await requestLink(' Ana@Example.com '), 45);
  });

  it('lets a mistyped address be corrected at once', async () => {
    await requestLink('aan@example.com');

    expect(await requestLink('ana@example.com')).toMatchObject({ status: 204 });
  });

  it('refuses the sixth mail of an hour', async () => {
    const email = generateEmail();
    freezeTime();
    for (let index = 0; index < 5; index += 1) {
      await requestLink(email).expect(204);
      advanceTime(MINUTE_MS);
    }

    expectRateLimited(await requestLink(email), 55 * 60);
  });

  it('does not count requests that the cooldown refused', async () => {
    const email = generateEmail();
    await repeatRequest(10, () => requestLink(email));
    advanceTime(MINUTE_MS);

    expect(await requestLink(email)).toMatchObject({ status: 204 });
  });

  it('accepts one of 10 concurrent requests across two server instances', async () => {
    const instances = [{ requestLink }, await startSecondInstance()];
    const email = generateEmail();

    const responses = await repeatRequest(10, (index) => instances[index % 2].requestLink(email));

    expect(responses.map(({ status }) => status).sort()).toEqual([204, ...Array(9).fill(429)]);
  });
});

describe('the limit per client', () => {
  it.each([
    ['192.0.2.1', '192.0.2.1', 429],
    ['192.0.2.1', '::ffff:192.0.2.1', 429],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 204],
    ['2001:db8:0:100::1', '2001:DB8:0:1ff:abcd::2', 429],
    ['2001:db8:0:100::1', '2001:db8:0:200::1', 204],
  ])('when reached by %s, answers %s with %i', async (firstAddress, secondAddress, status) => {
    await exhaustClientLimit(firstAddress);

    expect(await requestLinkFrom(secondAddress)).toMatchObject({ status });
  });

  it('starts no cooldown for the e-mail address of a refused request', async () => {
    const email = generateEmail();
    await exhaustClientLimit('192.0.2.1');
    await requestLinkFrom('192.0.2.1', email).expect(429);

    expect(await requestLinkFrom('192.0.2.2', email)).toMatchObject({ status: 204 });
  });

  it('holds across two server instances', async () => {
    const instance = await startSecondInstance();
    await exhaustClientLimit(LOOPBACK_HOST);

    expect(await instance.requestLink(generateEmail())).toMatchObject({ status: 429 });
  });

  it('ignores X-Forwarded-For when TRUST_PROXY is unset', async () => {
    const instance = await startSecondInstance();
    await exhaustClientLimit(LOOPBACK_HOST);

    const response = await instance
      .requestLink(generateEmail())
      .set('X-Forwarded-For', '192.0.2.1');

    expect(response.status).toBe(429);
  });
});

describe('a mail that is not accepted', () => {
  it.each([
    ['rejects the recipient', REJECTING_HANDLERS],
    ['sends no greeting', { onConnect: () => undefined }],
    ['does not acknowledge the message', { onData: (stream) => stream.resume() }],
  ])('answers 503 when the SMTP server %s', async (_description, handlers) => {
    const instance = await startInstanceWithSmtp(handlers, { SMTP_TIMEOUT_MS: '500' });

    const response = await instance.requestLink(generateEmail());

    expect(response).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
  });

  it("does not count against the address's limits", async () => {
    const instance = await startInstanceWithSmtp(REJECTING_HANDLERS);
    const email = generateEmail();
    for (let index = 0; index < 5; index += 1) await instance.requestLink(email).expect(503);

    expect(await requestLink(email)).toMatchObject({ status: 204 });
  });

  it('does not shorten the cooldown of the next mail', async () => {
    const instance = await startInstanceWithSmtp(REJECTING_HANDLERS);
    const email = generateEmail();
    await instance.requestLink(email).expect(503);
    advanceTime(30_000);
    await requestLink(email).expect(204);

    expectRateLimited(await requestLink(email), 60);
  });

  it('leaves no sign-in request', async () => {
    const instance = await startInstanceWithSmtp(REJECTING_HANDLERS);
    const email = generateEmail();
    await instance.requestLink(email).expect(503);

    const rows = await server.dependencies.database.select().from(signInRequests);

    expect(rows.map((row) => row.email)).not.toContain(email);
  });

  it('answers 503 when SMTP_URL requires TLS and the SMTP server has none', async () => {
    const SMTP_URL = `${server.standIns.inbox.smtpUrl}?requireTLS=true`;
    const instance = await startSecondInstance({ SMTP_URL });

    expect(await instance.requestLink(generateEmail())).toMatchObject({ status: 503 });
  });
});
