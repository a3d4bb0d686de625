import { createStore } from 'zustand/vanilla';
import type { Job, JobType } from '../database/schema';
import { getErrorCode, type ErrorCode } from '../errors';
import type { Journal } from '../journal/types';
import type { JobDefinition } from './jobDefinition';
import { resumeJobs } from './jobQueue';
import { createJobSelector, type JobSelector } from './jobSelection';
import { recordFailedRun, runJob } from './runJob';

const MAX_RUNNING_JOB_COUNT = 3;
/** Bounds the timer, so that a change of the phone's clock delays no job for longer. */
const MAX_TIMER_DELAY_MS = 60_000;

export interface JobRunnerState {
  isOnline: boolean;
  runningJobs: Job[];
}

/** Runs the queued jobs of one journal: three at a time, and one per target. */
export class JobRunner {
  readonly state = createStore<JobRunnerState>(() => ({ isOnline: true, runningJobs: [] }));

  private readonly tasks = new Set<Promise<void>>();
  private unsubscribeFunctions: (() => void)[] = [];
  private selector: JobSelector | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;
  private isScheduling = false;
  private isSchedulingRequested = false;

  constructor(
    private readonly getJournal: () => Journal,
    private readonly definitions: JobDefinition[],
  ) {}

  start(): void {
    const { access, commitCount, dependencies } = this.getJournal();
    this.unsubscribeFunctions = [
      commitCount.subscribe(() => this.scheduleJobs()),
      access.subscribe(({ isEntitled }, previous) => {
        if (isEntitled && !previous.isEntitled) this.resumeJobs('entitlement_required');
      }),
      this.state.subscribe(({ isOnline }, previous) => {
        if (isOnline && !previous.isOnline) this.resumeJobs('network_error');
      }),
      dependencies.connectivity.subscribe((isOnline) => this.state.setState({ isOnline })),
    ];
    this.scheduleJobs();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    for (const unsubscribe of this.unsubscribeFunctions) unsubscribe();
    await this.waitUntilIdle();
    clearTimeout(this.timer);
  }

  /** Resolves when no job is running and none can start. */
  async waitUntilIdle(): Promise<void> {
    while (this.tasks.size > 0) await Promise.all(this.tasks);
  }

  /** Starts the jobs that are due. Calls made during a scheduling pass cause one more pass. */
  scheduleJobs(): void {
    this.isSchedulingRequested = true;
    if (this.isScheduling) return;
    this.isScheduling = true;
    this.trackTask(async () => {
      try {
        while (this.isSchedulingRequested && !this.isStopped) {
          this.isSchedulingRequested = false;
          await this.startDueJobs();
        }
      } finally {
        this.isScheduling = false;
      }
    });
  }

  private async startDueJobs(): Promise<void> {
    const journal = this.getJournal();
    this.selector ??= createJobSelector(journal, this.definitions);
    while (this.state.getState().runningJobs.length < MAX_RUNNING_JOB_COUNT) {
      const currentTimeMs = journal.dependencies.clock.getCurrentTime().getTime();
      const job = await this.selector.selectNextJob({
        types: this.listStartableTypes(),
        excludedTargetIds: this.state.getState().runningJobs.map(({ targetId }) => targetId),
        currentTimeMs,
      });
      if (this.isStopped) return;

      const definition = this.definitions.find(({ type }) => type === job?.type);
      if (!job || !definition) {
        const nextRunTimeMs = await this.selector.selectNextRunTime(currentTimeMs);
        if (nextRunTimeMs !== null) this.setTimer(nextRunTimeMs - currentTimeMs);
        return;
      }
      this.trackTask(() => this.executeJob(definition, job));
    }
  }

  private async executeJob(definition: JobDefinition, job: Job): Promise<void> {
    const journal = this.getJournal();
    this.state.setState(({ runningJobs }) => ({ runningJobs: [...runningJobs, job] }));
    try {
      await runJob(journal, definition, job);
    } catch (error) {
      if (!(await this.isInterruption(error)))
        await recordFailedRun(journal, definition, job, error);
    } finally {
      this.state.setState(({ runningJobs }) => ({
        runningJobs: runningJobs.filter((runningJob) => runningJob !== job),
      }));
    }
    this.scheduleJobs();
  }

  /** A run that failed because the journal closed or the phone went offline uses no attempt. */
  private async isInterruption(error: unknown): Promise<boolean> {
    if (this.isStopped) return true;
    if (getErrorCode(error) !== 'network_error') return false;
    const isOnline = await this.getJournal().dependencies.connectivity.checkIsOnline();
    this.state.setState({ isOnline });
    return !isOnline;
  }

  private listStartableTypes(): JobType[] {
    const runningTypes = this.state.getState().runningJobs.map(({ type }) => type);
    return this.definitions
      .filter((definition) => this.isRequirementMet(definition))
      .filter(({ type, isSerial }) => !isSerial || !runningTypes.includes(type))
      .map(({ type }) => type);
  }

  private isRequirementMet({ requirement }: JobDefinition): boolean {
    if (requirement === 'none') return true;
    if (!this.state.getState().isOnline) return false;
    return requirement === 'network' || this.getJournal().access.getState().isEntitled;
  }

  private resumeJobs(errorCode: ErrorCode): void {
    this.trackTask(() =>
      this.getJournal().runTransaction((transaction) => resumeJobs(transaction, errorCode)),
    );
  }

  private setTimer(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleJobs(), Math.min(delayMs, MAX_TIMER_DELAY_MS));
  }

  /** A task rejects only when the queue itself cannot be read or written; the timer then retries. */
  private trackTask(run: () => Promise<void>): void {
    const task = run()
      .catch((error: unknown) => {
        const { crashReporter } = this.getJournal().dependencies;
        if (getErrorCode(error) !== 'storage_full') crashReporter.reportError(error);
        this.setTimer(MAX_TIMER_DELAY_MS);
      })
      .finally(() => this.tasks.delete(task));
    this.tasks.add(task);
  }
}
