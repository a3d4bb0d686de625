import { router } from 'expo-router';
import { useAccess } from './useJournal';

/** Returns a function that runs an action, or opens the Paywall when the journal is read-only. */
export function useEntitlementGuard(): (action: () => void) => void {
  const { isEntitled } = useAccess();
  return (action) => (isEntitled ? action() : router.push('/paywall'));
}
