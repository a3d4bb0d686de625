import { formatTime } from '@/utils/formatDate';

export const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

/** Uses a fixed date, because today may be one on which the clocks skip `hour`. */
export function formatTimeOfDay(hour: number, minute = 0): string {
  return formatTime(new Date(2001, 0, 1, hour, minute));
}
