import { createHmac } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { rateLimits } from '../database/schema.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from './errors.js';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowSeconds: number;
}

/** Counts one request for `key`, across all server instances; throws 429 past the limit. */
export async function consumeRateLimit(
  dependencies: Dependencies,
  limit: RateLimit,
  key: string,
): Promise<void> {
  try {
    await createLimiter(dependencies, limit).consume(hashKey(dependencies, key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new ApiError(
      'rate_limited',
      `${limit.name} is limited to ${limit.maxRequestCount} in ${limit.windowSeconds} seconds`,
      Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)),
    );
  }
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

/** The limiter stores keys as given, and they can be e-mail or IP addresses. */
function hashKey({ config }: Dependencies, key: string): string {
  return createHmac('sha256', config.SERVER_SECRET).update(key).digest('hex');
}
