import { eq, isNull, or } from 'drizzle-orm';
import { readResponse } from '../api/client';
import { pages, type JobType } from '../database/schema';
import { listJobs } from '../jobs/jobQueue';
import type { Journal, Store } from '../journal/types';
import { countPages } from '../pages/pageRows';
import { eraseLocalAccount } from './sessionLifecycle';
import { getAccount, type Session } from './sessionState';

const CHANGE_JOB_TYPES: JobType[] = [
  'deletePage',
  'pushPage',
  'pushRecord',
  'pushSettings',
  'renderPdf',
];

/** What exists only on this phone. */
interface UnsentData {
  pageCount: number;
  hasChanges: boolean;
}

export async function readUnsentData(store: Store): Promise<UnsentData> {
  return {
    pageCount: await countPages(store, or(isNull(pages.version), eq(pages.isImageUnsent, true))),
    hasChanges: (await listJobs(store, CHANGE_JOB_TYPES)).length > 0,
  };
}

/** Erases the account from this phone. The state changes without waiting for the server. */
export async function signOut(session: Session): Promise<void> {
  const account = getAccount(session);
  await Promise.all([eraseLocalAccount(session, account.user.id), account.revokeSession()]);
}

export async function signOutOtherPhones({ api }: Journal): Promise<void> {
  await readResponse(api.DELETE('/auth/other-sessions'));
}
