import { useEffect } from 'react';
import { monitorAccess } from '@/services/billing/monitorAccess';
import { useSessionState } from './useSession';

export function useAccessMonitor(): void {
  const state = useSessionState();
  const journal = state.status === 'ready' ? state.journal : null;
  useEffect(() => (journal ? monitorAccess(journal) : undefined), [journal]);
}
