import { createApiClient, readResponse } from '../api/client';
import { getSecretKey } from '../auth/accountStorage';
import { eraseLocalAccount } from '../auth/sessionLifecycle';
import { getAccount, type Session } from '../auth/sessionState';
import {
  clearDeletionFlagOnSuccess,
  isDeletionUnconfirmed,
  setIsDeletionUnconfirmed,
} from '../auth/unconfirmedDeletion';
import type { Dependencies } from '../dependencies';
import { getErrorCode } from '../errors';

const MAX_ATTEMPT_COUNT = 3;

/** After `unconfirmed`, the server may or may not have the account, and the phone keeps the journal. */
type DeletionOutcome = 'deleted' | 'unconfirmed';

/** Deletes the account on the server, then erases it from this phone. */
export async function deleteAccount(session: Session): Promise<DeletionOutcome> {
  const { dependencies } = session;
  const { api, user } = getAccount(session);
  const sessionToken = await dependencies.secretStore.getItem(
    getSecretKey('sessionToken', user.id),
  );
  if (!sessionToken) throw new Error(`User ${user.id} has no stored sessionToken`);
  if (!(await isDeletionUnconfirmed(dependencies, user.id))) {
    // A later 401 counts as success only because the session is valid now.
    await readResponse(api.GET('/account'));
    await setIsDeletionUnconfirmed(dependencies, user.id, true);
  }

  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    if ((await requestDeletion(dependencies, sessionToken)) === 'deleted') {
      await eraseLocalAccount(session, user.id, 'accountDeleted');
      return 'deleted';
    }
  }
  clearDeletionFlagOnSuccess(dependencies, user.id, api);
  return 'unconfirmed';
}

/** Uses a client of its own, because the account's client aborts its requests on a 401. */
async function requestDeletion(
  dependencies: Dependencies,
  sessionToken: string,
): Promise<DeletionOutcome> {
  const headers = { Authorization: `Bearer ${sessionToken}` };
  try {
    await readResponse(createApiClient(dependencies).DELETE('/account', { headers }));
    return 'deleted';
  } catch (error) {
    return getErrorCode(error) === 'unauthorized' ? 'deleted' : 'unconfirmed';
  }
}
