import { expect, test } from './support/fixtures';

test('Home moves to the new day while the app stays open', async ({ app, page }) => {
  await page.clock.install();
  await app.launchSignedIn({ prepareJournal: (phone) => phone.addPage('A calm evening.') });
  await expect(app.getText('1 page today')).toBeVisible();

  await page.clock.fastForward('12:01:00');

  await expect(app.getText('Thursday 7 January')).toBeVisible();
  await expect(app.getText('No pages yet today')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Wednesday 6 January, Calm' })).toBeVisible();
});
