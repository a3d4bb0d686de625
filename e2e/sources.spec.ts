import { TestTablet } from '@/test/TestTablet';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

const LOGIN_STEPS = {
  async remarkable(app, { code }) {
    await app.page.getByLabel('One-time code').fill(code);
    await app.pressButton('Connect');
  },
  async supernote(app, { email, password, code }) {
    await app.page.getByLabel('Supernote e-mail').fill(email);
    await app.page.getByLabel('Supernote password').fill(password);
    await app.pressButton('Continue');
    await app.page.getByLabel('Code from the e-mail').fill(code);
    await app.pressButton('Connect');
  },
};

for (const [kind, logIn] of Object.entries(LOGIN_STEPS)) {
  test(`a ${kind} notebook is mirrored, updated and reconnected`, async ({ app, devApi, page }) => {
    const tablet = await TestTablet.create(devApi, kind);
    const login = (await tablet.clouds.getLogins())[kind];
    await tablet.addPage(
      'Walked to the river before anyone was up.',
      new Date('2027-01-06T12:00Z'),
    );
    await app.launchSignedIn({ path: '/sources' });

    await test.step('connect, pick and sync', async () => {
      await app.pressButton('I understand');
      await app.pressButton(new RegExp(`^Connect, ${kind}`, 'i'));
      await logIn(app, login);
      await page.getByRole('checkbox', { name: /Diary/ }).click();
      await app.pressButton('Sync 1 notebook');
      await expect(app.getText('1 page came in.')).toBeVisible();
      await expectAccessible(page, 'tablet');
    });

    await test.step('a sync with no change downloads no page', async () => {
      await app.pressButton('Sync now');
      await expect(app.getText('Nothing was new.')).toBeVisible();
      expect(await tablet.getDownloadCounts()).toEqual({ Diary: 1 });
    });

    await test.step('edit the page and sync again', async () => {
      await tablet.editPage('append', 'Then it rained.');
      await app.pressButton('Sync now');
      await expect(app.getText('1 page came in.')).toBeVisible();
    });

    await test.step('revoke and reconnect', async () => {
      await tablet.revokeCredentials();
      await app.pressButton('Sync now');
      await app.pressButton('Back');
      await app.pressButton('Back');
      await app.pressButton(new RegExp(`^Reconnect ${kind}`, 'i'));
      await app.pressButton('Reconnect');
      await logIn(app, login);
      await expect(app.getText('Nothing was new.')).toBeVisible();
    });

    await test.step('the mirror leads to the page with its new ink', async () => {
      await app.pressButton('Back');
      await app.getText('Read your mirror').click();
      await app.getText('A question for your next page').click();
      await expect(app.getText('What we read')).toBeVisible();
      await expect(app.getText(/Then it rained\./)).toBeVisible();
    });
  });
}
