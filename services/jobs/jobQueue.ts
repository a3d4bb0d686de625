import { and, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import { v4 as generateUuid } from 'uuid';
import type { DateRange } from '@/utils/dates';
import { jobs, type Job, type JobType } from '../database/schema';
import type { ErrorCode } from '../errors';
import type { Store, Transaction } from '../journal/types';

/** Queues a job to run now. Queueing an existing job resets its attempts and runs it again. */
export function enqueueJob(
  transaction: Transaction,
  type: JobType,
  targetId: string,
  dateRange?: DateRange,
): Promise<void> {
  return enqueueJobs(transaction, type, [{ targetId, ...dateRange }]);
}

/** Like `enqueueJob`, with one statement for all `targets`. */
export async function enqueueJobs(
  { database }: Transaction,
  type: JobType,
  targets: (Pick<Job, 'targetId'> & Partial<DateRange>)[],
): Promise<void> {
  if (targets.length === 0) return;
  const schedule = { attemptCount: 0, runAt: 0, errorCode: null };
  await database
    .insert(jobs)
    .values(targets.map((target) => ({ ...target, ...schedule, type, revision: generateUuid() })))
    .onConflictDoUpdate({
      target: [jobs.type, jobs.targetId],
      set: {
        ...schedule,
        revision: sql`excluded.revision`,
        firstDate: sql`excluded.first_date`,
        lastDate: sql`excluded.last_date`,
      },
    });
}

export async function cancelJobs(
  { database }: Transaction,
  types: JobType[],
  targetId: string,
): Promise<void> {
  await database.delete(jobs).where(and(inArray(jobs.type, types), eq(jobs.targetId, targetId)));
}

export async function findJob(
  { database }: Store,
  type: JobType,
  targetId: string,
): Promise<Job | undefined> {
  const [job] = await database
    .select()
    .from(jobs)
    .where(and(eq(jobs.type, type), eq(jobs.targetId, targetId)));
  return job;
}

export function listJobs({ database }: Store, types: JobType[]): Promise<Job[]> {
  return database.select().from(jobs).where(inArray(jobs.type, types));
}

/** False when the job was cancelled or queued again, which makes the result of its run obsolete. */
export async function isJobCurrent(store: Store, job: Job): Promise<boolean> {
  return (await findJob(store, job.type, job.targetId))?.revision === job.revision;
}

/** Does nothing when the job was queued again during its run. */
export async function completeJob({ database }: Transaction, job: Job): Promise<void> {
  await database.delete(jobs).where(matchRevision(job));
}

/** Does nothing when the job was queued again during its run. */
export async function rescheduleJob(
  { database }: Transaction,
  job: Job,
  schedule: Partial<Pick<Job, 'attemptCount' | 'runAt' | 'errorCode' | 'firstDate' | 'lastDate'>>,
): Promise<void> {
  await database.update(jobs).set(schedule).where(matchRevision(job));
}

/** Ends the retry delay of the jobs whose last run failed with `errorCode`. */
export async function resumeJobs({ database }: Transaction, errorCode: ErrorCode): Promise<void> {
  await database
    .update(jobs)
    .set({ runAt: 0 })
    .where(and(eq(jobs.errorCode, errorCode), isNotNull(jobs.runAt)));
}

function matchRevision(job: Job): SQL | undefined {
  return and(eq(jobs.targetId, job.targetId), eq(jobs.revision, job.revision));
}
