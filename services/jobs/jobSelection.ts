import {
  and,
  between,
  desc,
  eq,
  gt,
  inArray,
  isNotNull,
  lte,
  min,
  notExists,
  notInArray,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { jobs, type Job, type JobType } from '../database/schema';
import type { Store } from '../journal/types';
import type { JobDefinition } from './jobDefinition';

const blockingJobs = alias(jobs, 'blocking_jobs');

interface JobCriteria {
  definitions: JobDefinition[];
  excludedTargetIds: string[];
  currentTimeMs: number;
}

/** Returns the due job to start next: by priority, then latest date, then first queued. */
export async function selectNextJob(
  store: Store,
  { definitions, excludedTargetIds, currentTimeMs }: JobCriteria,
): Promise<Job | undefined> {
  const syncTypes = definitions
    .filter(({ priority }) => priority === 'sync')
    .map(({ type }) => type);
  const [job] = await store.database
    .select()
    .from(jobs)
    .where(
      and(
        lte(jobs.runAt, currentTimeMs),
        notInArray(jobs.targetId, excludedTargetIds),
        or(...definitions.map((definition) => matchUnblocked(store, definition, currentTimeMs))),
      ),
    )
    .orderBy(
      desc(inArray(jobs.type, syncTypes)),
      sql`${jobs.firstDate} desc nulls first`,
      sql`rowid`,
    )
    .limit(1);
  return job;
}

/** Returns the earliest `runAt` after `currentTimeMs`, or null if there is none. */
export async function selectNextRunTime(
  { database }: Store,
  currentTimeMs: number,
): Promise<number | null> {
  const [row] = await database
    .select({ runAt: min(jobs.runAt) })
    .from(jobs)
    .where(gt(jobs.runAt, currentTimeMs));
  return row?.runAt ?? null;
}

function matchUnblocked(
  { database }: Store,
  { type, waitsForAll, waitsForSameDates }: JobDefinition,
  currentTimeMs: number,
): SQL | undefined {
  const matchNoBlockingJob = (types: JobType[], ...conditions: SQL[]): SQL =>
    notExists(
      database
        .select({ type: blockingJobs.type })
        .from(blockingJobs)
        .where(and(inArray(blockingJobs.type, types), ...conditions)),
    );
  return and(
    eq(jobs.type, type),
    waitsForAll && matchNoBlockingJob(waitsForAll, isNotNull(blockingJobs.runAt)),
    waitsForSameDates &&
      matchNoBlockingJob(
        waitsForSameDates,
        lte(blockingJobs.runAt, currentTimeMs),
        between(blockingJobs.firstDate, jobs.firstDate, jobs.lastDate),
      ),
  );
}
