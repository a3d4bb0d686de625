import {
  and,
  between,
  desc,
  eq,
  gt,
  inArray,
  isNotNull,
  isNull,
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
import { REJECTION_ERROR_CODES } from '../errors';
import type { Store } from '../journal/types';
import type { JobDefinition } from './jobDefinition';

const CURRENT_TIME_MS = sql.placeholder('currentTimeMs');
const LATEST_DATE_FIRST = [sql`${jobs.firstDate} desc nulls first`, sql`rowid`];

const blockingJobs = alias(jobs, 'blocking_jobs');

interface JobCriteria {
  types: JobType[];
  excludedTargetIds: string[];
  currentTimeMs: number;
}

export interface JobSelector {
  /** Returns the due job to start next: by priority, then latest date, then first queued. */
  selectNextJob(criteria: JobCriteria): Promise<Job | undefined>;
  /** Returns the earliest `runAt` after `currentTimeMs`, or null if there is none. */
  selectNextRunTime(currentTimeMs: number): Promise<number | null>;
}

/** Builds the queries once, since they run several times for each job. */
export function createJobSelector(store: Store, definitions: JobDefinition[]): JobSelector {
  const syncTypes = definitions
    .filter(({ priority }) => priority === 'sync')
    .map(({ type }) => type);
  const firstRowIds = definitions.map((definition) => selectFirstRowId(store, definition));
  const nextJobQuery = store.database
    .select()
    .from(jobs)
    .where(inArray(sql`rowid`, firstRowIds))
    .orderBy(desc(inArray(jobs.type, syncTypes)), ...LATEST_DATE_FIRST)
    .limit(1)
    .prepare();
  const nextRunTimeQuery = store.database
    .select({ runAt: min(jobs.runAt) })
    .from(jobs)
    .where(gt(jobs.runAt, CURRENT_TIME_MS))
    .prepare();

  return {
    async selectNextJob({ types, excludedTargetIds, currentTimeMs }) {
      const [job] = await nextJobQuery.all({
        types: JSON.stringify(types),
        excludedTargetIds: JSON.stringify(excludedTargetIds),
        currentTimeMs,
      });
      return job;
    },
    async selectNextRunTime(currentTimeMs) {
      const [row] = await nextRunTimeQuery.all({ currentTimeMs });
      return row?.runAt ?? null;
    },
  };
}

/** Selects one type's first startable job in the order of the index `jobs_date`, without sorting. */
function selectFirstRowId(store: Store, definition: JobDefinition): SQL {
  const query = store.database
    .select({ rowId: sql`rowid` })
    .from(jobs)
    .where(
      and(
        eq(jobs.type, definition.type),
        lte(jobs.runAt, CURRENT_TIME_MS),
        sql`${jobs.targetId} not in ${selectArrayValues('excludedTargetIds')}`,
        matchUnblockedDates(store, definition),
      ),
    )
    .orderBy(...LATEST_DATE_FIRST)
    .limit(1);
  // Tested outside `query`, so that the jobs of a waiting type are not scanned.
  const canStart = and(
    sql`${definition.type} in ${selectArrayValues('types')}`,
    matchUnblockedType(store, definition),
  );
  return sql`case when ${canStart} then ${query} end`;
}

function matchUnblockedType(store: Store, { waitsForAll }: JobDefinition): SQL | undefined {
  // A job that the server rejects may never succeed, so nothing waits for it.
  const isNotRejected = or(
    isNull(blockingJobs.errorCode),
    notInArray(blockingJobs.errorCode, REJECTION_ERROR_CODES),
  );
  return (
    waitsForAll && matchNoJob(store, waitsForAll, and(isNotNull(blockingJobs.runAt), isNotRejected))
  );
}

function matchUnblockedDates(store: Store, { waitsForSameDates }: JobDefinition): SQL | undefined {
  const isDueWithinDates = and(
    lte(blockingJobs.runAt, CURRENT_TIME_MS),
    between(blockingJobs.firstDate, jobs.firstDate, jobs.lastDate),
  );
  return waitsForSameDates && matchNoJob(store, waitsForSameDates, isDueWithinDates);
}

function matchNoJob({ database }: Store, types: JobType[], condition: SQL | undefined): SQL {
  return notExists(
    database
      .select({ type: blockingJobs.type })
      .from(blockingJobs)
      .where(and(inArray(blockingJobs.type, types), condition)),
  );
}

/** The placeholder takes a JSON array. */
function selectArrayValues(placeholderName: keyof JobCriteria): SQL {
  return sql`(select value from json_each(${sql.placeholder(placeholderName)}))`;
}
