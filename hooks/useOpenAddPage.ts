import { router } from 'expo-router';
import type { IsoDate } from '@/utils/dates';
import { useEntitlementGuard } from './useEntitlementGuard';

/** Returns a handler that opens Add Page on `date` (today by default), or the Paywall if read-only. */
export function useOpenAddPage(date?: IsoDate): () => void {
  const runIfEntitled = useEntitlementGuard();
  return () => runIfEntitled(() => router.push({ pathname: '/add', params: { date } }));
}
