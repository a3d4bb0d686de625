import type { Clock } from '@/services/dependencies';

/** A running clock that starts on Wednesday 2027-01-06 at 12:00 local time. */
export class TestClock implements Clock {
  private offsetMs = new Date(2027, 0, 6, 12).getTime() - Date.now();

  getCurrentTime(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(time: Date): void {
    this.offsetMs = time.getTime() - Date.now();
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
