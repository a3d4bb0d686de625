import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/client';
import type { User } from '../api/types';
import type { Dependencies } from '../dependencies';
import type { Journal } from '../journal/types';

export interface Account {
  user: User;
  api: ApiClient;
  abortRequests(): void;
}

export type SessionState =
  | { status: 'loading' }
  /** The keychain or the database failed. This never means that there is no key. */
  | { status: 'storageUnavailable' }
  | { status: 'signedOut' }
  | { status: 'keySetup'; account: Account; contentKey: Uint8Array }
  | { status: 'keyRestore'; account: Account }
  | { status: 'ready'; account: Account; journal: Journal };

/** The root of the service layer. There is one for each launch. */
export interface Session {
  dependencies: Dependencies;
  state: StoreApi<SessionState>;
}

export function createSession(dependencies: Dependencies): Session {
  return { dependencies, state: createStore<SessionState>(() => ({ status: 'loading' })) };
}

export function setSessionState({ state }: Session, nextState: SessionState): void {
  state.setState(nextState, true);
}
