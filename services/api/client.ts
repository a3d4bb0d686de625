import createClient, { type Client } from 'openapi-fetch';
import type { Dependencies } from '../dependencies';
import { AppError } from '../errors';
import type { paths } from './schema';
import type { ApiSchemas } from './types';

const DEFAULT_TIMEOUT_MS = 30_000;
const LONG_TIMEOUT_MS = 10 * 60_000;
/** Routes that transfer an image or wait for the relay. */
const LONG_REQUEST_PATTERN = /\/(process\?|reflect|pdf\/|sources\/|pages\/[^/]+(\?|\/image))/;

export type ApiClient = Client<paths>;

/** A proxy's error response has no `code`. */
type ErrorBody = Partial<ApiSchemas['ErrorResponse']>;

interface ApiSession {
  sessionToken: string;
  /** Aborts every request of the session. */
  signal: AbortSignal;
  /** `hasDeletedAccount`: the server confirms that this session deleted its account. */
  onUnauthorized: (hasDeletedAccount: boolean) => void;
}

/** Request options that send a `Uint8Array` body unchanged. */
export const BYTES_BODY_OPTIONS = {
  headers: { 'Content-Type': 'application/octet-stream' },
  bodySerializer: (body: Uint8Array): Uint8Array => body,
};

export function createApiClient(dependencies: Dependencies, session?: ApiSession): ApiClient {
  return createClient<paths>({
    baseUrl: dependencies.apiUrl,
    headers: session && { Authorization: `Bearer ${session.sessionToken}` },
    async fetch(request) {
      const isLong = LONG_REQUEST_PATTERN.test(request.url);
      const timeoutSignal = AbortSignal.timeout(isLong ? LONG_TIMEOUT_MS : DEFAULT_TIMEOUT_MS);
      const signals = [request.signal, timeoutSignal, ...(session ? [session.signal] : [])];
      const response = await dependencies.fetch(request, { signal: AbortSignal.any(signals) });
      if (response.status === 401) {
        session?.onUnauthorized((await readErrorBody(response))?.code === 'account_deleted');
      }
      return response;
    },
  });
}

/** Leaves the body of `response` unread. Resolves with null if the body is not JSON. */
function readErrorBody(response: Response): Promise<ErrorBody | null> {
  return response
    .clone()
    .json()
    .catch(() => null);
}

interface ApiResult<Data> {
  data?: Data;
  error?: ErrorBody;
  response: Response;
}

/** Resolves with the body of a successful response; every failure becomes an `AppError`. */
export async function readResponse<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await request.catch(() => {
    throw new AppError('network_error', 'The request failed or timed out without a response');
  });
  if (response.ok) return data as Data;

  const { status, headers } = response;
  const retryAfterSeconds = Number(headers.get('Retry-After')) || null;
  const code = error?.code ?? (status === 413 ? 'body_too_large' : 'internal_error');
  throw new AppError(code, error?.message ?? `HTTP status ${status}`, {
    status,
    retryAfterSeconds,
  });
}
