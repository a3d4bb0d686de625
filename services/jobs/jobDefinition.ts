import type { Job, JobType } from '../database/schema';
import type { ErrorCode } from '../errors';
import type { Journal, Transaction } from '../journal/types';

/** Returned by a job that must run again at `runAt`; this uses no attempt. */
export interface Postponement {
  runAt: Date;
}

export interface JobDefinition {
  type: JobType;
  /** `sync` jobs are short, and start before any `processing` job. */
  priority: 'sync' | 'processing';
  /** The job is paused while this is missing. `entitlement` includes `network`. */
  requirement: 'none' | 'network' | 'entitlement';
  /** If false, the job fails permanently after the last delay of the retry schedule. */
  retriesIndefinitely: boolean;
  /** If true, one job of this type runs at a time. */
  isSerial?: boolean;
  /** The job waits while any job of these types is queued, including one that awaits a retry. */
  waitsForAll?: JobType[];
  /** The job waits while a job of these types is due or running within its date range. */
  waitsForSameDates?: JobType[];
  /** Must be safe to run twice. */
  run(journal: Journal, job: Job): Promise<Postponement | void>;
  /** Runs in the transaction that marks the job as permanently failed. */
  recordFailure?(transaction: Transaction, failure: JobFailure): Promise<void>;
}

export interface JobFailure {
  job: Job;
  errorCode: ErrorCode;
  failedAt: Date;
}
