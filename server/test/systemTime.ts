import { onTestFinished, vi } from 'vitest';

/** Fixes `Date` at `time` until the calling test ends. Timers keep running. */
export function freezeTime(time: string | number = Date.now()) {
  vi.setSystemTime(time);
  onTestFinished(() => void vi.useRealTimers());
}

export function advanceTime(durationMs: number) {
  freezeTime(Date.now() + durationMs);
}
