import { fillSampleJournal } from '@/dev/sampleJournal/fillSampleJournal';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

/** A Sunday and the last day of a month, so the current week and month are complete. */
const CAPTURE_TIME = new Date('2027-01-31T12:00:00+01:00');

test('the README screens with the sample journal', async ({ app, page }) => {
  await app.setTime(CAPTURE_TIME);
  await app.launchSignedIn({
    status: 'active',
    prepareJournal(phone) {
      phone.dependencies.clock.setTime(CAPTURE_TIME);
      return fillSampleJournal(phone.journal, phone.devApi);
    },
  });

  async function captureWhenVisible(name, text) {
    await expect(app.getText(text).first()).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await captureScreen(page, `readme-${name}`, 1900);
  }

  await expect(page.locator('img[src^="data:"]')).toHaveCount(2);
  await captureWhenVisible('home', 'Read your mirror');
  await app.getText('Read your mirror').click();
  await captureWhenVisible('mirror', 'A question for your next page');
  await app.getText(/still want a second egg/).click();
  await captureWhenVisible('page', 'Edit text');
  await page.goto('/week');
  await captureWhenVisible('week', /The old answers still arrive first/);
  await page.goto('/month');
  await captureWhenVisible('month', /The wires were being kept/);
  await page.goto('/journal');
  // Thumbnails download after their rows appear.
  await expect(page.locator('img[src^="data:image/jpeg"]').nth(5)).toBeAttached();
  await captureWhenVisible('journal', /Saturday 30/);
});
