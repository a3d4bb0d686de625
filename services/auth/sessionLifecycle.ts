import { createApiClient } from '../api/client';
import type { User } from '../api/types';
import { matchesKeyCheck } from '../crypto/keyCheck';
import { deriveKeys, generateContentKey } from '../crypto/keys';
import { deleteLocalJournal, openJournal } from '../journal/openJournal';
import { readPreference, writePreference } from '../preferences';
import { CURRENT_USER, getSecretKey, readContentKey, writeContentKey } from './accountStorage';
import { setSessionState, type Account, type Session, type SessionState } from './sessionState';

/** Derives the session state from what the phone has stored. Does not use the network. */
export function loadSession(session: Session): Promise<void> {
  return runTransition(session, () => readSessionState(session));
}

/** Stops the account's requests and jobs, and leaves everything that is stored. */
export function closeSession(session: Session): Promise<void> {
  return runTransition(session, async () => ({ status: 'loading' }));
}

export function startSession(session: Session, sessionToken: string, user: User): Promise<void> {
  const { dependencies } = session;
  return runTransition(session, async () => {
    await dependencies.secretStore.setItem(getSecretKey('sessionToken', user.id), sessionToken);
    await writePreference(dependencies, CURRENT_USER, user);
    return readSessionState(session);
  });
}

/** Removes the account's key, journal and session from this phone. */
export function eraseLocalAccount(
  session: Session,
  userId: string,
  reason?: 'accountDeleted',
): Promise<void> {
  const { dependencies } = session;
  return runTransition(session, async () => {
    await dependencies.secretStore.deleteItem(getSecretKey('contentKey', userId));
    await deleteLocalJournal(dependencies, userId);
    await dependencies.secretStore.deleteItem(getSecretKey('sessionToken', userId));
    await writePreference(dependencies, CURRENT_USER, null);
    return reason ? { status: reason } : readSessionState(session);
  });
}

/** Closes the current state, then enters the one that `getNextState` resolves with. */
function runTransition(session: Session, getNextState: () => Promise<SessionState>): Promise<void> {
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

async function readSessionState(session: Session): Promise<SessionState> {
  const { dependencies } = session;
  const user = await readPreference(dependencies, CURRENT_USER);
  if (!user) return { status: 'signedOut' };
  const [sessionToken, storedKey] = await Promise.all([
    dependencies.secretStore.getItem(getSecretKey('sessionToken', user.id)),
    readContentKey(dependencies, user.id),
  ]);
  if (!sessionToken) return { status: 'signedOut', lastEmail: user.email, hasSessionExpired: true };
  const account = createAccount(session, sessionToken, user);

  if (user.keyCheck === null) {
    // The key is stored before its words are shown, so a restart shows the same words.
    const contentKey = storedKey ?? generateContentKey();
    if (!storedKey) await writeContentKey(dependencies, user.id, contentKey);
    return { status: 'keySetup', account, contentKey };
  }

  const keys = storedKey && deriveKeys(user.id, storedKey);
  if (!keys || !matchesKeyCheck(keys, user.keyCheck)) return { status: 'keyRestore', account };
  const journal = await openJournal(dependencies, account.api, user, keys);
  return { status: 'ready', account, journal };
}

function createAccount(session: Session, sessionToken: string, user: User): Account {
  const { dependencies } = session;
  const controller = new AbortController();
  const api = createApiClient(dependencies, {
    sessionToken,
    signal: controller.signal,
    onUnauthorized() {
      if (controller.signal.aborted) return;
      controller.abort();
      void expireSession(session, user.id);
    },
  });
  return {
    user,
    api,
    abortRequests: () => controller.abort(),
    async revokeSession() {
      const headers = { Authorization: `Bearer ${sessionToken}` };
      // The phone deletes the only copy of the token, so a session that is not revoked is unusable.
      await createApiClient(dependencies)
        .DELETE('/auth/session', { headers })
        .catch(() => undefined);
    },
  };
}

/** Keeps the key and the journal, so waiting pages are sent after the next sign-in. */
function expireSession(session: Session, userId: string): Promise<void> {
  return runTransition(session, async () => {
    await session.dependencies.secretStore.deleteItem(getSecretKey('sessionToken', userId));
    return readSessionState(session);
  });
}
