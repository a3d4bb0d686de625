import { editTranscript } from '@/services/pages/editTranscript';
import { listPages, TestTablet } from '@/test/TestTablet';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

const TEXT = 'Walked to the river before anyone was up.';
const LONG_NAME = 'Morning pages, dreams and other things I keep meaning to finish, volume 12';

/** Holds the requests that match `pattern` until the returned function is called. */
async function holdRequests(page, pattern, isHeld = (_request) => true) {
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(pattern, async (route) => {
    if (isHeld(route.request())) await release;
    await route.fallback();
  });
  return releaseRequests;
}

async function captureState(app, name, visibleText, contentHeight?) {
  await expect(app.getText(visibleText).first()).toBeVisible();
  await captureScreen(app.page, `sources-${name}`, contentHeight);
}

test('connecting a reMarkable', async ({ app, devApi, page }) => {
  const tablet = await TestTablet.create(devApi, 'remarkable');
  for (let index = 0; index < 14; index += 1) await tablet.addPage(TEXT);
  await tablet.editPage('corrupt', '', 14);
  for (const name of [LONG_NAME, 'יומן בוקר']) await tablet.addPage(TEXT, undefined, name);
  await app.launchSignedIn({ path: '/sources' });
  await captureState(app, 'notice', 'Before your first page');
  await app.pressButton('I understand');
  await captureState(app, 'list-empty', 'Not connected');
  await app.pressButton(/^reMarkable/);
  await captureState(app, 'tablet-disconnected', /Connect it once/);
  await app.pressButton('Connect');
  await captureState(app, 'connect-remarkable', 'Pair with a code');
  await page.getByLabel('One-time code').fill('abcdefgh');
  await app.pressButton('Connect');
  await captureState(app, 'connect-remarkable-error', /That code is not right/);

  const releaseListing = await holdRequests(page, '**/sources/remarkable/notebooks');
  await page.getByLabel('One-time code').fill('longhand');
  await app.pressButton('Connect');
  await captureState(app, 'picker-loading', 'Choose notebooks');
  await tablet.setBehavior({ status: 503 });
  releaseListing();
  await captureState(app, 'picker-error', /not answering/);
  await tablet.setBehavior({ status: 429, successCount: 10, retryAfterSeconds: 2 });
  await app.pressButton('Try again');
  await captureState(app, 'picker-partial', /Still looking/);
  await tablet.setBehavior({});
  await expect(app.getText(/Still looking/)).toBeHidden();
  for (const name of [/Diary/, /Morning pages/]) await page.getByRole('checkbox', { name }).click();
  await captureState(app, 'picker', 'Sync 2 notebooks');
  await page.getByRole('searchbox').fill('recipes');
  await captureState(app, 'picker-no-match', 'No notebook matches');
  await app.pressButton(/Import from/);
  await captureState(app, 'import-from', 'Everything');
  await app.getText('A date you choose').click();
  await captureState(app, 'import-from-date', 'Yesterday');
  await app.pressButton('Close');

  const hasCursor = (request) => Boolean(request.postDataJSON()?.cursor);
  const releasePulls = await holdRequests(page, '**/pull', hasCursor);
  await app.pressButton('Sync 2 notebooks');
  await captureState(app, 'tablet-syncing', 'This notebook, then 1 more');
  releasePulls();
  await expect(app.getText('Partly synced').first()).toBeVisible();
  await captureState(app, 'tablet-failures', 'Diary, page 14', 1000);
  await app.pressButton('Disconnect');
  await captureState(app, 'disconnect', 'Disconnect reMarkable?');
});

test('connecting a Supernote', async ({ app, devApi, page }) => {
  await TestTablet.create(devApi, 'supernote');
  await app.launchSignedIn({ path: '/sources/supernote/connect' });
  await app.pressButton('I understand');
  await captureState(app, 'connect-supernote', 'Sign in to Supernote');
  await page.getByLabel('Supernote e-mail').fill('writer@example.com');
  await page.getByLabel('Supernote password').fill('wrong');
  await app.pressButton('Continue');
  await captureState(app, 'connect-supernote-error', /password is not right/);
  await page.getByLabel('Supernote password').fill('longhand');
  await app.pressButton('Continue');
  await app.pressButton('Send a new code');
  await captureState(app, 'connect-supernote-code', 'A new code is on its way.');

  await page.route('**/sources/supernote/notebooks', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), notebooks: [] } });
  });
  await page.getByLabel('Code from the e-mail').fill('ABC123');
  await app.pressButton('Connect');
  await captureState(app, 'picker-empty', 'No notebooks yet');
});

test('connected tablets', async ({ app, devApi }) => {
  const supernote = await TestTablet.create(devApi, 'supernote');
  const remarkable = await TestTablet.create(devApi, 'remarkable');
  await remarkable.addPage(TEXT);
  await app.launchSignedIn({
    path: '/sources',
    async prepareJournal(phone) {
      await remarkable.connectAndSync(phone);
      await editTranscript(phone.journal, (await listPages(phone))[0].id, 'Walked to the lake.');
      await supernote.connectAndSync(phone, ['Work']);
      await supernote.revokeCredentials();
      await remarkable.editPage('append', 'Then it rained.');
    },
  });
  await expect(app.getText('Sign-in has expired')).toBeVisible();
  await expect(app.getText('Synced just now')).toBeVisible();
  await captureState(app, 'list', 'New ink on edited pages', 950);
  await app.pressButton(/Monday 4 January/);
  await captureState(app, 'changed-ink', 'What we read');
  await app.pressButton('Back');
  await app.pressButton(/^Supernote/);
  await captureState(app, 'tablet-expired', /Reconnect to carry on/);
  await app.pressButton('Back');

  await app.setTime(new Date('2027-01-06T14:10:00+01:00'));
  await app.pressButton(/^reMarkable/);
  await captureState(app, 'tablet', 'Synced 2 hours ago');
  await remarkable.setBehavior({ status: 400 });
  await app.pressButton('Sync now');
  await captureState(app, 'tablet-error', 'Could not sync');
  await remarkable.setBehavior({});

  await app.setIsOnline(false);
  await captureState(app, 'tablet-offline', /back online/);
  await app.pressButton(/^Notebooks/);
  await captureState(app, 'picker-offline', /Your notebooks appear/);
  await app.pressButton('Back');
  await app.pressButton('Back');
  await captureState(app, 'list-offline', 'Offline');
  await app.pressButton('Back');
  await captureState(app, 'home-reconnect', 'Reconnect Supernote');
  await app.pressButton('Add page');
  await captureState(app, 'add-page-offline', 'Photo library');
});

test('a tablet page over the daily limit', async ({ app, devApi, page }) => {
  const tablet = await TestTablet.create(devApi, 'remarkable');
  await tablet.addPage(TEXT);
  await page.route(/\/pages\/[^/]+\?/, (route) =>
    route.fulfill({ status: 422, json: { code: 'daily_page_limit' } }),
  );
  await app.launchSignedIn({
    path: '/sources/remarkable',
    async prepareJournal(phone) {
      await tablet.connectAndSync(phone);
      await tablet.addPage('Then it rained.');
    },
  });
  await captureState(app, 'tablet-day-full', /another date/);
});

test('a tablet in a read-only journal', async ({ app, devApi }) => {
  const tablet = await TestTablet.create(devApi, 'remarkable');
  await app.launchSignedIn({
    async prepareJournal(phone) {
      await tablet.connectAndSync(phone, ['Work']);
      await devApi.setEntitlementStatus(phone.sessionToken, 'expired');
    },
  });
  for (const name of ['Read your journal', 'Settings', /^Sources/, /^reMarkable/]) {
    await app.pressButton(name);
  }
  await captureState(app, 'tablet-read-only', /Syncing is paused/);
});
