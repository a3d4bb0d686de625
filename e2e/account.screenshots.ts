import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

async function addPages(phone) {
  for (let day = 1; day <= 6; day += 1) {
    await phone.addPage(`Walked to the river, day ${day}.`, { entryDate: `2027-01-0${day}` });
  }
}

/** Answers the first `answeredCount` matching requests, and holds the rest. */
async function holdRequests(page, pattern, answeredCount) {
  let requestCount = 0;
  await page.route(pattern, async (route) => {
    requestCount += 1;
    if (requestCount <= answeredCount) await route.continue();
  });
}

test('export', async ({ app, page }) => {
  let resumePull;
  const pullResumption = new Promise((resolve) => (resumePull = resolve));
  await page.route(/\/records/, (route) => pullResumption.then(() => route.continue()));
  await app.launchSignedIn({ path: '/export', prepareJournal: addPages });
  await expect(app.getText('Create export')).toBeVisible();
  await captureScreen(page, 'export');

  await holdRequests(page, '**/image', 4);
  await app.pressButton('Create export');
  await captureScreen(page, 'export-waiting');
  resumePull();
  await expect(app.getText('4 of 6')).toBeVisible();
  await captureScreen(page, 'export-progress');
  await app.pressButton('Cancel');
  await page.unroute('**/image');

  await app.pressButton('Create export');
  await expect(app.getText('Your export is ready')).toBeVisible();
  await captureScreen(page, 'export-ready');

  await app.setIsOnline(false);
  await page.reload();
  await expect(app.getText('Offline')).toBeVisible();
  await captureScreen(page, 'export-offline');
  await app.pressButton('Create export');
  await expect(app.getText('6 items are missing')).toBeVisible();
  await captureScreen(page, 'export-omissions');

  await page.evaluate(() => (URL.createObjectURL = undefined));
  await app.pressButton('Export again');
  await expect(app.getText('The export did not finish')).toBeVisible();
  await captureScreen(page, 'export-failed');
});

test('export in parts', async ({ app, page }) => {
  // Lowers `MAX_ARCHIVE_BYTES` in the bundle, since a browser cannot hold gigabytes of images.
  await page.route('**/DevApp-*.js', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replace('19e8', '1e5') });
  });
  await app.launchSignedIn({ path: '/export', prepareJournal: addPages });
  await app.pressButton('Create export');
  await expect(app.getText(/part 2 of/i)).toBeVisible();
  await captureScreen(page, 'export-parts');
});

test('account deletion', async ({ app, page }) => {
  await app.launchSignedIn({ status: 'active', path: '/delete-account', prepareJournal: addPages });
  await expect(app.getText('Before you go')).toBeVisible();
  await captureScreen(page, 'delete-account');
  await app.pressButton('Delete my account');
  await captureScreen(page, 'delete-account-confirm');

  await page.route('**/account', (route) =>
    route.request().method() === 'DELETE' ? route.abort() : route.continue(),
  );
  await app.pressButton('Delete everything');
  await expect(app.getText('We could not confirm the deletion')).toBeVisible();
  await captureScreen(page, 'delete-account-unconfirmed');

  await app.setIsOnline(false);
  await page.reload();
  await expect(app.getText('Offline')).toBeVisible();
  await captureScreen(page, 'delete-account-offline');
});

test('read-only', async ({ app, page }) => {
  await app.launchSignedIn({ status: 'expired' });
  await app.pressButton(/^(Read|View|Open) (my|your) journal/);
  await app.pressButton('Settings');
  await app.pressButton(/Delete account/);
  await captureScreen(page, 'delete-account-read-only');
  await app.pressButton(/Export your journal first/);
  await captureScreen(page, 'export-read-only');
});
