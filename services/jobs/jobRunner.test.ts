import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { TestNetwork } from '@/test/adapters/network';
import { createTestDependencies } from '@/test/testDependencies';
import { getDayRange, getWeekRange } from '@/utils/dates';
import { openDatabase } from '../database/openDatabase';
import { AppError } from '../errors';
import { jobDefinitions } from '../journal/jobDefinitions';
import { enqueueJob, findJob } from './jobQueue';
import { JobRunner } from './jobRunner';

const createResponseError = (code, status, retryAfterSeconds = null) =>
  new AppError(code, 'Test error', { status, retryAfterSeconds });
const SERVER_ERROR = createResponseError('model_unavailable', 503);
const NETWORK_ERROR = new AppError('network_error', 'Test error');

/** Starts a runner with the app's scheduling rules, in which every job calls the mock `run`. */
async function createRunner() {
  const network = new TestNetwork(fetch);
  const dependencies = createTestDependencies('', network);
  const { database, runTransaction } = await openDatabase(dependencies.databases, 'jobs.db');
  const run = vi.fn(async () => undefined);
  const recordFailure = vi.fn();
  const definitions = jobDefinitions.map((definition) => ({ ...definition, run, recordFailure }));
  const journal = {
    dependencies,
    database,
    access: createStore(() => ({ isEntitled: true })),
    commitCount: createStore(() => 0),
    async runTransaction(callback) {
      await runTransaction((transaction) => callback({ database: transaction }));
      journal.commitCount.setState((count) => count + 1);
    },
  };
  const jobRunner = new JobRunner(() => journal, definitions);
  const pendingRuns = [];
  jobRunner.start();
  onTestFinished(async () => {
    const stop = jobRunner.stop();
    for (const finishRun of pendingRuns) finishRun();
    await stop;
  });

  const runner = {
    journal,
    network,
    run,
    recordFailure,
    pendingRuns,
    listRuns: () => run.mock.calls.map(([, job]) => `${job.type} ${job.targetId}`),
    /** Later runs stay pending until their entry of `pendingRuns` is called. */
    suspendRuns: () =>
      run.mockImplementation(() => new Promise((resolve) => pendingRuns.push(resolve))),
    /** Each job is `[type, targetId, dateRange]`. */
    enqueueJobs: (...jobs) =>
      journal.runTransaction(async (transaction) => {
        for (const job of jobs) await enqueueJob(transaction, ...job);
      }),
    // The in-memory database needs no I/O, so scheduling ends within one turn of the event loop.
    waitForScheduling: () => new Promise((resolve) => setImmediate(resolve)),
    async runJobs(...jobs) {
      await runner.enqueueJobs(...jobs);
      await runner.waitForScheduling();
    },
    async advanceMinutes(minuteCount) {
      dependencies.clock.advanceTime(minuteCount * 60_000);
      jobRunner.scheduleJobs();
      await runner.waitForScheduling();
    },
    /** Returns the minutes, counted from now, in which a job ran. */
    async listRunMinutes(minuteCount) {
      const runMinutes = [];
      for (let minute = 1; minute <= minuteCount; minute += 1) {
        run.mockClear();
        await runner.advanceMinutes(1);
        if (run.mock.calls.length > 0) runMinutes.push(minute);
      }
      return runMinutes;
    },
  };
  return runner;
}

describe('job scheduling', () => {
  it('runs three jobs at a time', async () => {
    const runner = await createRunner();
    runner.suspendRuns();

    await runner.runJobs(...['a', 'b', 'c', 'd', 'e'].map((id) => ['uploadPage', id]));
    expect(runner.run).toHaveBeenCalledTimes(3);

    runner.pendingRuns[0]();
    await runner.waitForScheduling();
    expect(runner.run).toHaveBeenCalledTimes(4);
  });

  it('runs one job of a target at a time', async () => {
    const runner = await createRunner();
    runner.suspendRuns();

    await runner.runJobs(['uploadPage', 'a'], ['recognizePage', 'a'], ['recognizePage', 'b']);

    expect(runner.listRuns()).toEqual(['uploadPage a', 'recognizePage b']);
  });

  it('runs one period check at a time', async () => {
    const runner = await createRunner();
    runner.suspendRuns();

    await runner.runJobs(['checkPeriod', 'a'], ['checkPeriod', 'b'], ['uploadPage', 'c']);

    expect(runner.listRuns()).toEqual(['checkPeriod a', 'uploadPage c']);
  });

  it('runs a job once when it was queued twice', async () => {
    const runner = await createRunner();

    await runner.runJobs(['uploadPage', 'a'], ['uploadPage', 'a']);

    expect(runner.listRuns()).toEqual(['uploadPage a']);
  });

  it('runs a job again when it was queued during its run', async () => {
    const runner = await createRunner();
    runner.run.mockImplementationOnce(() => runner.enqueueJobs(['pushPage', 'a']));

    await runner.runJobs(['pushPage', 'a']);

    expect(runner.listRuns()).toEqual(['pushPage a', 'pushPage a']);
  });

  it('starts the job with the latest date first', async () => {
    const runner = await createRunner();

    await runner.runJobs(
      ['uploadPage', 'old', getDayRange('1998-01-22')],
      ['uploadPage', 'yesterday', getDayRange('2027-01-05')],
      ['recognizePage', 'today', getDayRange('2027-01-06')],
    );

    expect(runner.listRuns()).toEqual([
      'recognizePage today',
      'uploadPage yesterday',
      'uploadPage old',
    ]);
  });

  it('starts a sync job before a processing job with a later date', async () => {
    const runner = await createRunner();

    await runner.runJobs(
      ['uploadPage', 'today', getDayRange('2027-01-06')],
      ['pushPage', 'old', getDayRange('1998-01-22')],
    );

    expect(runner.listRuns()).toEqual(['pushPage old', 'uploadPage today']);
  });

  it('starts no upload until every deletion has succeeded', async () => {
    const runner = await createRunner();
    runner.run.mockRejectedValueOnce(SERVER_ERROR);

    await runner.runJobs(['uploadPage', 'a'], ['deletePage', 'b']);
    await runner.advanceMinutes(1);

    expect(runner.listRuns()).toEqual(['deletePage b', 'deletePage b', 'uploadPage a']);
  });

  it('checks no period during a pull', async () => {
    const runner = await createRunner();
    runner.suspendRuns();

    await runner.runJobs(['checkPeriod', 'a'], ['pull', 'account']);

    expect(runner.listRuns()).toEqual(['pull account']);
  });

  it('delays only the report whose days are queued', async () => {
    const runner = await createRunner();
    runner.suspendRuns();

    await runner.runJobs(
      ['reflectDay', 'today', getDayRange('2027-01-06')],
      ['reflectReport', 'thisWeek', getWeekRange('2027-01-04')],
      ['reflectReport', 'lastWeek', getWeekRange('2026-12-28')],
    );

    expect(runner.listRuns()).toEqual(['reflectDay today', 'reflectReport lastWeek']);
  });

  it('does not wait for a push that the server rejects', async () => {
    const runner = await createRunner();
    runner.run.mockRejectedValueOnce(createResponseError('body_too_large', 413));

    await runner.runJobs(['pushPage', 'a'], ['reflectDay', 'b']);

    expect(runner.listRuns()).toEqual(['pushPage a', 'reflectDay b']);
  });

  it('starts a job when it falls due', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
    onTestFinished(() => vi.useRealTimers());
    const runner = await createRunner();
    runner.run.mockRejectedValueOnce(SERVER_ERROR);
    await runner.runJobs(['uploadPage', 'a']);

    await vi.advanceTimersByTimeAsync(60_000);
    await runner.waitForScheduling();

    expect(runner.run).toHaveBeenCalledTimes(2);
  });
});

describe('job retries', () => {
  it.each(['renderPdf', 'recognizePage', 'reflectDay', 'reflectReport'])(
    'retries %s after 1, 5 and 30 minutes, and then fails it',
    async (type) => {
      const runner = await createRunner();
      runner.run.mockRejectedValue(SERVER_ERROR);

      await runner.runJobs([type, 'a']);

      expect(await runner.listRunMinutes(100)).toEqual([1, 6, 36]);
      expect(runner.recordFailure).toHaveBeenCalledOnce();
    },
  );

  it.each(['uploadPage', 'pushPage', 'pushRecord', 'pull', 'deletePage'])(
    'keeps retrying %s every 30 minutes',
    async (type) => {
      const runner = await createRunner();
      runner.run.mockRejectedValue(SERVER_ERROR);

      await runner.runJobs([type, 'a']);

      expect(await runner.listRunMinutes(100)).toEqual([1, 6, 36, 66, 96]);
    },
  );

  it('fails a recognition at once on status 422', async () => {
    const runner = await createRunner();
    runner.run.mockRejectedValue(createResponseError('image_unreadable', 422));

    await runner.runJobs(['recognizePage', 'a']);

    expect(await findJob(runner.journal, 'recognizePage', 'a')).toMatchObject({ runAt: null });
  });

  it('uses an attempt for a network error while online', async () => {
    const runner = await createRunner();
    runner.run.mockRejectedValue(NETWORK_ERROR);

    await runner.runJobs(['recognizePage', 'a']);

    expect(await findJob(runner.journal, 'recognizePage', 'a')).toMatchObject({ attemptCount: 1 });
  });
});

describe('job pauses', () => {
  it.each([
    createResponseError('unauthorized', 401),
    createResponseError('entitlement_required', 402),
    createResponseError('rate_limited', 429),
    new AppError('storage_full', 'Test error'),
  ])('uses no attempt for $code', async (error) => {
    const runner = await createRunner();
    runner.run.mockRejectedValue(error);

    await runner.runJobs(['recognizePage', 'a']);

    expect(await findJob(runner.journal, 'recognizePage', 'a')).toMatchObject({ attemptCount: 0 });
  });

  it('waits for the duration of Retry-After', async () => {
    const runner = await createRunner();
    runner.run.mockRejectedValueOnce(createResponseError('rate_limited', 429, 600));

    await runner.runJobs(['recognizePage', 'a']);

    expect(await runner.listRunMinutes(20)).toEqual([10]);
  });

  it('repeats a run that went offline on reconnection, using no attempt', async () => {
    const runner = await createRunner();
    runner.run.mockImplementationOnce(async () => {
      runner.network.setIsOnline(false);
      throw NETWORK_ERROR;
    });
    await runner.runJobs(['recognizePage', 'a']);

    runner.network.setIsOnline(true);
    await runner.waitForScheduling();

    expect(runner.run.mock.calls.map(([, job]) => job.attemptCount)).toEqual([0, 0]);
  });

  it('runs only local jobs while offline', async () => {
    const runner = await createRunner();
    runner.network.setIsOnline(false);

    await runner.runJobs(['uploadPage', 'a'], ['pushPage', 'b'], ['checkPeriod', 'c']);

    expect(runner.listRuns()).toEqual(['checkPeriod c']);
  });

  it('holds processing, but not sync, until the entitlement is renewed', async () => {
    const runner = await createRunner();
    runner.journal.access.setState({ isEntitled: false });

    await runner.runJobs(['uploadPage', 'a'], ['pushPage', 'b']);
    expect(runner.listRuns()).toEqual(['pushPage b']);

    runner.journal.access.setState({ isEntitled: true });
    await runner.waitForScheduling();
    expect(runner.listRuns()).toEqual(['pushPage b', 'uploadPage a']);
  });
});
