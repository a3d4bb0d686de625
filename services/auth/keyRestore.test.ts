import { describe, expect, it } from 'vitest';
import { createPhone, createSignedOutPhone } from '@/test/phones';
import { getState, readPhraseWords, signInByMail } from '@/test/signIn';
import { generateContentKey } from '../crypto/keys';
import { encodeRecoveryPhrase } from '../crypto/recoveryPhrase';
import { finishRestore, readRestoreProgress, restoreKey } from './keyRestore';

async function createNewPhone(firstPhone) {
  const phone = await createSignedOutPhone();
  await signInByMail(phone, firstPhone.email);
  return { phone, words: await readPhraseWords(firstPhone) };
}

describe('restoreKey', () => {
  it('accepts a numbered phrase in capitals, and keeps the key across a restart', async () => {
    const firstPhone = await createPhone();
    const { phone, words } = await createNewPhone(firstPhone);
    const text = words.map((word, index) => `${index + 1}.  ${word.toUpperCase()}`).join(',\n');

    await restoreKey(phone.session, text);
    await phone.restart();

    expect(phone.journal.keys).toEqual(firstPhone.journal.keys);
  });

  it.each([
    ['the words in reverse order', (words) => [...words].reverse()],
    ['23 words', (words) => words.slice(1)],
    ['25 words', (words) => [...words, 'zoo']],
    ["another account's phrase", () => encodeRecoveryPhrase(generateContentKey())],
  ])('stores nothing for %s', async (_name, getWrongWords) => {
    const { phone, words } = await createNewPhone(await createPhone());
    const storedItems = new Map(phone.dependencies.secretStore.items);

    expect(await restoreKey(phone.session, getWrongWords(words).join(' '))).toBe('mismatch');
    expect(phone.dependencies.secretStore.items).toEqual(storedItems);
  });
});

describe('readRestoreProgress', () => {
  it('counts the pulled pages, and downloads no image', async () => {
    const firstPhone = await createPhone();
    await firstPhone.addPage('Walked to the river.');
    await firstPhone.addPage('Said yes to Marta again.');
    await firstPhone.waitForJobs();
    const { phone, words } = await createNewPhone(firstPhone);

    await restoreKey(phone.session, words.join(' '));
    const { journal } = getState(phone);
    await journal.jobRunner.waitUntilIdle();

    expect(await readRestoreProgress(journal)).toEqual({
      pageCount: 2,
      isComplete: true,
      errorCode: null,
    });
    expect(phone.network.requestLog.join()).not.toMatch(/image|thumbnail/);
  });

  it('reports a network error while the phone is offline', async () => {
    const { phone, words } = await createNewPhone(await createPhone());
    phone.network.setIsOnline(false);

    await restoreKey(phone.session, words.join(' '));

    expect(await readRestoreProgress(getState(phone).journal)).toMatchObject({
      isComplete: false,
      errorCode: 'network_error',
    });
  });
});

describe('finishRestore', () => {
  it('lets an unfinished pull continue in the open journal', async () => {
    const { phone, words } = await createNewPhone(await createPhone());
    phone.network.setIsOnline(false);
    await restoreKey(phone.session, words.join(' '));

    finishRestore(phone.session);
    phone.network.setIsOnline(true);
    await phone.waitForJobs();

    expect((await readRestoreProgress(phone.journal)).isComplete).toBe(true);
  });
});
