import { expect, test } from './support/fixtures';

test('a new user gets from the sign-in link to a daily mirror', async ({ app, devApi, page }) => {
  await page.goto('/');
  await app.requestSignInLink();
  await app.openSignInLink();
  await app.pressButton('I have written them down');
  await app.pressButton('Start trial');
  await app.pressButton('Add page');
  await app.pressButton('I understand');
  const content = await devApi.drawSamplePage('Walked to the river before anyone was up.');
  await app.pickFiles(/Photo library/, [{ name: 'page.jpg', content }]);
  await app.getText('Read your mirror').click();

  await expect(app.getText('A question for your next page')).toBeVisible();
});
