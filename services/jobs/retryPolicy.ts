import type { Job } from '../database/schema';
import { AppError, getErrorCode } from '../errors';

const MINUTE_MS = 60_000;
const RETRY_DELAYS_MS = [MINUTE_MS, 5 * MINUTE_MS, 30 * MINUTE_MS];
const INDEFINITE_RETRY_DELAY_MS = 30 * MINUTE_MS;
const DEFAULT_PAUSE_SECONDS = 60;
/** Unauthorized, Payment Required and Too Many Requests. */
const PAUSE_STATUSES = [401, 402, 429];

interface FailedRun {
  error: unknown;
  /** The attempts used before this run. */
  attemptCount: number;
  retriesIndefinitely: boolean;
  currentTimeMs: number;
}

/** Returns the schedule of a job after a failed run. A null `runAt` is a permanent failure. */
export function getRetrySchedule({
  error,
  attemptCount,
  retriesIndefinitely,
  currentTimeMs,
}: FailedRun): Pick<Job, 'attemptCount' | 'runAt'> {
  const response = error instanceof AppError ? error.response : undefined;
  const isPausedByServer = response !== undefined && PAUSE_STATUSES.includes(response.status);
  if (isPausedByServer || getErrorCode(error) === 'storage_full') {
    const pauseSeconds = response?.retryAfterSeconds ?? DEFAULT_PAUSE_SECONDS;
    return { attemptCount, runAt: currentTimeMs + pauseSeconds * 1000 };
  }

  const scheduledDelayMs = RETRY_DELAYS_MS[attemptCount];
  const isRejected = response !== undefined && response.status < 500;
  const isPermanent = !retriesIndefinitely && (isRejected || scheduledDelayMs === undefined);
  return {
    attemptCount: attemptCount + 1,
    runAt: isPermanent ? null : currentTimeMs + (scheduledDelayMs ?? INDEFINITE_RETRY_DELAY_MS),
  };
}
