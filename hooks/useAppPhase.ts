import { createStore, useStore, type StoreApi } from 'zustand';
import { getAppPhase, type AppPhase } from '@/services/auth/appPhase';
import type { Access } from '@/services/billing/access';
import { useSessionState } from './useSession';

type AccessStore = Pick<StoreApi<Access | null>, 'getState' | 'getInitialState' | 'subscribe'>;

const emptyAccessStore = createStore<null>(() => null);

export function useAppPhase(): AppPhase {
  const state = useSessionState();
  const accessStore: AccessStore =
    state.status === 'ready' ? state.journal.access : emptyAccessStore;
  return useStore(accessStore, (access) => getAppPhase(state.status, access));
}
