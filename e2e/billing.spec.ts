import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

/** Verifies an active subscription on 6 January at noon, then launches offline at `time`. */
async function launchOffline(app, time) {
  await app.launchSignedIn({
    status: 'active',
    prepareJournal: (phone) => phone.addPage('Walked to the river before anyone was up.'),
  });
  await expect(app.getText('Read your mirror')).toBeVisible();
  await app.setIsOnline(false);
  await app.setTime(new Date(time));
  await app.page.reload();
}

test('starting the trial leads to an empty Home', async ({ app, page }) => {
  await app.launchSignedIn({ status: 'none' });
  await expect(app.getText('14 days free, then $59.99 a year.')).toBeVisible();
  await expectAccessible(page, 'Paywall');

  await app.pressButton('Start trial');

  await expect(app.getText('No pages yet today')).toBeVisible();
});

test('an offline launch 10 hours after verification opens Home', async ({ app }) => {
  await launchOffline(app, '2027-01-06T22:00:00+01:00');

  await expect(app.getText('Offline')).toBeVisible();
  await expect(app.getText('Read your mirror')).toBeVisible();
  await expect(app.getText('Read-only')).toBeHidden();
});

test('an offline launch 80 hours after verification opens the Paywall, with read-only access', async ({
  app,
  page,
}) => {
  await launchOffline(app, '2027-01-09T20:00:00+01:00');
  await expect(app.getText('We could not check your subscription')).toBeVisible();

  await app.pressButton('Read your journal');
  await page.getByRole('button', { name: /6 January/ }).click();

  await expect(app.getText('A question for your next page')).toBeVisible();
  await expect(app.getText('Read-only')).toBeVisible();
});
