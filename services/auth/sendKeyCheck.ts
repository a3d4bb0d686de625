import { readResponse, type ApiClient } from '../api/client';
import { createKeyCheck } from '../crypto/keyCheck';
import type { JournalKeys } from '../crypto/keys';
import { getErrorCode } from '../errors';

/** Stores the key check of `keys` on the server, unless the account already has one. */
export async function sendKeyCheck(api: ApiClient, keys: JournalKeys): Promise<void> {
  try {
    await readResponse(api.PUT('/account/key-check', { body: { keyCheck: createKeyCheck(keys) } }));
  } catch (error) {
    if (getErrorCode(error) !== 'key_check_exists') throw error;
  }
}
