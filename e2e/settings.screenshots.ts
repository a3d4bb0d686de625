import { updateSettings } from '@/services/settings/settings';
import { captureScreen } from './support/captureScreen';
import { answerNextPrompt, setNotificationPermission } from './support/deviceState';
import { expect, test } from './support/fixtures';

const TEN_LANGUAGES = ['he', 'ar', 'en', 'de', 'id', 'pt', 'ru', 'uk', 'ja', 'az'];

test('Settings', async ({ app, page }) => {
  await setNotificationPermission(page, 'granted');
  await app.launchSignedIn({
    path: '/settings',
    prepareJournal: ({ journal }) =>
      updateSettings(journal, { languages: ['en', 'de'], dayStartHour: 3 }),
  });
  await page.getByRole('switch', { name: 'Reminder' }).click();
  answerNextPrompt(page, 'accept');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await captureScreen(page, 'settings', 1750);

  for (const [rowName, screenName] of [
    [/Day starts at/, 'settings-day-start'],
    [/Change reminder time/, 'settings-reminder-time'],
    [/Manage subscription/, 'settings-subscription'],
  ]) {
    await app.pressButton(rowName);
    await captureScreen(page, screenName);
    await app.pressButton('Close');
  }

  answerNextPrompt(page, 'dismiss');
  await page.reload();
  await expect(app.getText('Your journal is locked')).toBeVisible();
  await captureScreen(page, 'settings-locked');
});

test('Settings with long values and denied notifications', async ({ app, page }) => {
  await setNotificationPermission(page, 'denied');
  await app.launchSignedIn({
    status: 'grace',
    path: '/settings',
    prepareJournal: ({ journal }) => updateSettings(journal, { languages: TEN_LANGUAGES }),
  });
  await expect(app.getText(/^Hebrew, Arabic/)).toBeVisible();
  await app.setIsOnline(false);
  await page.getByRole('switch', { name: 'Reminder' }).click();
  await captureScreen(page, 'settings-denied-offline');

  await app.pressButton(/Manage subscription/);
  await app.pressButton('Change or cancel');
  await captureScreen(page, 'settings-subscription-grace');
  await app.pressButton('Close');

  await app.pressButton(/Languages/);
  await captureScreen(page, 'languages');
  await app.pressButton(/Mirrors are written in/);
  await captureScreen(page, 'languages-first');
  await app.pressButton('Close');
  await page.getByRole('searchbox').fill('ish');
  await page.getByRole('checkbox', { name: 'Danish' }).click();
  await captureScreen(page, 'languages-limit');
  await page.getByRole('searchbox').fill('Klingon');
  await captureScreen(page, 'languages-no-match');
});

test('Privacy and Terms', async ({ app, page }) => {
  await page.goto('/privacy');
  await expect(app.getText('What we can see')).toBeVisible();
  await captureScreen(page, 'privacy', 2500);

  await page.goto('/terms');
  await expect(app.getText('Your writing is yours')).toBeVisible();
  await captureScreen(page, 'terms', 1800);
});
