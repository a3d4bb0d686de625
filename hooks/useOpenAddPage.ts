import { router } from 'expo-router';
import { useAccess } from '@/hooks/useJournal';
import type { IsoDate } from '@/utils/dates';

/** Returns a handler that opens Add Page on `date` (today by default), or the Paywall if read-only. */
export function useOpenAddPage(date?: IsoDate): () => void {
  const { isEntitled } = useAccess();
  return () => router.push(isEntitled ? { pathname: '/add', params: { date } } : '/paywall');
}
