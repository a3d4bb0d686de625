import { captureScreen } from './support/captureScreen';
import { setAppState } from './support/deviceState';
import { expect, test } from './support/fixtures';

function setBillingSettings(page, settings) {
  return page.evaluate(
    (changes) => Object.assign(globalThis.longhandDevSettings, changes),
    settings,
  );
}

async function captureWithText(app, name, text) {
  await expect(app.getText(text)).toBeVisible();
  await captureScreen(app.page, name);
}

test('Paywall of a new user', async ({ app, page }) => {
  await app.launchSignedIn({ status: 'none' });
  await captureWithText(app, 'paywall-new', 'Start trial');

  await app.pressButton('Restore');
  await captureWithText(app, 'paywall-nothing-to-restore', /no active subscription/);

  for (const [purchaseOutcome, text] of [
    ['cancelled', /You cancelled/],
    ['failed', 'That did not go through'],
    ['unavailable', /cannot be bought/],
  ]) {
    await setBillingSettings(page, { purchaseOutcome });
    await app.pressButton('Start trial');
    await captureWithText(app, `paywall-${purchaseOutcome}`, text);
  }

  await setBillingSettings(page, { purchaseOutcome: 'purchased', canBillingCharge: false });
  await app.pressButton('Not now');
  await app.pressButton(/Read-only/);
  const trialRequest = new Promise((resolve) => page.route('**/entitlement/trial', resolve));
  await captureWithText(app, 'paywall-new-without-store', /The trial ends by itself/);

  await app.pressButton('Start trial');
  await captureScreen(page, 'paywall-working');
  await (await trialRequest).continue();
  await expect(app.getText('No pages yet today')).toBeVisible();
});

test('Paywall after the trial', async ({ app, page, devApi }) => {
  const phone = await app.launchSignedIn({ path: '/settings' });
  await expect(app.getText('Languages')).toBeVisible();
  await devApi.setEntitlementStatus(phone.sessionToken, 'expired');
  await setAppState(page, 'active');
  await captureWithText(app, 'paywall-trial-used', /Your free trial/);

  await app.pressButton('Read your journal');
  await captureWithText(app, 'paywall-read-only', 'Read-only');

  await setBillingSettings(page, { canBillingCharge: false });
  await app.pressButton(/Read-only/);
  await captureWithText(app, 'paywall-trial-used-without-store', /cannot be bought/);
});

test('Paywall after a subscription', async ({ app, page }) => {
  await app.launchSignedIn({ status: 'expired' });
  await captureWithText(app, 'paywall-lapsed', 'Subscribe');

  await app.setIsOnline(false);
  await page.reload();
  await captureWithText(app, 'paywall-unverified', 'Try again');
  await app.pressButton('Try again');
  await captureWithText(app, 'paywall-unverified-again', /still no answer/);
  await app.pressButton('Read your journal');
  await captureWithText(app, 'paywall-read-only-offline', 'Offline');
});
