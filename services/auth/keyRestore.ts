import { deriveVerifiedKeys } from '../crypto/keyCheck';
import { decodeRecoveryPhrase } from '../crypto/recoveryPhrase';
import type { ErrorCode } from '../errors';
import { listJobs } from '../jobs/jobQueue';
import type { Journal } from '../journal/types';
import { countPages } from '../pages/pageRows';
import { enqueuePull } from '../sync/pull';
import { writeContentKey } from './accountStorage';
import { parsePhraseWords } from './phraseInput';
import { readSessionState } from './readSessionState';
import { getAccount, runTransition, setSessionState, type Session } from './sessionState';

interface RestoreProgress {
  pageCount: number;
  isComplete: boolean;
  /** Why the pull is paused, if it is. */
  errorCode: ErrorCode | null;
}

/** Stores the key of `typedPhrase` and starts to pull the journal. A mismatch writes nothing. */
export async function restoreKey(
  session: Session,
  typedPhrase: string,
): Promise<'restored' | 'mismatch'> {
  const { user } = getAccount(session);
  const contentKey = decodeRecoveryPhrase(parsePhraseWords(typedPhrase));
  if (!contentKey || !deriveVerifiedKeys(user, contentKey)) return 'mismatch';

  await writeContentKey(session.dependencies, user.id, contentKey);
  await runTransition(session, async () => {
    const state = await readSessionState(session);
    if (state.status !== 'ready') return state;
    await state.journal.runTransaction(enqueuePull);
    return { ...state, status: 'restoringJournal' };
  });
  return 'restored';
}

export async function readRestoreProgress(journal: Journal): Promise<RestoreProgress> {
  const [pullJob] = await listJobs(journal, ['pull']);
  const { isOnline } = journal.jobRunner.state.getState();
  return {
    pageCount: await countPages(journal),
    isComplete: pullJob === undefined,
    errorCode: isOnline ? (pullJob?.errorCode ?? null) : 'network_error',
  };
}

/** Opens the journal. An unfinished pull continues in the background. */
export function finishRestore(session: Session): void {
  const state = session.state.getState();
  if (state.status === 'restoringJournal') setSessionState(session, { ...state, status: 'ready' });
}
