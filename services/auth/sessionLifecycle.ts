import type { User } from '../api/types';
import { writePreference } from '../preferences';
import {
  deleteAccountData,
  getSecretKey,
  replaceCurrentUser,
  SIGN_IN_REQUEST,
} from './accountStorage';
import { readSessionState } from './readSessionState';
import { runTransition, type Session } from './sessionState';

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
    await replaceCurrentUser(dependencies, user);
    await writePreference(dependencies, SIGN_IN_REQUEST, null);
    return readSessionState(session);
  });
}

/** Removes the key, journal and session of `userId` from this phone. */
export function eraseLocalAccount(session: Session, userId: string): Promise<void> {
  return runTransition(session, async () => {
    await deleteAccountData(session.dependencies, userId);
    return readSessionState(session);
  });
}
