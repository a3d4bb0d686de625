import { isReadable, UNREADABLE } from '../crypto/envelope';
import type { Job } from '../database/schema';
import { findJob } from '../jobs/jobQueue';
import type { Journal } from '../journal/types';
import { formatRecordKey } from '../records/records';
import { needsGeneration, readPeriodInput, type PeriodInput } from './periodInput';
import { enqueuePeriodJob, PERIOD_RULES, type Period } from './periods';
import { readReflection } from './reflectionRecords';
import type { ReflectionByKind, ReflectionKind } from './schemas';

type PauseReason = 'readOnly' | 'offline';
/** The reflection is missing or outdated, and the period has enough input for a new one. */
type StaleStatus = PauseReason | 'generating' | 'retrying' | 'failed';
export type ReflectionStatus = StaleStatus | 'current' | 'belowThreshold' | 'unreadable';

export interface ReflectionState<Kind extends ReflectionKind = ReflectionKind> {
  period: Period<Kind>;
  /** Null when missing or unreadable. A stale reflection stays until it is replaced. */
  reflection: ReflectionByKind[Kind] | null;
  status: ReflectionStatus;
  /** The generation job; its `errorCode` is set after a failed attempt. */
  job: Job | null;
}

/** A caller that has already read the period's input passes it as `knownInput`. */
export async function readReflectionState<Kind extends ReflectionKind>(
  journal: Journal,
  period: Period<Kind>,
  knownInput?: PeriodInput,
): Promise<ReflectionState<Kind>> {
  const input = knownInput ?? (await readPeriodInput(journal, period));
  const record = await readReflection(journal, period);
  const { jobType } = PERIOD_RULES[period.kind];
  const job = (await findJob(journal, jobType, formatRecordKey(period))) ?? null;

  function getStatus(): ReflectionStatus {
    if (record === UNREADABLE || input.unreadableCount > 0) return 'unreadable';
    if (needsGeneration(period, input, record)) return getPauseReason(journal) ?? getJobStatus(job);
    return record ? 'current' : 'belowThreshold';
  }

  return { period, job, status: getStatus(), reflection: isReadable(record) ? record : null };
}

/** Returns why pages and reflections cannot be processed now, or null when they can. */
export function getPauseReason({ access, jobRunner }: Journal): PauseReason | null {
  if (!access.getState().isEntitled) return 'readOnly';
  return jobRunner.state.getState().isOnline ? null : 'offline';
}

function getJobStatus(job: Job | null): StaleStatus {
  if (!job?.errorCode) return 'generating';
  return job.runAt === null ? 'failed' : 'retrying';
}

export function retryReflection(journal: Journal, period: Period): Promise<void> {
  return journal.runTransaction((transaction) =>
    enqueuePeriodJob(transaction, PERIOD_RULES[period.kind].jobType, period),
  );
}
