import { useLocalSearchParams } from 'expo-router';
import { isEntryDate, type IsoDate } from '@/utils/dates';
import { useToday } from './useToday';

/** Returns the route's `date` parameter, or today when it is missing or invalid. */
export function useDateParameter(): IsoDate {
  const { date } = useLocalSearchParams();
  const today = useToday();
  return isEntryDate(date) ? date : today;
}
