import { expectAccessible } from './support/accessibility';
import { passKeySetup, pickPhraseWords, readShownPhrase, signInByLink } from './support/firstRun';
import { expect, test } from './support/fixtures';

test('a sign-in link leads to Key Setup, where a wrong word blocks continuing', async ({
  app,
  page,
}) => {
  await signInByLink(app);
  const words = await readShownPhrase(app);
  await app.pressButton('I have written them down');
  await pickPhraseWords(app, words);

  await page.getByRole('radio', { checked: false }).first().click();
  await app.pressButton('Continue');

  await expect(app.getText(/^Word \d does not match/)).toBeVisible();
  await expectAccessible(page, 'Key Setup');
  await app.pressButton('Show the words again');
  expect(await passKeySetup(app)).toEqual(words);
  await expect(page.getByRole('button', { name: 'Start trial' })).toBeVisible();
});

test('the code from the mail signs in after a restart', async ({ app, devApi, page }) => {
  await page.goto('/');
  await app.requestSignInLink();
  await page.reload();
  const [mail] = await devApi.listMails(app.email);

  await page.getByLabel('Or type the code from the e-mail').fill(mail.code.toLowerCase());
  await app.pressButton('Sign in with the code');

  await expect(app.getText('Write these words by hand')).toBeVisible();
});

test("a second phone restores with the phrase and reads the first one's page and mirror", async ({
  app,
  secondApp,
}) => {
  await app.launchSignedIn({
    prepareJournal: (phone) => phone.addPage('Walked to the river before anyone was up.'),
    path: '/settings/recovery-phrase',
  });
  app.page.on('dialog', (dialog) => dialog.accept());
  await app.pressButton('Show the words');
  const words = await readShownPhrase(app);
  secondApp.email = app.email;
  await signInByLink(secondApp);

  await secondApp.page.getByLabel('Recovery phrase').fill(words.join(' '));
  await secondApp.pressButton('Open my journal');

  await secondApp.getText('Read your mirror').click();
  await secondApp.getText('A question for your next page').click();
  await expect(secondApp.getText('What we read')).toBeVisible();
  await expect(secondApp.getText(/Walked to the river/).first()).toBeVisible();
});

test('a link for another account switches only after a confirmation', async ({
  app,
  secondApp,
}) => {
  await app.launchSignedIn();
  await secondApp.page.goto('/');
  await secondApp.requestSignInLink();
  app.email = secondApp.email;

  await app.openSignInLink();
  await app.pressButton('Stay in my account');
  await expect(app.getText('No pages yet today')).toBeVisible();

  await app.openSignInLink();
  await app.pressButton('Switch account');
  await expect(app.getText('Write these words by hand')).toBeVisible();
});

test('a deep link does not pass sign-in or Key Setup', async ({ app, page }) => {
  for (const path of ['/settings/recovery-phrase', '/key-setup']) {
    await page.goto(path);
    await expect(page.getByLabel('Your e-mail')).toBeVisible();
  }
  await app.requestSignInLink();
  await app.openSignInLink();
  const words = await readShownPhrase(app);

  for (const path of ['/day/2027-01-06', '/paywall']) {
    await page.goto(path);
    expect(await readShownPhrase(app)).toEqual(words);
  }
});
