import { MIRROR_DEADLINE_HOUR } from '@/constants/limits';
import { translate } from '@/locales';
import type { DayState } from '@/services/reflections/dayState';
import { formatTimeOfDay } from '@/utils/formatDate';
import { describeFailure } from './mirrorText';

/** Explains why a day's mirror is missing or stale. */
export function describeDayStatus(
  status: Exclude<DayState['status'], 'current' | 'empty'>,
  job: DayState['job'],
): string {
  return translate(`mirror.statuses.${status}.message`, {
    cause: describeFailure(job),
    time: formatTimeOfDay(MIRROR_DEADLINE_HOUR, 0, 'wholeHour'),
  });
}
