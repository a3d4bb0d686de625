import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
// sharp must be loaded by the main thread, or its shared libraries are unloaded with a worker.
import 'sharp';
import type { TaskInput, TaskName, TaskOutput } from './worker.js';

/** PDFium can take up to 2 GB for a thread. */
const MAX_THREAD_COUNT = 4;
const IDLE_TIMEOUT_MS = 60_000;

export class RenderingTimeoutError extends Error {}

export interface RenderingPool {
  /**
   * Ends the task's thread when `signal` aborts or `timeoutMs` passes. The time spent waiting for a
   * free thread does not count.
   */
  runTask<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
    options: { timeoutMs: number; signal: AbortSignal },
  ): Promise<TaskOutput<Name>>;
  close(): Promise<void>;
}

/** Starts no thread before the first task. `workerUrl` is a module that exports `worker.ts`. */
export function createRenderingPool(workerUrl: URL): RenderingPool {
  const maxThreads = Math.min(availableParallelism(), MAX_THREAD_COUNT);
  const piscina = new Piscina({ minThreads: 0, maxThreads, idleTimeout: IDLE_TIMEOUT_MS });
  const runOnFreeThread = pLimit(maxThreads);
  // Passed with each task, so that a module that fails to load rejects the task.
  const filename = fileURLToPath(workerUrl);

  return {
    runTask: (name, input, options) =>
      runOnFreeThread(async () => {
        const timeoutSignal = AbortSignal.timeout(options.timeoutMs);
        const signal = AbortSignal.any([options.signal, timeoutSignal]);
        try {
          const output: unknown = await piscina.run({ name, input }, { filename, signal });
          return output as TaskOutput<typeof name>;
        } catch (error) {
          if (!timeoutSignal.aborted) throw error;
          throw new RenderingTimeoutError(`${name} exceeded ${options.timeoutMs} ms`);
        }
      }),
    close: () => piscina.destroy(),
  };
}
