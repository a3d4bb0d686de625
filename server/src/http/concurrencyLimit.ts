import { ApiError } from './errors.js';

const RETRY_AFTER_SECONDS = 10;

type TaskRunner = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs a task, or rejects at once when `maxTaskCount` are running. */
export function createConcurrencyLimit(maxTaskCount: number): TaskRunner {
  let taskCount = 0;
  return async (task) => {
    if (taskCount >= maxTaskCount) {
      const message = `The limit of ${maxTaskCount} concurrent relay requests is reached`;
      throw new ApiError('server_busy', message, RETRY_AFTER_SECONDS);
    }
    taskCount += 1;
    try {
      return await task();
    } finally {
      taskCount -= 1;
    }
  };
}
