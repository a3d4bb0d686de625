import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { ApiError } from '../../http/errors.js';
import type { AdapterContext } from '../cloudAdapter.js';
import {
  createProtocolError,
  getSuccessBody,
  headerValueSchema,
  parseSuccessBody,
  sendCloudRequest,
  type CloudResponse,
} from '../cloudRequest.js';
import { parseJson } from '../json.js';
import { encodeOpaqueValue, requireOpaqueValue } from '../opaqueValue.js';

const EXPIRY_MARGIN_MS = 60_000;
/** `hash:type:id:subfileCount:size`. Only a hash that matches becomes part of a request path. */
const INDEX_LINE_PATTERN = /^([0-9a-f]{64}):\w+:(.+):\d+:\d+$/;

const credentialsSchema = z.object({
  deviceToken: headerValueSchema,
  userToken: headerValueSchema.optional(),
});
const rootSchema = z.object({ hash: z.string().regex(/^([0-9a-f]{64})?$/) });

export interface IndexEntry {
  hash: string;
  /** A document id in the root index, and a file name in a document's index. */
  id: string;
}

export interface RemarkableClient {
  readRootIndex: () => Promise<IndexEntry[]>;
  readIndex: (entry: IndexEntry) => Promise<IndexEntry[]>;
  readFile: (entry: IndexEntry) => Promise<Buffer>;
  getRenewedCredentials: () => string | null;
}

/** Exchanges a one-time code for credentials. */
export async function pairDevice(
  { config, signal }: AdapterContext,
  code: string,
): Promise<string> {
  const device = { code: code.toLowerCase(), deviceDesc: 'browser-chrome', deviceID: randomUUID() };
  const response = await sendCloudRequest(`${config.REMARKABLE_AUTH_URL}/token/json/2/device/new`, {
    method: 'POST',
    headers: { Authorization: 'Bearer', 'Content-Type': 'application/json' },
    body: JSON.stringify(device),
    signal,
  });
  if ([400, 401, 403].includes(response.status)) {
    throw new ApiError('source_code_invalid', 'The code is wrong, used or expired');
  }
  return encodeOpaqueValue({ deviceToken: parseToken(response, 'the pairing request') });
}

export function createRemarkableClient(
  context: AdapterContext,
  credentials: string,
): RemarkableClient {
  const { config, signal, currentTime } = context;
  const { deviceToken, userToken } = requireOpaqueValue(
    credentialsSchema,
    credentials,
    'credentials',
  );
  let renewal: Promise<string> | undefined;
  let renewedCredentials: string | null = null;

  /** Renews the user token at most once, since the cloud throttles renewals. */
  async function sendSyncRequest(path: string, headers = {}): Promise<CloudResponse> {
    const sendWithToken = (token: string): Promise<CloudResponse> =>
      sendCloudRequest(`${config.REMARKABLE_SYNC_URL}${path}`, {
        headers: { ...headers, Authorization: `Bearer ${token}` },
        signal,
      });
    if (!renewal && userToken && !isTokenExpired(userToken, currentTime)) {
      const response = await sendWithToken(userToken);
      if (response.status !== 401) return response;
    }
    renewal ??= requestUserToken(context, deviceToken);
    const renewedToken = await renewal;
    renewedCredentials ??= encodeOpaqueValue({ deviceToken, userToken: renewedToken });
    return sendWithToken(renewedToken);
  }

  async function readFile({ hash, id }: IndexEntry): Promise<Buffer> {
    const response = await sendSyncRequest(`/sync/v3/files/${hash}`, { 'rm-filename': id });
    return getSuccessBody(response, 'a file request');
  }

  async function readIndex({ hash, id }: IndexEntry): Promise<IndexEntry[]> {
    return parseIndex((await readFile({ hash, id: `${id}.docSchema` })).toString());
  }

  async function readRootIndex(): Promise<IndexEntry[]> {
    const response = await sendSyncRequest('/sync/v4/root');
    const { hash } = parseSuccessBody(rootSchema, response, 'the root request');
    // An account that has never synced has an empty hash.
    return hash ? readIndex({ hash, id: 'root' }) : [];
  }

  return { readRootIndex, readIndex, readFile, getRenewedCredentials: () => renewedCredentials };
}

async function requestUserToken(
  { config, signal }: AdapterContext,
  deviceToken: string,
): Promise<string> {
  const response = await sendCloudRequest(`${config.REMARKABLE_AUTH_URL}/token/json/2/user/new`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${deviceToken}` },
    signal,
  });
  if ([401, 403].includes(response.status)) {
    throw new ApiError('source_unauthorized', 'The cloud refused the device token');
  }
  return parseToken(response, 'the token request');
}

function parseToken(response: CloudResponse, requestName: string): string {
  const token = getSuccessBody(response, requestName).toString().trim();
  if (!headerValueSchema.safeParse(token).success) throw createProtocolError(requestName);
  return token;
}

/** A token without a readable `exp` claim is used until the cloud refuses it. */
function isTokenExpired(token: string, currentTime: Date): boolean {
  const payload = Buffer.from(token.split('.')[1] ?? '', 'base64url').toString();
  const claims = parseJson(z.object({ exp: z.number() }), payload);
  return claims !== undefined && claims.exp * 1000 < currentTime.getTime() + EXPIRY_MARGIN_MS;
}

/** Skips a malformed line, unless no line can be read. */
function parseIndex(text: string): IndexEntry[] {
  const [schemaVersion, ...lines] = text.trim().split(/\r?\n/);
  // Schema 4 has a summary line before the entries.
  const entryLines = schemaVersion === '4' ? lines.slice(1) : lines;
  const entries = entryLines.flatMap((line) => {
    const [, hash, id] = INDEX_LINE_PATTERN.exec(line) ?? [];
    return hash && id ? { hash, id } : [];
  });
  const isKnownSchema = schemaVersion === '3' || schemaVersion === '4';
  if (!isKnownSchema || (entries.length === 0 && entryLines.length > 0)) {
    throw createProtocolError('an index request');
  }
  return entries;
}
