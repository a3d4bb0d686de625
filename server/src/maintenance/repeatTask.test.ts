import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { HOUR_MS } from '../durations.js';
import { repeatTask } from './repeatTask.js';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('repeatTask', () => {
  it('runs at once and after each interval', async () => {
    const task = vi.fn().mockResolvedValue(undefined);
    repeatTask(task, HOUR_MS);

    await vi.advanceTimersByTimeAsync(2 * HOUR_MS);

    expect(task).toHaveBeenCalledTimes(3);
  });

  it('retries a failed run after ten minutes', async () => {
    const task = vi.fn().mockRejectedValue(new Error('The database is unavailable'));
    repeatTask(task, HOUR_MS);

    await vi.advanceTimersByTimeAsync(10 * 60_000);

    expect(task).toHaveBeenCalledTimes(2);
  });

  it('aborts the run in progress and schedules no other when stopped', async () => {
    const task = (signal) => new Promise((resolve) => signal.addEventListener('abort', resolve));

    await repeatTask(task, HOUR_MS).stop();

    expect(vi.getTimerCount()).toBe(0);
  });
});
