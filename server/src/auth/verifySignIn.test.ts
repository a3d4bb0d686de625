import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { createSignInClient, generateEmail } from '../../test/signIn.js';
import { advanceTime, freezeTime } from '../../test/systemTime.js';
import { startTestServer } from '../../test/testServer.js';
import { signInRequests } from '../database/schema.js';
import { HOUR_MS, MINUTE_MS } from '../durations.js';

const LINK_EXPIRED = { status: 410, body: { code: 'link_expired' } };
const CODE_INVALID = { status: 410, body: { code: 'code_invalid' } };

const server = await startTestServer();
const { requestMail, verifyCredential } = createSignInClient(server);

beforeEach(() => server.anonymousClient.post('/dev/rate-limits/reset'));

async function requestCredentials(email = generateEmail()) {
  const { token, code } = await requestMail(email);
  return { email, tokenCredential: { token }, codeCredential: { email, code } };
}

async function verifyConcurrently(credentials) {
  const responses = await Promise.all(credentials.map(verifyCredential));
  return responses.map(({ status }) => status).sort();
}

function sendWrongCodes(email, attemptCount) {
  return verifyConcurrently(Array(attemptCount).fill({ email, code: '00000000' }));
}

function inspectToken(credential) {
  return server.anonymousClient.post('/auth/inspect').send(credential);
}

describe.each([
  ['tokenCredential', LINK_EXPIRED],
  ['codeCredential', CODE_INVALID],
])('POST /auth/verify with %s', (kind, expectedError) => {
  it('returns a session for the address', async () => {
    const { email, [kind]: credential } = await requestCredentials();
    const { body } = await verifyCredential(credential);

    const response = await server.anonymousClient
      .get('/account')
      .auth(body.sessionToken, { type: 'bearer' });

    expect(response.body).toEqual({ ...body.user, email, keyCheck: null });
  });

  it('succeeds just before one hour has passed', async () => {
    freezeTime();
    const { [kind]: credential } = await requestCredentials();
    advanceTime(HOUR_MS - 1);

    expect(await verifyCredential(credential)).toMatchObject({ status: 200 });
  });

  it('fails after one hour', async () => {
    const { [kind]: credential } = await requestCredentials();
    advanceTime(HOUR_MS);

    expect(await verifyCredential(credential)).toMatchObject(expectedError);
  });

  it('accepts one of 20 concurrent verifications', async () => {
    const { [kind]: credential } = await requestCredentials();

    const statuses = await verifyConcurrently(Array(20).fill(credential));

    expect(statuses).toEqual([200, ...Array(19).fill(410)]);
  });

  it("invalidates the address's other links and codes", async () => {
    const { email, [kind]: credential } = await requestCredentials();
    advanceTime(MINUTE_MS);
    const { tokenCredential, codeCredential } = await requestCredentials(email);

    await verifyCredential(credential).expect(200);

    expect(await verifyConcurrently([tokenCredential, codeCredential])).toEqual([410, 410]);
  });

  it('does not affect another address', async () => {
    const first = await requestCredentials();
    const second = await requestCredentials();

    await verifyCredential(first[kind]).expect(200);

    expect(await verifyCredential(second[kind])).toMatchObject({ status: 200 });
  });
});

describe('POST /auth/verify', () => {
  it('gives two spellings of an address one account', async () => {
    const first = await requestCredentials('ana@example.com');
    const { body } = await verifyCredential(first.tokenCredential);
    advanceTime(MINUTE_MS);
    const second = await requestCredentials(' Ana@Example.com ');

    const response = await verifyCredential(second.codeCredential);

    expect(response.body.user).toEqual(body.user);
  });

  it("accepts one of an address's different concurrent credentials", async () => {
    const first = await requestCredentials();
    advanceTime(MINUTE_MS);
    const second = await requestCredentials(first.email);

    const statuses = await verifyConcurrently(
      [first, second].flatMap((mail) => [mail.tokenCredential, mail.codeCredential]),
    );

    expect(statuses).toEqual([200, 410, 410, 410]);
  });

  it('names the expected fields when the body has no credential', async () => {
    const response = await verifyCredential({ email: generateEmail() });

    expect(response.body.message).toBe('body: expected token, or email and code');
  });
});

describe('a sign-in code', () => {
  it('ignores case, whitespace and hyphens', async () => {
    const { to: email, code } = await requestMail(generateEmail());
    const typedCode = ` ${code.slice(0, 4).toLowerCase()}\u00a0- ${code.slice(4)}\n`;

    expect(await verifyCredential({ email, code: typedCode })).toMatchObject({ status: 200 });
  });

  it('fails for another address', async () => {
    const { codeCredential } = await requestCredentials();
    const { email } = await requestCredentials();

    expect(await verifyCredential({ ...codeCredential, email })).toMatchObject(CODE_INVALID);
  });

  it('succeeds after four wrong codes', async () => {
    const { email, codeCredential } = await requestCredentials();
    await sendWrongCodes(email, 4);

    expect(await verifyCredential(codeCredential)).toMatchObject({ status: 200 });
  });

  it('fails after five wrong codes', async () => {
    const { email, codeCredential } = await requestCredentials();
    await sendWrongCodes(email, 5);

    expect(await verifyCredential(codeCredential)).toMatchObject(CODE_INVALID);
  });

  it('leaves its link valid after five wrong codes', async () => {
    const { email, tokenCredential } = await requestCredentials();
    await sendWrongCodes(email, 5);

    expect(await verifyCredential(tokenCredential)).toMatchObject({ status: 200 });
  });

  it('is compared with only five of 30 concurrent wrong codes', async () => {
    const { email } = await requestCredentials();
    await sendWrongCodes(email, 30);

    const rows = await server.dependencies.database
      .select()
      .from(signInRequests)
      .where(eq(signInRequests.email, email));

    expect(rows).toMatchObject([{ wrongCodeCount: 5 }]);
  });

  it('succeeds when it replaces a code that had five wrong attempts', async () => {
    const { email } = await requestCredentials();
    await sendWrongCodes(email, 5);
    advanceTime(MINUTE_MS);

    const { codeCredential } = await requestCredentials(email);

    expect(await verifyCredential(codeCredential)).toMatchObject({ status: 200 });
  });
});

describe('POST /auth/inspect', () => {
  it('returns only the address', async () => {
    const { email, tokenCredential } = await requestCredentials();

    expect((await inspectToken(tokenCredential)).body).toEqual({ email });
  });

  it('does not consume the token', async () => {
    const { tokenCredential } = await requestCredentials();
    await inspectToken(tokenCredential);

    expect(await verifyCredential(tokenCredential)).toMatchObject({ status: 200 });
  });

  it('rejects a used token', async () => {
    const { tokenCredential } = await requestCredentials();
    await verifyCredential(tokenCredential);

    expect(await inspectToken(tokenCredential)).toMatchObject(LINK_EXPIRED);
  });

  it('rejects an expired token', async () => {
    const { email, tokenCredential } = await requestCredentials();
    await server.anonymousClient.post('/dev/sign-in-requests/expire').send({ email });

    expect(await inspectToken(tokenCredential)).toMatchObject(LINK_EXPIRED);
  });
});
