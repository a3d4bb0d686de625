import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { User } from '@/services/api/types';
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

export function useSignedInUser(): User | null {
  return useStore(useSession().state, (state) => ('account' in state ? state.account.user : null));
}

export function useDependencies(): Dependencies {
  return useSession().dependencies;
}
