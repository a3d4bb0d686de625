import { MINUTE_MS } from '../durations.js';

const RETRY_DELAY_MS = 10 * MINUTE_MS;

export interface RepeatedTask {
  /** Aborts the task's signal, and waits for a run in progress. */
  stop: () => Promise<void>;
}

/** Runs `task` now and `intervalMs` after each run. A failure is silent and is retried sooner. */
export function repeatTask(
  task: (signal: AbortSignal) => Promise<void>,
  intervalMs: number,
): RepeatedTask {
  const controller = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  let latestRun = runTask();

  async function runTask(): Promise<void> {
    const delayMs = await task(controller.signal).then(
      () => intervalMs,
      () => Math.min(intervalMs, RETRY_DELAY_MS),
    );
    timer = setTimeout(() => {
      latestRun = runTask();
    }, delayMs);
  }

  return {
    async stop() {
      controller.abort();
      await latestRun;
      clearTimeout(timer);
    },
  };
}
