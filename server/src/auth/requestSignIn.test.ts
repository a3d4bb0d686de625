import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { createSignInClient, generateEmail } from '../../test/signIn.js';
import { startTestServer } from '../../test/testServer.js';
import { rateLimits, signInRequests, users } from '../database/schema.js';
import { generateCode } from './signInCodes.js';

const server = await startTestServer({ PUBLIC_URL: 'https://journal.example' });
const { database } = server.dependencies;
const { requestLink, requestMail, verifyCredential } = createSignInClient(server);

beforeEach(() => server.anonymousClient.post('/dev/rate-limits/reset'));

describe('the sign-in mail', () => {
  it.each(['text', 'html'])('links only to PUBLIC_URL in its %s part', async (part) => {
    const mail = await requestMail(generateEmail());

    const urls = mail[part].match(/\w+:\/\/[^\s"]+/g);

    expect(urls).toEqual([`https://journal.example/auth/open#token=${mail.token}`]);
  });

  it('shows the same 8-character code in both parts', async () => {
    const { code, html } = await requestMail(generateEmail());

    expect(code).toHaveLength(8);
    expect(html).toContain(`${code.slice(0, 4)} ${code.slice(4)}`);
  });

  it('has no look-alike characters in its code', () => {
    const characters = Array.from({ length: 500 }, generateCode).join('');

    expect(characters).not.toMatch(/[0OQ1IL2Z5S6G8BUV]/);
  });

  it('has a token of 32 bytes', async () => {
    const { token } = await requestMail(generateEmail());

    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
  });

  it('escapes the address in its HTML part', async () => {
    const { html } = await requestMail('ana&copy@example.com');

    expect(html).toContain('ana&amp;copy@example.com');
  });
});

describe('POST /auth/link', () => {
  it.each([
    ['a plus tag', 'ana+journal@example.com', 'ana+journal@example.com'],
    ['an apostrophe', "o'neil@example.com", "o'neil@example.com"],
    ['a curly apostrophe', 'o’neil@example.com', "o'neil@example.com"],
    ['subdomains', 'a.b@mail.st-andrews.ac.example', 'a.b@mail.st-andrews.ac.example'],
    ['numeric parts', '12345@163.example', '12345@163.example'],
    ['capitals and padding', ' Ana@Example.com ', 'ana@example.com'],
    ['pasted whitespace', '\u00a0ana@example.com\t\r\n', 'ana@example.com'],
    ['invisible marks', '\u202aana@example.com\u200b\u202c', 'ana@example.com'],
    ['full-width characters', 'ａｎａ＠example.com', 'ana@example.com'],
    ['a Unicode domain', 'ana@BÜCHER.example', 'ana@bücher.example'],
    ['a Punycode domain', 'ana@xn--bcher-kva.example', 'ana@bücher.example'],
    ['a Unicode top-level domain', 'ana@пример.испытание', 'ana@пример.испытание'],
    ['a decomposed accent', 'jose\u0301@example.com', 'josé@example.com'],
  ])('mails and signs in an address with %s', async (_description, input, expectedEmail) => {
    const { to, token } = await requestMail(input);

    const { body } = await verifyCredential({ token });

    expect([to, body.user.email]).toEqual([expectedEmail, expectedEmail]);
  });

  it.each([
    ['no text', ''],
    ['no top-level domain', 'ana@example'],
    ['consecutive dots', 'ana@example..com'],
    ['an inner space', 'an a@example.com'],
    ['a second header', 'ana@example.com\r\nBcc: ben@example.com'],
    ['a second recipient', 'ana@example.com,ben@example.com'],
    ['a full-width separator', 'ben，ana@example.com'],
    ['a display name', 'ana@example.com <ben@example.com>'],
    ['a quoted local part', '"ben@example.org"@example.com'],
    ['an encoded word', '=?utf-8?q?ben=40example.org?=@example.com'],
    ['a routing suffix', 'ben%example.org@example.com'],
    ['a path', 'ana@example.com/path'],
    ['an IP address', 'ana@192.0.2.1'],
    ['invalid Punycode', 'ana@xn--0.example'],
    ['a null character', 'ana\0@example.com'],
    ['255 characters', `${'a'.repeat(243)}@example.com`],
  ])('rejects an address with %s', async (_description, input) => {
    const response = await requestLink(input);

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });

  it('answers alike for a known and an unknown address', async () => {
    const { user } = await server.createUser();

    const knownResponse = await requestLink(user.email).expect(204);
    const unknownResponse = await requestLink(generateEmail()).expect(204);

    expect(unknownResponse.headers).toEqual({ ...knownResponse.headers, date: expect.any(String) });
  });

  it('creates no account', async () => {
    const { to } = await requestMail(generateEmail());

    expect(await database.$count(users, eq(users.email, to))).toBe(0);
  });

  it.each(['token', 'code'])('does not store the %s in plaintext', async (field) => {
    const mail = await requestMail(generateEmail());

    const rows = await database.select().from(signInRequests);

    expect(JSON.stringify(rows)).not.toContain(mail[field]);
  });

  it('stores no e-mail or IP address in a rate limit key', async () => {
    await requestMail(generateEmail());

    const rows = await database.select().from(rateLimits);

    expect(JSON.stringify(rows)).not.toMatch(/example\.com|127\.0\.0\.1/);
  });
});
