import type { Job } from '../database/schema';
import { getErrorCode } from '../errors';
import type { Journal } from '../journal/types';
import type { JobDefinition } from './jobDefinition';
import { completeJob, isJobCurrent, rescheduleJob } from './jobQueue';
import { getRetrySchedule } from './retryPolicy';

/** Runs `job`, then removes or postpones it. Rejects when the run fails. */
export async function runJob(journal: Journal, definition: JobDefinition, job: Job): Promise<void> {
  const postponement = await definition.run(journal, job);
  await journal.runTransaction((transaction) =>
    postponement
      ? rescheduleJob(transaction, job, { runAt: postponement.runAt.getTime(), errorCode: null })
      : completeJob(transaction, job),
  );
}

/** Schedules the retry of a job whose run rejected with `error`, or fails it permanently. */
export async function recordFailedRun(
  journal: Journal,
  definition: JobDefinition,
  job: Job,
  error: unknown,
): Promise<void> {
  const { clock, crashReporter } = journal.dependencies;
  const errorCode = getErrorCode(error);
  if (errorCode === 'unknown_error') crashReporter.reportError(error);

  const failedAt = clock.getCurrentTime();
  const schedule = getRetrySchedule({
    error,
    attemptCount: job.attemptCount,
    retriesIndefinitely: definition.retriesIndefinitely,
    currentTimeMs: failedAt.getTime(),
  });
  await journal.runTransaction(async (transaction) => {
    if (!(await isJobCurrent(transaction, job))) return;
    await rescheduleJob(transaction, job, { ...schedule, errorCode });
    if (schedule.runAt === null) {
      await definition.recordFailure?.(transaction, { job, errorCode, failedAt });
    }
  });
}
