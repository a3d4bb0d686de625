import { selectSupportedLanguages } from '@/utils/languages';
import { readResponse } from '../api/client';
import { deriveKeys } from '../crypto/keys';
import type { Dependencies } from '../dependencies';
import type { Account } from './account';
import { replaceCurrentUser } from './accountStorage';
import { sendKeyCheck } from './sendKeyCheck';
import { loadSession } from './sessionLifecycle';
import type { Session } from './sessionState';

/** Registers this phone's key. If another phone registered first, the result is Key Restore. */
export async function completeKeySetup(session: Session): Promise<void> {
  const state = session.state.getState();
  if (state.status !== 'keySetup') {
    throw new Error(`status must be keySetup, received ${state.status}`);
  }
  const { account, contentKey } = state;

  const { keyCheck } = await readResponse(account.api.GET('/account'));
  if (keyCheck === null) await initializeAccount(session.dependencies, account, contentKey);
  await replaceCurrentUser(session.dependencies, await readResponse(account.api.GET('/account')));
  await loadSession(session);
}

/** The settings are sent first, so that no account has a key and the server's default settings. */
async function initializeAccount(
  { locale }: Dependencies,
  { api, user }: Account,
  contentKey: Uint8Array,
): Promise<void> {
  const languages = selectSupportedLanguages(locale.getLanguageCodes());
  await readResponse(
    api.PATCH('/account', { body: { languages, timezone: locale.getTimezone() } }),
  );

  await sendKeyCheck(api, deriveKeys(user.id, contentKey));
}
