import { writeDays } from '@/test/reflections';
import { captureScreen } from './support/captureScreen';
import { setNotificationPermission } from './support/deviceState';
import { expect, test } from './support/fixtures';

test.use({ locale: 'en-US' });

test('a phone with the month first and a 12-hour clock', async ({ app, page }) => {
  await setNotificationPermission(page, 'granted');
  await app.launchSignedIn({
    path: '/day/2026-09-23',
    prepareJournal: (phone) => writeDays(phone, { '2026-09-23': 'Walked to the river.' }),
  });
  await expect(app.getText('From 1 page')).toBeVisible();
  await captureScreen(page, 'region-day', 1500);
  await app.pressButton('Week');
  await expect(app.getText('September 21 – 27')).toBeVisible();
  await captureScreen(page, 'region-week');

  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Reminder' }).click();
  await app.pressButton(/Change reminder time/);
  await captureScreen(page, 'region-reminder-time');
});
