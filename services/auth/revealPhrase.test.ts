import { describe, expect, it } from 'vitest';
import { createPhone } from '@/test/phones';
import { readPhraseWords } from '@/test/signIn';
import { revealRecoveryPhrase } from './revealPhrase';

describe('revealRecoveryPhrase', () => {
  it.each(['success', 'unavailable'])(
    'returns the words when authentication reports %s',
    async (result) => {
      const phone = await createPhone();
      phone.dependencies.localAuthentication.authenticateUser = async () => result;

      expect(await revealRecoveryPhrase(phone.journal)).toEqual(await readPhraseWords(phone));
    },
  );

  it('returns null when authentication is cancelled', async () => {
    const phone = await createPhone();
    phone.dependencies.localAuthentication.authenticateUser = async () => 'cancelled';

    expect(await revealRecoveryPhrase(phone.journal)).toBeNull();
  });
});
