import type { JobDefinition } from '../jobs/jobDefinition';
import { cancelJobs, completeJob } from '../jobs/jobQueue';
import { parseRecordKey } from '../records/records';
import { needsGeneration, readPeriodInput } from './periodInput';
import {
  enqueuePeriodJob,
  enqueuePeriodJobs,
  getMonthPeriod,
  getWeekPeriod,
  PERIOD_RULES,
  type Period,
} from './periods';
import { prunePeriod } from './prunePeriod';

/** Prunes a period and queues its generation if it is stale. A day then queues its week and month. */
export const checkPeriodJob: JobDefinition = {
  type: 'checkPeriod',
  priority: 'processing',
  requirement: 'none',
  retriesIndefinitely: true,
  // A restore queues thousands of checks, which must leave room for other jobs and for reads.
  isSerial: true,
  // During a pull, a mirror can quote pages that have not arrived yet.
  waitsForAll: ['pull'],

  // The runner's own transaction follows and notifies the screens. It has nothing left to write.
  run: (journal, job) =>
    journal.runSilentTransaction(async (transaction) => {
      await completeJob(transaction, job);
      const period: Period = parseRecordKey(job.targetId);
      const { jobType } = PERIOD_RULES[period.kind];
      const input = await readPeriodInput(transaction, period);
      const reflection = await prunePeriod(transaction, period, input);
      if (needsGeneration(period, input, reflection)) {
        await enqueuePeriodJob(transaction, jobType, period);
      } else {
        await cancelJobs(transaction, [jobType], job.targetId);
      }

      if (period.kind === 'dailyMirror') {
        const reportPeriods = [getWeekPeriod(period.id), getMonthPeriod(period.id)];
        await enqueuePeriodJobs(transaction, 'checkPeriod', reportPeriods);
      }
    }),
};
