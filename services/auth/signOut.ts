import { eq, isNull, or } from 'drizzle-orm';
import { readResponse } from '../api/client';
import { pages, type JobType } from '../database/schema';
import { listPhotoBackups } from '../imports/photoBackups';
import { listJobs } from '../jobs/jobQueue';
import type { Journal, Store } from '../journal/types';
import { countPages } from '../pages/pageRows';
import { replaceCurrentUser } from './accountStorage';
import { readSessionState } from './readSessionState';
import { eraseLocalAccount } from './sessionLifecycle';
import { getAccount, runTransition, type Session } from './sessionState';

const CHANGE_JOB_TYPES: JobType[] = [
  'deletePage',
  'pushPage',
  'pushRecord',
  'pushSettings',
  'repairImages',
  'renderPdf',
];

/** What exists only on this phone. */
interface UnsentData {
  pageCount: number;
  hasChanges: boolean;
}

export async function readUnsentData(store: Store): Promise<UnsentData> {
  const isUnsent = or(isNull(pages.version), eq(pages.isImageUnsent, true));
  return {
    pageCount: (await countPages(store, isUnsent)) + (await listPhotoBackups(store)).length,
    hasChanges: (await listJobs(store, CHANGE_JOB_TYPES)).length > 0,
  };
}

/** Erases the account from this phone. The state changes without waiting for the server. */
export async function signOut(session: Session): Promise<void> {
  const account = getAccount(session);
  await eraseLocalAccount(session, account.user.id);
  await account.revokeSession();
}

/** Ends the session, and keeps the key and the journal for the account's next sign-in. */
export async function deactivateAccount(session: Session): Promise<void> {
  const account = getAccount(session);
  await runTransition(session, async () => {
    await replaceCurrentUser(session.dependencies, null);
    return readSessionState(session);
  });
  await account.revokeSession();
}

export async function signOutOtherPhones({ api }: Journal): Promise<void> {
  await readResponse(api.DELETE('/auth/other-sessions'));
}
