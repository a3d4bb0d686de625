import type { Decrypted } from '../crypto/envelope';
import type { Job } from '../database/schema';
import { findJob } from '../jobs/jobQueue';
import type { Journal, Store } from '../journal/types';
import { formatRecordKey } from '../records/records';
import { needsGeneration, readPeriodInput } from './periodInput';
import { enqueuePeriodJob, PERIOD_RULES, type Period } from './periods';
import { readReflection } from './reflectionRecords';
import type { ReflectionByKind, ReflectionKind } from './schemas';

export interface ReflectionState<Kind extends ReflectionKind = ReflectionKind> {
  reflection: Decrypted<ReflectionByKind[Kind]> | null;
  /** The reflection is missing or outdated, and the period has enough input for a new one. */
  isStale: boolean;
  /** The generation job; its `errorCode` is set after a failed attempt. */
  job: Job | null;
}

export async function readReflectionState<Kind extends ReflectionKind>(
  store: Store,
  period: Period<Kind>,
): Promise<ReflectionState<Kind>> {
  const reflection = await readReflection(store, period);
  const isStale = needsGeneration(period, await readPeriodInput(store, period), reflection);
  const job = await findJob(store, PERIOD_RULES[period.kind].jobType, formatRecordKey(period));
  return { reflection, isStale, job: job ?? null };
}

export function retryReflection(journal: Journal, period: Period): Promise<void> {
  return journal.runTransaction((transaction) =>
    enqueuePeriodJob(transaction, PERIOD_RULES[period.kind].jobType, period),
  );
}
