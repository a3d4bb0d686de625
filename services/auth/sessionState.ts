import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Dependencies } from '../dependencies';
import type { Journal } from '../journal/types';
import type { Account } from './account';
import type { SignInRequest } from './accountStorage';

export type SessionState =
  | { status: 'loading' }
  /** The keychain or the database failed. This never means that there is no key. */
  | { status: 'storageUnavailable' }
  /** `hasSessionExpired`: an account's key and journal are still on this phone. */
  | { status: 'signedOut'; lastEmail?: string; hasSessionExpired?: boolean }
  | { status: 'awaitingMail'; request: SignInRequest }
  | { status: 'accountDeleted' }
  /** `journal` belongs to a deleted account that had the address of `account`. It is offline. */
  | { status: 'orphanedJournal'; account: Account; journal: Journal }
  | { status: 'keySetup'; account: Account; contentKey: Uint8Array }
  /** `hasUnregisteredKey`: this phone started Key Setup, and another phone completed it first. */
  | { status: 'keyRestore'; account: Account; hasUnregisteredKey: boolean }
  | { status: 'restoringJournal'; account: Account; journal: Journal }
  | { status: 'ready'; account: Account; journal: Journal };

/** The root of the service layer. There is one for each launch. */
export interface Session {
  dependencies: Dependencies;
  state: StoreApi<SessionState>;
  /** Serializes the transitions of `state`. */
  mutex: Mutex;
  /** The running or last successful sign-in with a link's token. */
  linkSignIn: { token: string; result: Promise<void> } | null;
}

export function createSession(dependencies: Dependencies): Session {
  return {
    dependencies,
    state: createStore<SessionState>(() => ({ status: 'loading' })),
    mutex: new Mutex(),
    linkSignIn: null,
  };
}

export function setSessionState({ state }: Session, nextState: SessionState): void {
  state.setState(nextState, true);
}

/** Closes the current state, then enters the one that `getNextState` resolves with. Never rejects. */
export function runTransition(
  session: Session,
  getNextState: () => Promise<SessionState>,
): Promise<void> {
  return session.mutex.runExclusive(async () => {
    const state = session.state.getState();
    setSessionState(session, { status: 'loading' });
    try {
      if ('account' in state) state.account.abortRequests();
      if ('journal' in state) await state.journal.close();
      setSessionState(session, await getNextState());
    } catch (error) {
      session.dependencies.crashReporter.reportError(error);
      setSessionState(session, { status: 'storageUnavailable' });
    }
  });
}

export function findAccount(session: Session): Account | null {
  const state = session.state.getState();
  return 'account' in state ? state.account : null;
}

export function getAccount(session: Session): Account {
  const account = findAccount(session);
  if (!account) throw new Error(`The status ${session.state.getState().status} has no account`);
  return account;
}
