import { readPhraseWords } from '@/test/signIn';
import { TestPhone } from '@/test/TestPhone';
import { captureScreen } from './support/captureScreen';
import { pickPhraseWords, readShownPhrase, signInByLink } from './support/firstRun';
import { expect, test } from './support/fixtures';

/** Completes Key Setup for `email` on another phone, and returns the phrase. */
async function createAccount(serverUrl, email) {
  const phone = new TestPhone(serverUrl, fetch);
  phone.email = email;
  await phone.createAccount();
  const words = await readPhraseWords(phone);
  await phone.close();
  return words;
}

test('key setup', async ({ app, page, server }) => {
  await signInByLink(app);
  const words = await readShownPhrase(app);
  await captureScreen(page, 'keys-setup');
  await app.pressButton('Use another address');
  await captureScreen(page, 'keys-setup-other-address');
  await app.pressButton('Cancel');
  await app.pressButton('I have written them down');
  await captureScreen(page, 'keys-confirm');
  await pickPhraseWords(app, words);
  await page.getByRole('radio', { checked: false }).first().click();
  await app.pressButton('Continue');
  await captureScreen(page, 'keys-confirm-wrong');

  await pickPhraseWords(app, words);
  await app.setIsOnline(false);
  await app.pressButton('Continue');
  await captureScreen(page, 'keys-confirm-offline');
  await app.setIsOnline(true);
  await createAccount(server.url, app.email);
  await app.pressButton('Continue');
  await expect(app.getText(/Another phone set up/)).toBeVisible();
  await captureScreen(page, 'keys-restore-unregistered-key');
});

test('key restore', async ({ app, page, server }) => {
  const words = await createAccount(server.url, app.email);
  await signInByLink(app);
  const field = page.getByLabel('Recovery phrase');
  await expect(field).toBeVisible();
  await captureScreen(page, 'keys-restore');
  await field.fill('harbor velvet orbit maple mo');
  await captureScreen(page, 'keys-restore-suggestions');
  await field.fill('harbour velvet orbit maple');
  await captureScreen(page, 'keys-restore-unknown-word');
  await field.fill([...words].reverse().join(' '));
  await app.pressButton('Open my journal');
  await captureScreen(page, 'keys-restore-mismatch');

  const pagesRoute = new Promise((resolve) => page.route(`${server.url}/pages*`, resolve));
  await field.fill(words.join(' '));
  await app.pressButton('Open my journal');
  await expect(app.getText('Bringing back your journal')).toBeVisible();
  await captureScreen(page, 'keys-restoring');
  await app.setIsOnline(false);
  await (await pagesRoute).abort();
  await captureScreen(page, 'keys-restoring-offline');
});

test('lost phrase', async ({ app, page, server }) => {
  await createAccount(server.url, app.email);
  await signInByLink(app);
  await app.pressButton('I lost my phrase');
  await captureScreen(page, 'keys-lost');
  await app.pressButton('Delete account and start again');
  await captureScreen(page, 'keys-lost-confirm');
  await app.pressButton('Delete everything');
  await expect(app.getText('Your account is deleted')).toBeVisible();
  await captureScreen(page, 'keys-lost-deleted');
  await app.pressButton('Done');
  await expect(page.getByLabel('Your e-mail')).toBeVisible();
});

test('recovery phrase in Settings', async ({ app, page }) => {
  await app.launchSignedIn({ path: '/settings/recovery-phrase' });
  await expect(app.getText('For your eyes only')).toBeVisible();
  await captureScreen(page, 'keys-reveal-hidden');
  page.on('dialog', (dialog) => dialog.accept());
  await app.pressButton('Show the words');
  await captureScreen(page, 'keys-reveal');
});
