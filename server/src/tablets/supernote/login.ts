import { hash } from 'node:crypto';
import { z } from 'zod';
import { ApiError } from '../../http/errors.js';
import type { AdapterContext } from '../cloudAdapter.js';
import {
  createProtocolError,
  headerValueSchema,
  parseSuccessBody,
  type CloudResponse,
} from '../cloudRequest.js';
import { encodeOpaqueValue, requireOpaqueValue } from '../opaqueValue.js';
import type { ConnectRequest, ConnectResult } from '../schemas.js';
import {
  browserStateSchema,
  createSupernoteClient,
  getRefusalCode,
  type SupernoteClient,
} from './client.js';

const BROWSER = 'Chrome107';
const COUNTRY_CODE = 1;
const VERIFICATION_REQUIRED_CODE = 'E1760';
const ACCOUNT_LOCKED_CODE = 'E0045';
/** No such account, wrong password, and unauthorized. */
const LOGIN_INVALID_CODES = ['E0018', 'E0019', 'E0401'];

const timestampSchema = z.union([z.string(), z.number()]);
const nonceSchema = z.object({ randomCode: z.string(), timestamp: timestampSchema });

/** Carries a login to its verification step. It holds nothing derived from the password. */
const challengeSchema = z.object({
  email: z.string(),
  timestamp: timestampSchema,
  validCodeKey: z.string(),
  browserState: browserStateSchema,
});

type Challenge = z.output<typeof challengeSchema>;

export async function connectSupernote(
  context: AdapterContext,
  request: ConnectRequest,
): Promise<ConnectResult> {
  if (request.step === 'pair') {
    throw new ApiError('invalid_request', 'step: expected login, resend or verify');
  }
  if (request.step === 'login') {
    return submitPassword(createSupernoteClient(context, {}), request.email, request.password);
  }
  const challenge = requireOpaqueValue(challengeSchema, request.challenge, 'challenge');
  const client = createSupernoteClient(context, { browserState: challenge.browserState });
  return request.step === 'resend'
    ? requestCode(client, challenge)
    : submitCode(client, challenge, request.code);
}

async function submitPassword(
  client: SupernoteClient,
  email: string,
  password: string,
): Promise<ConnectResult> {
  const account = { account: email, countryCode: COUNTRY_CODE };
  const nonceResponse = await client.sendRequest('/official/user/query/random/code', account);
  assertLoginAccepted(nonceResponse);
  const { randomCode, timestamp } = parseSuccessBody(
    nonceSchema,
    nonceResponse,
    'the nonce request',
  );
  const response = await client.sendRequest('/official/user/account/login/new', {
    ...account,
    password: hash('sha256', hash('md5', password) + randomCode),
    timestamp,
    browser: BROWSER,
    equipment: '1',
    loginMethod: '1',
    language: 'en',
  });
  if (getRefusalCode(response) === VERIFICATION_REQUIRED_CODE) {
    return requestCode(client, { email, timestamp });
  }
  return finishLogin(client, response);
}

/** The cloud says that it has sent a code when it asks for one, but sends it only on request. */
async function requestCode(
  client: SupernoteClient,
  { email, timestamp }: Pick<Challenge, 'email' | 'timestamp'>,
): Promise<ConnectResult> {
  const { token } = await client.callApi(
    '/user/validcode/pre-auth',
    { account: email },
    z.object({ token: z.string() }),
  );
  const signingKey = token.split('-')[Number(token.at(-1))];
  if (!signingKey) throw createProtocolError('the pre-authorization request');
  const { validCodeKey } = await client.callApi(
    '/user/mail/validcode/send',
    { email, timestamp, token, sign: hash('sha256', email + signingKey) },
    z.object({ validCodeKey: z.string() }),
  );
  const challenge: Challenge = {
    email,
    timestamp,
    validCodeKey,
    browserState: client.browserState,
  };
  return { status: 'code_required', challenge: encodeOpaqueValue(challenge) };
}

async function submitCode(
  client: SupernoteClient,
  { email, timestamp, validCodeKey }: Challenge,
  code: string,
): Promise<ConnectResult> {
  const response = await client.sendRequest('/official/user/sms/login', {
    email,
    timestamp,
    validCode: code.toUpperCase(),
    validCodeKey,
    browser: BROWSER,
    equipment: '4',
  });
  // The error codes for a wrong or expired code are not all known, so any other refusal counts.
  const refusalCode = getRefusalCode(response);
  if (refusalCode !== undefined && refusalCode !== ACCOUNT_LOCKED_CODE) {
    throw new ApiError('source_code_invalid', 'The verification code is wrong or expired');
  }
  return finishLogin(client, response);
}

async function finishLogin(
  client: SupernoteClient,
  response: CloudResponse,
): Promise<ConnectResult> {
  assertLoginAccepted(response);
  const login = parseSuccessBody(
    z.object({ token: z.string().nullish() }),
    response,
    'the login request',
  );
  // A login can set only a session cookie, which is then exchanged for the token.
  const { token } = login.token
    ? login
    : await client.callApi('/user/query/token', {}, z.object({ token: headerValueSchema }));
  return { status: 'connected', credentials: encodeOpaqueValue({ accessToken: token }) };
}

function assertLoginAccepted(response: CloudResponse): void {
  const refusalCode = getRefusalCode(response);
  if (refusalCode === undefined) return;
  if (refusalCode === ACCOUNT_LOCKED_CODE) {
    throw new ApiError('source_account_locked', 'The cloud has locked the account');
  }
  if (LOGIN_INVALID_CODES.includes(refusalCode)) {
    throw new ApiError('source_login_invalid', 'The cloud refused the e-mail address or password');
  }
  throw createProtocolError('the login request');
}
