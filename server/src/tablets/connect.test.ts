import { inflateSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { LOCKED_EMAIL, TEST_LOGINS } from '../../dev/tablets/seedAccount.js';
import { startTabletTestServer } from '../../test/tablets.js';

const server = await startTabletTestServer();
const { email, password, code } = TEST_LOGINS.supernote;

async function startLogin(behavior = {}) {
  const { postAction, account } = await server.createSource('supernote');
  account.behavior = behavior;
  const { body } = await postAction('connect', { step: 'login', email: ` ${email} `, password });
  const submitStep = (step, fields = {}) =>
    postAction('connect', { ...body, step, code, ...fields });
  return { account, result: body, submitStep };
}

describe('POST /sources/{kind}/connect', () => {
  it.each([
    ['remarkable', { step: 'pair', code: 'mistyped' }, 422, 'source_code_invalid'],
    ['remarkable', { step: 'login', email, password }, 400, 'invalid_request'],
    ['supernote', { step: 'login', email, password: 'wrong' }, 422, 'source_login_invalid'],
    ['supernote', { step: 'login', email: 'x@example.com', password }, 422, 'source_login_invalid'],
    ['supernote', { step: 'login', email: LOCKED_EMAIL, password }, 422, 'source_account_locked'],
    ['supernote', { step: 'verify', challenge: 'invented', code }, 400, 'invalid_request'],
    ['supernote', { step: 'pair', code }, 400, 'invalid_request'],
    ['kindle', { step: 'pair', code }, 400, 'invalid_request'],
  ])('answers %s %j with %i %s', async (kind, request, status, errorCode) => {
    const { postAction } = await server.createSource(kind);

    expect(await postAction('connect', request)).toMatchObject({
      status,
      body: { code: errorCode },
    });
  });

  it('accepts a pairing code with capitals and spaces', async () => {
    const { postAction } = await server.createSource('remarkable');

    const { body } = await postAction('connect', { step: 'pair', code: ' Long hand ' });

    expect(body.status).toBe('connected');
  });

  it('refuses the 21st attempt in an hour', async () => {
    const { postAction } = await server.createSource('remarkable');
    for (let index = 0; index < 20; index += 1)
      await postAction('connect', { step: 'pair', code }).expect(422);

    expect((await postAction('connect', { step: 'pair', code })).status).toBe(429);
  });
});

describe('the Supernote login', () => {
  it('requests the e-mail when the cloud asks for a code', async () => {
    const { account, result } = await startLogin();

    expect(result.status).toBe('code_required');
    expect(account.sentCodeCount).toBe(1);
  });

  it('connects at once when the cloud asks for no code', async () => {
    expect((await startLogin({ loginFlow: 'direct' })).result.status).toBe('connected');
  });

  it.each(['code', 'cookie'])('accepts a lowercase code in the %s flow', async (loginFlow) => {
    const { submitStep } = await startLogin({ loginFlow });

    expect((await submitStep('verify', { code: code.toLowerCase() })).body.status).toBe(
      'connected',
    );
  });

  it('allows another attempt after a wrong code', async () => {
    const { submitStep } = await startLogin();

    expect((await submitStep('verify', { code: 'ZZZ999' })).body.code).toBe('source_code_invalid');
    expect((await submitStep('verify')).body.status).toBe('connected');
  });

  it('resends the code with a new challenge', async () => {
    const { account, submitStep } = await startLogin();

    const { body } = await submitStep('resend');

    expect(account.sentCodeCount).toBe(2);
    expect((await submitStep('verify', body)).body.status).toBe('connected');
  });

  it('refreshes a CSRF token that expired between the steps', async () => {
    const { account, submitStep } = await startLogin();
    account.sessionVersion += 1;

    expect((await submitStep('verify')).body.status).toBe('connected');
  });

  it('keeps the password out of the challenge and the credentials', async () => {
    const { result, submitStep } = await startLogin();
    const { credentials } = (await submitStep('verify')).body;

    const fieldNames = [result.challenge, credentials].map((value) =>
      Object.keys(JSON.parse(inflateSync(Buffer.from(value, 'base64url')))),
    );

    expect(fieldNames).toEqual([
      ['email', 'timestamp', 'validCodeKey', 'browserState'],
      ['accessToken'],
    ]);
  });
});
