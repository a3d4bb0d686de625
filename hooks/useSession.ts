import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Session, SessionState } from '@/services/auth/sessionState';
import type { Dependencies } from '@/services/dependencies';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires an AppProviders ancestor');
  return session;
}

export function useSessionState(): SessionState {
  return useStore(useSession().state);
}

export function useDependencies(): Dependencies {
  return useSession().dependencies;
}
