import { z } from 'zod';
import { ApiError } from '../../http/errors.js';
import type { AdapterContext } from '../cloudAdapter.js';
import {
  createProtocolError,
  headerValueSchema,
  parseSuccessBody,
  sendCloudRequest,
  type CloudResponse,
} from '../cloudRequest.js';
import { parseJson } from '../json.js';

const UNAUTHORIZED_CODES = ['E0401', 'E0712'];

/** The cloud reports most failures inside a 200. */
const outcomeSchema = z.object({ success: z.boolean().nullish(), errorCode: z.string().nullish() });

/** What a browser would keep between the requests of one login. */
export const browserStateSchema = z.object({
  cookies: z.record(headerValueSchema, z.string().regex(/^[ -~]*$/)),
  csrfToken: headerValueSchema.optional(),
});

type BrowserState = z.output<typeof browserStateSchema>;

export interface SupernoteClient {
  browserState: BrowserState;
  /** Leaves the response to the caller. */
  sendRequest(path: string, body: object): Promise<CloudResponse>;
  /** Returns the successful response, parsed with `schema`. */
  callApi<Schema extends z.ZodType>(
    path: string,
    body: object,
    schema: Schema,
  ): Promise<z.output<Schema>>;
}

export function createSupernoteClient(
  { config, signal }: AdapterContext,
  {
    accessToken,
    browserState = { cookies: {} },
  }: { accessToken?: string; browserState?: BrowserState },
): SupernoteClient {
  let csrfRequest: Promise<unknown> | undefined;

  async function sendWithState(path: string, body?: object): Promise<CloudResponse> {
    const response = await sendCloudRequest(`${config.SUPERNOTE_API_URL}${path}`, {
      method: body ? 'POST' : 'GET',
      headers: createHeaders(browserState, accessToken),
      body: body && JSON.stringify(body),
      // A redirect would carry the access token to another host.
      redirect: 'manual',
      signal,
    });
    updateBrowserState(browserState, response.headers);
    return response;
  }

  async function sendRequest(path: string, body: object): Promise<CloudResponse> {
    // A host without CSRF protection returns no token, and needs none.
    if (!browserState.csrfToken) await (csrfRequest ??= sendWithState('/csrf'));
    const response = await sendWithState(path, body);
    if (response.status !== 403) return response;
    await sendWithState('/csrf');
    return sendWithState(path, body);
  }

  return {
    browserState,
    sendRequest,
    async callApi(path, body, schema) {
      const response = await sendRequest(path, body);
      const refusalCode = getRefusalCode(response);
      if (refusalCode === undefined) return parseSuccessBody(schema, response, path);
      if (!accessToken || !UNAUTHORIZED_CODES.includes(refusalCode))
        throw createProtocolError(path);
      throw new ApiError('source_unauthorized', 'The cloud refused the access token');
    },
  };
}

/** Returns the cloud's error code, which can be empty, when it refused the request. */
export function getRefusalCode({ status, body }: CloudResponse): string | undefined {
  if (status === 401) return 'E0401';
  const outcome = parseJson(outcomeSchema, body.toString());
  return outcome?.success === false ? (outcome.errorCode ?? '') : undefined;
}

function createHeaders({ cookies, csrfToken }: BrowserState, accessToken?: string): Headers {
  const headers = new Headers({ 'Content-Type': 'application/json' });
  const cookiePairs = Object.entries(cookies).map((pair) => pair.join('='));
  if (cookiePairs.length > 0) headers.set('Cookie', cookiePairs.join('; '));
  if (csrfToken) headers.set('X-XSRF-TOKEN', csrfToken);
  if (accessToken) headers.set('x-access-token', accessToken);
  return headers;
}

/** Any response can rotate the CSRF token, in its header or only in its cookie. */
function updateBrowserState(state: BrowserState, headers: Headers): void {
  for (const cookie of headers.getSetCookie()) {
    const [, name, value = ''] = /^([^=]+)=([^;]*)/.exec(cookie) ?? [];
    if (name) state.cookies[name] = value;
    if (name === 'XSRF-TOKEN') state.csrfToken = value || undefined;
  }
  state.csrfToken = headers.get('X-XSRF-TOKEN') ?? state.csrfToken;
}
