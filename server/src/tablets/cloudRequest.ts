import { z } from 'zod';
import { ApiError, type ErrorCode } from '../http/errors.js';
import { parseJson } from './json.js';
import { NotebookError } from './notebookError.js';

/** reMarkable has answered 429 to clients that send more at once. */
export const MAX_CONCURRENT_CLOUD_REQUESTS = 2;
const DEFAULT_TIMEOUT_MS = 20_000;
const DEFAULT_MAX_BYTES = 16 * 1024 * 1024;
const DEFAULT_RETRY_AFTER_SECONDS = 60;
const MAX_RETRY_AFTER_SECONDS = 3600;

/** A token or cookie that is safe to send in a header. */
export const headerValueSchema = z.string().regex(/^[!-~]+$/);

export interface CloudResponse {
  status: number;
  headers: Headers;
  body: Buffer;
}

interface CloudRequest extends RequestInit {
  signal: AbortSignal;
  timeoutMs?: number;
  maxBytes?: number;
}

/** Throws for a network failure, a timeout, 429 and 5xx. The caller interprets other statuses. */
export async function sendCloudRequest(url: string, request: CloudRequest): Promise<CloudResponse> {
  const response = await fetchResponse(url, request);
  if (response.status === 429) {
    const retryAfterSeconds = parseRetryAfter(response.headers.get('Retry-After') ?? '');
    throw new ApiError('source_rate_limited', 'The cloud is limiting requests', retryAfterSeconds);
  }
  if (response.status >= 500 || response.status === 408) {
    throw new ApiError('source_unavailable', 'The cloud reports a server error');
  }
  return response;
}

async function fetchResponse(url: string, request: CloudRequest): Promise<CloudResponse> {
  const { timeoutMs = DEFAULT_TIMEOUT_MS, maxBytes = DEFAULT_MAX_BYTES, ...init } = request;
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  try {
    const signal = AbortSignal.any([init.signal, timeoutSignal]);
    const { status, headers, body } = await fetch(url, { ...init, signal });
    return { status, headers, body: await readBody(body, maxBytes) };
  } catch (error) {
    if (error instanceof NotebookError) throw error;
    const cause = timeoutSignal.aborted ? `did not answer in ${timeoutMs} ms` : 'is unreachable';
    throw new ApiError('source_unavailable', `The cloud ${cause}`);
  }
}

async function readBody(body: AsyncIterable<Uint8Array> | null, maxBytes: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw new NotebookError(`The file exceeds ${maxBytes} bytes`, 'file_too_large');
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** `header` is a number of seconds or an HTTP date. */
function parseRetryAfter(header: string): number {
  const seconds = /^\d+$/.test(header) ? Number(header) : (Date.parse(header) - Date.now()) / 1000;
  if (Number.isNaN(seconds)) return DEFAULT_RETRY_AFTER_SECONDS;
  return Math.min(Math.max(1, Math.ceil(seconds)), MAX_RETRY_AFTER_SECONDS);
}

export function createProtocolError(requestName: string): ApiError {
  return new ApiError('source_protocol_changed', `Unexpected response to ${requestName}`);
}

export function getSuccessBody({ status, body }: CloudResponse, requestName: string): Buffer {
  if (status !== 200) throw createProtocolError(requestName);
  return body;
}

export function parseSuccessBody<Schema extends z.ZodType>(
  schema: Schema,
  response: CloudResponse,
  requestName: string,
): z.output<Schema> {
  const value = parseJson(schema, getSuccessBody(response, requestName).toString());
  if (value === undefined) throw createProtocolError(requestName);
  return value;
}

export function hasErrorCode<Code extends ErrorCode>(
  error: unknown,
  ...codes: Code[]
): error is ApiError & { code: Code } {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}
