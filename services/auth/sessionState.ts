import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/client';
import type { User } from '../api/types';
import type { Dependencies } from '../dependencies';
import type { Journal } from '../journal/types';

export interface Account {
  user: User;
  api: ApiClient;
  abortRequests(): void;
  /** Ends the session on the server if it can be reached. Works after `abortRequests`. */
  revokeSession(): Promise<void>;
}

export type SessionState =
  | { status: 'loading' }
  /** The keychain or the database failed. This never means that there is no key. */
  | { status: 'storageUnavailable' }
  | { status: 'signedOut'; lastEmail?: string; hasSessionExpired?: boolean }
  | { status: 'accountDeleted' }
  | { status: 'keySetup'; account: Account; contentKey: Uint8Array }
  | { status: 'keyRestore'; account: Account }
  | { status: 'ready'; account: Account; journal: Journal };

/** The root of the service layer. There is one for each launch. */
export interface Session {
  dependencies: Dependencies;
  state: StoreApi<SessionState>;
  /** Serializes the transitions of `state`. */
  mutex: Mutex;
}

export function createSession(dependencies: Dependencies): Session {
  return {
    dependencies,
    state: createStore<SessionState>(() => ({ status: 'loading' })),
    mutex: new Mutex(),
  };
}

export function setSessionState({ state }: Session, nextState: SessionState): void {
  state.setState(nextState, true);
}

export function getAccount(session: Session): Account {
  const state = session.state.getState();
  if (!('account' in state)) throw new Error(`The status ${state.status} has no account`);
  return state.account;
}
