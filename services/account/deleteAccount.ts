import { createApiClient, readResponse } from '../api/client';
import { getSecretKey } from '../auth/accountStorage';
import { expireSession } from '../auth/readSessionState';
import { getAccount, type Session } from '../auth/sessionState';
import { getErrorCode } from '../errors';

const MAX_ATTEMPT_COUNT = 3;

/** After `unconfirmed`, the server may or may not have the account, and the phone keeps the journal. */
type DeletionOutcome = 'deleted' | 'unconfirmed';

/** Deletes the account on the server, then erases it from this phone. */
export async function deleteAccount(session: Session): Promise<DeletionOutcome> {
  const { dependencies } = session;
  const { user } = getAccount(session);
  const sessionToken = await dependencies.secretStore.getItem(
    getSecretKey('sessionToken', user.id),
  );
  if (!sessionToken) throw new Error(`User ${user.id} has no stored sessionToken`);
  // The account's client would abort the deletion when a concurrent request gets a 401.
  const api = createApiClient(dependencies);
  const headers = { Authorization: `Bearer ${sessionToken}` };

  // Rejects while offline, when it is certain that nothing was deleted.
  await readResponse(api.GET('/health'));

  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    try {
      await readResponse(api.DELETE('/account', { headers }));
    } catch (error) {
      if (getErrorCode(error) === 'unauthorized') {
        await expireSession(session, user, { hasDeletedAccount: false });
        throw error;
      }
      if (getErrorCode(error) !== 'account_deleted') continue;
    }
    await expireSession(session, user, { hasDeletedAccount: true });
    return 'deleted';
  }
  return 'unconfirmed';
}
