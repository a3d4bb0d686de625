import { onTestFinished, vi } from 'vitest';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Fixes `Date` at `time` until the calling test ends. Timers keep running. */
export function freezeTime(time: string | number = Date.now()) {
  vi.setSystemTime(time);
  onTestFinished(() => void vi.useRealTimers());
}

export function advanceTime(durationMs: number) {
  freezeTime(Date.now() + durationMs);
}
