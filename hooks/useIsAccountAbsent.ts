import { useSessionState } from './useSession';

/** False after a session expires, because its key and journal stay on the phone. */
export function useIsAccountAbsent(): boolean {
  const state = useSessionState();
  if (state.status === 'signedOut') return !state.hasSessionExpired;
  return state.status === 'accountDeleted';
}
