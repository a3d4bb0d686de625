import { translate } from '@/locales';
import { encodeRecoveryPhrase } from '../crypto/recoveryPhrase';
import type { Journal } from '../journal/types';
import { readContentKey } from './accountStorage';

/** Resolves with null when the user cancels. A phone without a screen lock has nothing to ask for. */
export async function revealRecoveryPhrase({
  dependencies,
  keys,
}: Journal): Promise<string[] | null> {
  const promptMessage = translate('keys.reveal.prompt');
  const result = await dependencies.localAuthentication.authenticateUser(promptMessage);
  if (result === 'cancelled') return null;

  const contentKey = await readContentKey(dependencies, keys.userId);
  if (!contentKey) throw new Error('The keychain has no content key for the open journal');
  return encodeRecoveryPhrase(contentKey);
}
