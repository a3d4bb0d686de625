import { captureScreen } from './support/captureScreen';
import { showDevMenu } from './support/devMenu';
import { expect, test } from './support/fixtures';

test('dev menu', async ({ app, page }) => {
  await showDevMenu(app);
  await page.goto('/');
  await expect(page.getByLabel('Your e-mail')).toBeVisible();
  await captureScreen(page, 'dev-button');
  await app.pressButton('Dev menu');
  await expect(app.getText('The model is the stand-in')).toBeVisible();
  await captureScreen(page, 'dev-menu-signed-out');

  await app.pressButton(/Open the sample journal/);
  await expect(app.getText('Writing the pages')).toBeVisible();
  await page.screenshot({ path: 'screenshots/390/dev-menu-progress.png' });
  await expect(page.getByRole('dialog')).toBeHidden({ timeout: 120_000 });
  await expect(app.getText('Read your mirror')).toBeVisible();
  await captureScreen(page, 'dev-tab');
  await app.pressButton('Dev menu');
  await captureScreen(page, 'dev-menu-signed-in', 1500);
});
