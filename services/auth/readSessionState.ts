import { createApiClient } from '../api/client';
import type { User } from '../api/types';
import { deriveVerifiedKeys } from '../crypto/keyCheck';
import { generateContentKey } from '../crypto/keys';
import type { Dependencies } from '../dependencies';
import { openJournal } from '../journal/openJournal';
import type { Journal } from '../journal/types';
import { readPreference } from '../preferences';
import { createAccount, type Account } from './account';
import {
  CURRENT_USER,
  deleteAccountData,
  getSecretKey,
  listInactiveUsers,
  readContentKey,
  readVerifiedKeys,
  writeContentKey,
} from './accountStorage';
import { runTransition, type Session, type SessionState } from './sessionState';
import { readSignedOutState } from './signInRequest';

const OFFLINE_DEPENDENCIES: Pick<Dependencies, 'fetch' | 'connectivity'> = {
  fetch: () => Promise.reject(new Error('An orphaned journal sends no requests')),
  connectivity: {
    checkIsOnline: async () => false,
    subscribe(listener) {
      listener(false);
      return () => undefined;
    },
  },
};

/** Derives the session state from what the phone has stored. Does not use the network. */
export async function readSessionState(session: Session): Promise<SessionState> {
  const { dependencies } = session;
  const user = await readPreference(dependencies, CURRENT_USER);
  if (!user) return readSignedOutState(dependencies);
  const [sessionToken, storedKey] = await Promise.all([
    dependencies.secretStore.getItem(getSecretKey('sessionToken', user.id)),
    readContentKey(dependencies, user.id),
  ]);
  if (!sessionToken) return readSignedOutState(dependencies);

  const account = createAccount(dependencies, sessionToken, user, (hasDeletedAccount) => {
    void expireSession(session, user, { hasDeletedAccount });
  });
  const orphanedJournal = await openOrphanedJournal(dependencies, user);
  if (orphanedJournal) return { status: 'orphanedJournal', account, journal: orphanedJournal };
  return openAccount(dependencies, account, storedKey);
}

async function openAccount(
  dependencies: Dependencies,
  account: Account,
  storedKey: Uint8Array | null,
): Promise<SessionState> {
  const { api, user } = account;
  if (user.keyCheck === null) {
    // The key is stored before its words are shown, so a restart shows the same words.
    const contentKey = storedKey ?? generateContentKey();
    if (!storedKey) await writeContentKey(dependencies, user.id, contentKey);
    return { status: 'keySetup', account, contentKey };
  }

  const keys = storedKey && deriveVerifiedKeys(user, storedKey);
  if (!keys) return { status: 'keyRestore', account, hasUnregisteredKey: storedKey !== null };
  return { status: 'ready', account, journal: await openJournal(dependencies, api, user, keys) };
}

/** An address has one account at a time, so an inactive user with the same address was deleted. */
async function openOrphanedJournal(
  dependencies: Dependencies,
  user: User,
): Promise<Journal | null> {
  const inactiveUsers = await listInactiveUsers(dependencies);
  const deletedUser = inactiveUsers.find(({ id, email }) => email === user.email && id !== user.id);
  if (!deletedUser) return null;

  const keys = await readVerifiedKeys(dependencies, deletedUser);
  if (!keys) {
    await deleteAccountData(dependencies, deletedUser.id);
    return openOrphanedJournal(dependencies, user);
  }
  const offlineDependencies = { ...dependencies, ...OFFLINE_DEPENDENCIES };
  return openJournal(offlineDependencies, createApiClient(offlineDependencies), deletedUser, keys);
}

/** Keeps the key and the waiting pages for the next sign-in, unless this phone deleted the account. */
export function expireSession(
  session: Session,
  user: User,
  { hasDeletedAccount }: { hasDeletedAccount: boolean },
): Promise<void> {
  const { dependencies } = session;
  return runTransition(session, async () => {
    if (hasDeletedAccount) {
      await deleteAccountData(dependencies, user.id);
      return { status: 'accountDeleted' };
    }
    await dependencies.secretStore.deleteItem(getSecretKey('sessionToken', user.id));
    return readSessionState(session);
  });
}
