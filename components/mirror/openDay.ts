import { router } from 'expo-router';
import type { IsoDate } from '@/utils/dates';

export function openDay(date: IsoDate): void {
  router.push(`/day/${date}`);
}
