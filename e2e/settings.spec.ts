import { expectAccessible } from './support/accessibility';
import { answerNextPrompt, setAppState, setNotificationPermission } from './support/deviceState';
import { expect, test } from './support/fixtures';

test('settings changed offline reach another phone after reconnection', async ({ app, page }) => {
  const otherPhone = await app.launchSignedIn({ path: '/settings' });
  await expect(app.getText(app.email)).toBeVisible();
  await app.setIsOnline(false);
  await app.pressButton(/Day starts at/);
  await page.getByRole('radio', { name: '03:00' }).click();
  await app.pressButton(/Languages/);
  await page.getByRole('searchbox').fill('deutsch');
  await page.getByRole('checkbox', { name: 'German' }).click();

  await app.setIsOnline(true);

  await otherPhone.restart();
  await expect
    .poll(async () => {
      await otherPhone.synchronize();
      return otherPhone.journal.settings.getState();
    })
    .toMatchObject({ dayStartHour: 3, languages: ['en', 'de'] });
  await otherPhone.close();
});

test('the reminder stays off when notifications are denied', async ({ app, page }) => {
  await setNotificationPermission(page, 'denied');
  await app.launchSignedIn({ path: '/settings' });
  const reminderSwitch = page.getByRole('switch', { name: 'Reminder Off in system settings' });

  await reminderSwitch.click();

  await expect(app.getText('Open settings')).toBeVisible();
  await expect(reminderSwitch).not.toBeChecked();
  await expectAccessible(page, 'Settings');
});

test('the app lock hides an open sheet until the user unlocks', async ({ app, page }) => {
  await app.launchSignedIn({ path: '/settings' });
  answerNextPrompt(page, 'accept');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await app.pressButton(/Day starts at/);
  const sheet = page.getByRole('dialog', { name: 'Day starts at' });

  await setAppState(page, 'background');
  answerNextPrompt(page, 'dismiss');
  await setAppState(page, 'active');
  await expect(app.getText('Your journal is locked')).toBeVisible();
  await expect(sheet).toBeHidden();

  answerNextPrompt(page, 'accept');
  await app.pressButton('Unlock');
  await expect(sheet).toBeVisible();
});
