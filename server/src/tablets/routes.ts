import { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import type { ErrorCode } from '../http/errors.js';
import { consumeRateLimit, type RateLimit } from '../http/rateLimit.js';
import { defineRoute } from '../http/route.js';
import { createNotebookRenderer } from './notebookRenderer.js';
import {
  connectRequestSchema,
  connectResultSchema,
  listRequestSchema,
  listResultSchema,
  pullRequestSchema,
  pullResultSchema,
  tabletKindSchema,
  type TabletKind,
} from './schemas.js';
import { createTabletSource, type TabletSource } from './tabletSource.js';

/** Keeps the route from being used to guess a cloud's passwords or codes. */
const CONNECT_LIMIT: RateLimit = {
  name: 'source_connect',
  maxRequestCount: 20,
  windowSeconds: 60 * 60,
};

const CLOUD_ERROR_CODES: ErrorCode[] = [
  'source_protocol_changed',
  'source_rate_limited',
  'source_unavailable',
];

const sourceRoute = {
  method: 'post',
  access: 'entitlement',
  isRelay: true,
  params: z.object({ kind: tabletKindSchema }),
} as const;

function openSource(
  kind: TabletKind,
  signal: AbortSignal,
  dependencies: Dependencies,
): TabletSource {
  const { config, renderingPool, getCurrentTime } = dependencies;
  const renderer = createNotebookRenderer(renderingPool, signal);
  return createTabletSource(kind, { config, renderer, signal, currentTime: getCurrentTime() });
}

export const tabletRoutes = [
  defineRoute({
    ...sourceRoute,
    path: '/sources/{kind}/connect',
    summary: "Exchange a one-time code or a login for a tablet cloud's credentials",
    body: connectRequestSchema,
    response: connectResultSchema,
    errors: [
      'rate_limited',
      'source_account_locked',
      'source_code_invalid',
      'source_login_invalid',
      ...CLOUD_ERROR_CODES,
    ],
    async handle({ session, params, body, signal }, dependencies) {
      await consumeRateLimit(dependencies, CONNECT_LIMIT, session.user.id);
      return openSource(params.kind, signal, dependencies).connectAccount(body);
    },
  }),

  defineRoute({
    ...sourceRoute,
    path: '/sources/{kind}/notebooks',
    summary: 'List the notebooks; repeat with the cursor while hasMore',
    body: listRequestSchema,
    response: listResultSchema,
    errors: ['source_unauthorized', ...CLOUD_ERROR_CODES],
    handle: ({ params, body, signal }, dependencies) =>
      openSource(params.kind, signal, dependencies).list(body),
  }),

  defineRoute({
    ...sourceRoute,
    path: '/sources/{kind}/pull',
    summary: 'Render a batch of new and changed pages; repeat with the cursor while hasMore',
    body: pullRequestSchema,
    response: pullResultSchema,
    errors: ['source_unauthorized', ...CLOUD_ERROR_CODES],
    handle: ({ session, params, body, signal }, dependencies) =>
      openSource(params.kind, signal, dependencies).pull(body, session.user.timezone),
  }),
];
