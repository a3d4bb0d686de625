import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

test('daily mirror', async ({ app, page }) => {
  await app.launchSignedIn({
    path: '/day/2027-01-06',
    prepareJournal: (phone) =>
      phone.addPage('Walked to the river before anyone was up. I keep saying I have no time.'),
  });
  await expect(app.getText('A question for your next page')).toBeVisible();
  await captureScreen(page, 'mirror');

  await app.setIsOnline(false);
  await page.reload();
  await expect(app.getText('Offline')).toBeVisible();
  await captureScreen(page, 'mirror-offline');
  await app.pressButton('Back');
  await captureScreen(page, 'home');
  await app.pressButton('Add page');
  await captureScreen(page, 'notice');
});
