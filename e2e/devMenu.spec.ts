import { showDevMenu } from './support/devMenu';
import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => showDevMenu(app));

test('the dev menu opens the latest sign-in link', async ({ app, page }) => {
  await page.goto('/');
  await app.requestSignInLink();

  await app.pressButton('Dev menu');
  await app.pressButton(/Open the latest sign-in link/);

  await expect(app.getText('I have written them down')).toBeVisible();
});

test('the dev menu adds a sample page that gets a mirror', async ({ app }) => {
  await app.launchSignedIn();

  await app.pressButton('Dev menu');
  await app.pressButton(/Add a sample page/);

  await expect(app.getText('Read your mirror')).toBeVisible();
});
