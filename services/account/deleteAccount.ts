import { createApiClient, readResponse } from '../api/client';
import { getSecretKey } from '../auth/accountStorage';
import { eraseLocalAccount } from '../auth/sessionLifecycle';
import { getAccount, type Session } from '../auth/sessionState';
import type { Dependencies } from '../dependencies';
import { getErrorCode } from '../errors';

const MAX_ATTEMPT_COUNT = 3;

/** After `unconfirmed`, the server may or may not have the account, and the phone is unchanged. */
type DeletionOutcome = 'deleted' | 'unconfirmed';

/**
 * Deletes the account on the server, then erases it from this phone.
 *
 * Deletion ends the session, so a request that is repeated after a lost response answers 401. That
 * counts as success only because the session is first seen to be valid. `isRetry`, for a call that
 * follows an `unconfirmed` outcome, skips that check.
 */
export async function deleteAccount(
  session: Session,
  { isRetry = false } = {},
): Promise<DeletionOutcome> {
  const { dependencies } = session;
  const { api, user } = getAccount(session);
  const sessionToken = await dependencies.secretStore.getItem(
    getSecretKey('sessionToken', user.id),
  );
  if (!sessionToken) throw new Error(`User ${user.id} has no stored sessionToken`);
  if (!isRetry) await readResponse(api.GET('/account'));

  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    if ((await requestDeletion(dependencies, sessionToken)) === 'deleted') {
      await eraseLocalAccount(session, user.id, 'accountDeleted');
      return 'deleted';
    }
  }
  return 'unconfirmed';
}

/** Uses a client of its own, because the account's client signs the user out on a 401. */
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
