import { readResponse } from '../api/client';
import { createKeyCheck } from '../crypto/keyCheck';
import { deriveKeys } from '../crypto/keys';
import { getErrorCode } from '../errors';
import { writePreference } from '../preferences';
import { CURRENT_USER } from './accountStorage';
import { loadSession } from './sessionLifecycle';
import type { Session } from './sessionState';

/** Registers this phone's key. If another phone registered first, the result is Key Restore. */
export async function completeKeySetup(session: Session): Promise<void> {
  const state = session.state.getState();
  if (state.status !== 'keySetup')
    throw new Error(`status must be keySetup, received ${state.status}`);
  const { api, user } = state.account;

  const keyCheck = createKeyCheck(deriveKeys(user.id, state.contentKey));
  try {
    await readResponse(api.PUT('/account/key-check', { body: { keyCheck } }));
  } catch (error) {
    if (getErrorCode(error) !== 'key_check_exists') throw error;
  }
  await writePreference(
    session.dependencies,
    CURRENT_USER,
    await readResponse(api.GET('/account')),
  );
  await loadSession(session);
}
