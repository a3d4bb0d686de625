import type { Journal } from './types';

const MIN_DELAY_MS = 40;
const MAX_DELAY_MS = 400;
/** During steady commits, as in a restore, reading then takes at most a tenth of the time. */
const DELAY_TO_READ_DURATION_RATIO = 9;

/**
 * Calls `readAgain` after a commit, and when a job starts or ends. Changes during a call or the
 * delay after it cause one more call. Returns the unsubscribe function.
 */
export function watchJournal(journal: Journal, readAgain: () => Promise<void>): () => void {
  let isOutdated = false;
  let isReading = false;

  async function readUntilCurrent(): Promise<void> {
    isOutdated = true;
    if (isReading) return;
    isReading = true;
    while (isOutdated) {
      isOutdated = false;
      const startTimeMs = performance.now();
      await readAgain();
      const delayMs = (performance.now() - startTimeMs) * DELAY_TO_READ_DURATION_RATIO;
      const boundedDelayMs = Math.min(Math.max(delayMs, MIN_DELAY_MS), MAX_DELAY_MS);
      await new Promise((resolve) => setTimeout(resolve, boundedDelayMs));
    }
    isReading = false;
  }

  const unsubscribeFromCommits = journal.commitCount.subscribe(readUntilCurrent);
  const unsubscribeFromJobs = journal.jobRunner.state.subscribe(readUntilCurrent);
  return () => {
    isOutdated = false;
    unsubscribeFromCommits();
    unsubscribeFromJobs();
  };
}
