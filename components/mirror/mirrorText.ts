import { translate } from '@/locales';
import type { Job } from '@/services/database/schema';
import type { DayStatus } from '@/services/reflections/dayState';
import type { ReflectionStatus } from '@/services/reflections/reflectionState';
import type { DailyMirror } from '@/services/reflections/schemas';
import { describeErrorCode } from '../ui/errorText';

export function describeMoodAndEnergy({ moodLabel, energy }: DailyMirror): string {
  return translate('mirror.moodAndEnergy', {
    mood: translate(`mirror.moods.${moodLabel}`),
    energy,
  });
}

/** True while work that needs nothing from the user is under way. */
export function isInProgress(status: DayStatus | ReflectionStatus): boolean {
  return status === 'reading' || status === 'generating';
}

/** Returns the mark of prose that is on screen but stale. */
export function describeFreshness(status: DayStatus | ReflectionStatus): string | undefined {
  if (status === 'current') return undefined;
  return translate(isInProgress(status) ? 'mirror.updating' : 'mirror.outdated');
}

/** Returns the cause of the job's last failed attempt, or an empty string. */
export function describeFailure(job: Job | null): string {
  return job?.errorCode ? describeErrorCode(job.errorCode) : '';
}

/** Writes a sign before any value but 0, with a typographic minus. */
export function formatSignedNumber(value: number): string {
  if (value === 0) return '0';
  return `${value > 0 ? '+' : '−'}${Math.abs(value)}`;
}
