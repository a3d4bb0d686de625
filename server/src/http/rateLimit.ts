import { and, eq, getTableName, lte, sql } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashWithServerSecret } from '../auth/tokens.js';
import { rateLimits } from '../database/schema.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from './errors.js';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowSeconds: number;
}

interface CountedRequest {
  rowKey: string;
  isAllowed: boolean;
  /** Unix time in milliseconds. */
  windowEndMs: number;
}

/** Counts one request for `key`, across all server instances; throws 429 past the limit. */
export async function consumeRateLimit(
  dependencies: Dependencies,
  limit: RateLimit,
  key: string,
): Promise<void> {
  assertAllowed(limit, await countRequest(dependencies, limit, key));
}

/** Like `consumeRateLimit`, but a request that is refused, or whose `task` fails, is not counted. */
export async function runWithRateLimit(
  dependencies: Dependencies,
  limit: RateLimit,
  key: string,
  task: () => Promise<void>,
): Promise<void> {
  const request = await countRequest(dependencies, limit, key);
  try {
    assertAllowed(limit, request);
    await task();
  } catch (error) {
    await refundRequest(dependencies, request);
    throw error;
  }
}

async function countRequest(
  dependencies: Dependencies,
  limit: RateLimit,
  key: string,
): Promise<CountedRequest> {
  const limiter = createLimiter(dependencies, limit);
  // The limiter stores keys as given, and they can be e-mail or IP addresses.
  const keyHash = hashWithServerSecret(dependencies.config, key);
  const result = await limiter.consume(keyHash).catch((rejection: unknown) => {
    if (rejection instanceof RateLimiterRes) return rejection;
    throw rejection;
  });
  return {
    rowKey: limiter.getKey(keyHash),
    isAllowed: result.consumedPoints <= limit.maxRequestCount,
    windowEndMs: Date.now() + result.msBeforeNext,
  };
}

function assertAllowed(limit: RateLimit, { isAllowed, windowEndMs }: CountedRequest): void {
  if (isAllowed) return;
  throw new ApiError(
    'rate_limited',
    `${limit.name} is limited to ${limit.maxRequestCount} in ${limit.windowSeconds} seconds`,
    Math.max(1, Math.ceil((windowEndMs - Date.now()) / 1000)),
  );
}

/**
 * The limiter's own `reward` would credit a later window, and would leave an emptied window
 * running, which shortens the window of the next request.
 */
async function refundRequest(
  { database }: Dependencies,
  { rowKey, windowEndMs }: CountedRequest,
): Promise<void> {
  const { key, points, expire } = rateLimits;
  await database
    .update(rateLimits)
    .set({
      points: sql`${points} - 1`,
      expire: sql`case when ${points} > 1 then ${expire} else 0 end`,
    })
    .where(and(eq(key, rowKey), lte(expire, windowEndMs)));
}

function createLimiter({ database }: Dependencies, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxRequestCount,
    duration: limit.windowSeconds,
  });
}
