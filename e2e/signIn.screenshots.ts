import { readResponse } from '@/services/api/client';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

const LONG_EMAIL = 'annemarie.vandenberg-castellanos@postgraduate.university.example.com';

test('welcome and inbox', async ({ app, page }) => {
  app.email = 'writer@example.com';
  await page.goto('/');
  await expect(page.getByLabel('Your e-mail')).toBeVisible();
  await captureScreen(page, 'auth-welcome');
  await page.getByRole('link', { name: /How it works/ }).click();
  await app.pressButton('Back');
  await app.pressButton('Send me a sign-in link');
  await captureScreen(page, 'auth-welcome-invalid');
  await app.setIsOnline(false);
  await page.getByLabel('Your e-mail').fill(app.email);
  await app.pressButton('Send me a sign-in link');
  await captureScreen(page, 'auth-welcome-offline');
  await app.setIsOnline(true);

  await app.requestSignInLink();
  await captureScreen(page, 'auth-inbox');
  await app.pressButton(/Change address/);
  app.email = LONG_EMAIL;
  await app.requestSignInLink();
  await app.setTime(new Date('2027-01-06T12:30:00+01:00'));
  await page.getByLabel('Or type the code from the e-mail').fill('ACDE FHJK');
  await app.pressButton('Sign in with the code');
  await captureScreen(page, 'auth-inbox-wrong-code');
  await app.pressButton('Send it again');
  await captureScreen(page, 'auth-inbox-rate-limited');
});

test('links while signed out', async ({ app, devApi, page }) => {
  await page.goto('/no/such/screen');
  await expect(app.getText('This link leads nowhere')).toBeVisible();
  await captureScreen(page, 'auth-not-found');
  await app.pressButton('Continue');

  await app.requestSignInLink();
  await app.setIsOnline(false);
  await app.openSignInLink();
  await expect(app.getText('That did not go through')).toBeVisible();
  await captureScreen(page, 'auth-link-offline');
  await app.setIsOnline(true);
  await page.route('**/auth/inspect', () => undefined);
  await app.pressButton('Try again');
  await captureScreen(page, 'auth-link-signing-in');

  await devApi.sendRequest('POST', '/sign-in-requests/expire', { email: app.email });
  await devApi.resetStandIns();
  await page.unrouteAll();
  await app.openSignInLink();
  await expect(app.getText('This link has expired')).toBeVisible();
  await captureScreen(page, 'auth-link-expired');
  await app.pressButton('Send a new link');

  await app.pressButton(/Change address/);
  await expect(page.getByLabel('Your e-mail')).toBeVisible();
  await app.openSignInLink();
  await expect(app.getText('Is this your address?')).toBeVisible();
  await captureScreen(page, 'auth-link-unrequested');
});

test('links while signed in', async ({ app, secondApp, page }) => {
  await app.launchSignedIn();
  await secondApp.page.goto('/');
  for (const [email, title, name] of [
    [app.email, 'Already signed in', 'auth-link-current-account'],
    [secondApp.email, 'Switch accounts?', 'auth-link-other-account'],
  ]) {
    app.email = secondApp.email = email;
    await secondApp.requestSignInLink();
    await secondApp.pressButton(/Change address/);
    await app.openSignInLink();
    await expect(app.getText(title)).toBeVisible();
    await captureScreen(page, name);
  }
});

test('account deleted on another phone', async ({ app, page }) => {
  const phone = await app.launchSignedIn({
    prepareJournal: (firstPhone) => firstPhone.addPage('Walked to the river before anyone was up.'),
  });
  await expect(app.getText('Read your mirror')).toBeVisible();
  await phone.restart();
  // The browser has a copy of the first session, so the other phone needs its own.
  await phone.signIn();
  await readResponse(phone.journal.api.DELETE('/account'));
  await phone.close();
  await page.reload();
  await expect(app.getText(/You were signed out/)).toBeVisible();
  await captureScreen(page, 'auth-welcome-session-expired');

  await app.requestSignInLink();
  await app.openSignInLink();
  await expect(app.getText('Keep your old journal?')).toBeVisible();
  await captureScreen(page, 'auth-orphaned-journal');
  await app.pressButton('Create export');
  await expect(app.getText('Your export is ready')).toBeVisible();
  await captureScreen(page, 'auth-orphaned-journal-exported');
  await app.pressButton('Erase it and continue');
  await captureScreen(page, 'auth-orphaned-journal-erase');
  await app.pressButton('Erase journal');
  await expect(app.getText('Write these words by hand')).toBeVisible();
});

test('slow and unavailable keychain', async ({ app, page }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (!key.startsWith('secret.')) return getItem.call(this, key);
      return new Promise((_resolve, reject) => (globalThis.rejectKeychainRead = reject));
    };
  });
  await app.launchSignedIn();
  await expect(app.getText(/longer than usual/)).toBeVisible();
  await captureScreen(page, 'auth-launch-slow');
  await page.evaluate(() => globalThis.rejectKeychainRead(new Error('The keychain is locked')));
  await captureScreen(page, 'auth-storage-unavailable');
});

test('sign-out sheets', async ({ app, page }) => {
  await app.launchSignedIn({ path: '/settings' });
  await app.pressButton('Sign out other phones');
  await captureScreen(page, 'auth-sign-out-others');
  await app.setIsOnline(false);
  await app.pressButton('Sign them out');
  await captureScreen(page, 'auth-sign-out-others-offline');
  await app.pressButton('Cancel');
  await app.pressButton('Sign out');
  await captureScreen(page, 'auth-sign-out');

  await page.goto('/settings/languages');
  await page.getByRole('checkbox', { checked: false }).first().click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await page.goto('/settings');
  await app.pressButton('Sign out');
  await expect(app.getText('Sign out anyway')).toBeVisible();
  await captureScreen(page, 'auth-sign-out-unsent');
  await app.pressButton('Sign out anyway');
  await expect(page.getByLabel('Your e-mail')).toBeVisible();
});
