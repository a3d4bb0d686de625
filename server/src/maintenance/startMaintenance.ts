import { finishAccountDeletions } from '../account/deleteAccount.js';
import { deleteExpiredAuthRows } from '../auth/expiredRows.js';
import type { Dependencies } from '../dependencies.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations.js';
import { repeatTask, type RepeatedTask } from './repeatTask.js';
import { sweepBlobs } from './sweepBlobs.js';

/** Every task is idempotent, so several instances run them without coordination. */
export function startMaintenance(dependencies: Dependencies): RepeatedTask {
  const tasks = [
    repeatTask(() => finishAccountDeletions(dependencies), MINUTE_MS),
    repeatTask(() => deleteExpiredAuthRows(dependencies), HOUR_MS),
    repeatTask((signal) => sweepBlobs(dependencies, signal), DAY_MS),
  ];
  return {
    async stop() {
      await Promise.all(tasks.map((task) => task.stop()));
    },
  };
}
