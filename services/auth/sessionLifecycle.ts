import { createApiClient } from '../api/client';
import type { User } from '../api/types';
import { matchesKeyCheck } from '../crypto/keyCheck';
import { deriveKeys, generateContentKey } from '../crypto/keys';
import { deleteLocalJournal, openJournal } from '../journal/openJournal';
import { readPreference, writePreference } from '../preferences';
import { CURRENT_USER, getSecretKey, readContentKey, writeContentKey } from './accountStorage';
import { setSessionState, type Account, type Session, type SessionState } from './sessionState';

/** Derives the session state from what the phone has stored. Does not use the network. */
export async function loadSession(session: Session): Promise<void> {
  await closeSession(session);
  try {
    setSessionState(session, await readSessionState(session));
  } catch (error) {
    session.dependencies.crashReporter.reportError(error);
    setSessionState(session, { status: 'storageUnavailable' });
  }
}

/** Stops the account's requests and jobs, and leaves everything that is stored. */
export async function closeSession(session: Session): Promise<void> {
  const state = session.state.getState();
  setSessionState(session, { status: 'loading' });
  if ('account' in state) state.account.abortRequests();
  if ('journal' in state) await state.journal.close();
}

export async function startSession(
  session: Session,
  sessionToken: string,
  user: User,
): Promise<void> {
  const { dependencies } = session;
  await dependencies.secretStore.setItem(getSecretKey('sessionToken', user.id), sessionToken);
  await writePreference(dependencies, CURRENT_USER, user);
  await loadSession(session);
}

/** Removes the account's session, key and journal from this phone. */
export async function eraseLocalAccount(session: Session, userId: string): Promise<void> {
  const { dependencies } = session;
  await closeSession(session);
  try {
    await dependencies.secretStore.deleteItem(getSecretKey('sessionToken', userId));
    await dependencies.secretStore.deleteItem(getSecretKey('contentKey', userId));
    await deleteLocalJournal(dependencies, userId);
    await writePreference(dependencies, CURRENT_USER, null);
  } finally {
    await loadSession(session);
  }
}

async function readSessionState(session: Session): Promise<SessionState> {
  const { dependencies } = session;
  const user = await readPreference(dependencies, CURRENT_USER);
  if (!user) return { status: 'signedOut' };
  const [sessionToken, storedKey] = await Promise.all([
    dependencies.secretStore.getItem(getSecretKey('sessionToken', user.id)),
    readContentKey(dependencies, user.id),
  ]);
  if (!sessionToken) return { status: 'signedOut' };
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
      expireSession(session, user.id).catch(dependencies.crashReporter.reportError);
    },
  });
  return { user, api, abortRequests: () => controller.abort() };
}

/** Keeps the key and the journal, so waiting pages are sent after the next sign-in. */
async function expireSession(session: Session, userId: string): Promise<void> {
  await closeSession(session);
  setSessionState(session, { status: 'signedOut' });
  await session.dependencies.secretStore.deleteItem(getSecretKey('sessionToken', userId));
}
