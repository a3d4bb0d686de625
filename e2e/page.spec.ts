import { updateSettings } from '@/services/settings/settings';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { launchOnPage } from './support/pages';

test('a page that mixes two languages lists both', async ({ app }) => {
  await app.launchSignedIn({
    path: '/day/2027-01-06',
    async prepareJournal(phone) {
      await updateSettings(phone.journal, { languages: ['en', 'de'] });
      await phone.addPage('Walked to the river. Ich bin müde.', {}, { languages: ['en', 'de'] });
    },
  });

  await app.pressButton('Page 1');

  await expect(app.getText('English · German')).toBeVisible();
});

test('an edit of the text regenerates the mirror with a new time', async ({ app, page }) => {
  await app.launchSignedIn({
    path: '/day/2027-01-06',
    async prepareJournal(phone) {
      phone.dependencies.clock.setTime(new Date('2027-01-06T09:00:00+01:00'));
      await phone.addPage('Walked to the river before anyone was up.');
    },
  });
  await expect(app.getText(/^Reflected today at 09:/)).toBeVisible();
  await app.setTime(new Date('2027-01-06T15:00:00+01:00'));

  await app.pressButton('Page 1');
  await app.pressButton('Edit text');
  await page.getByLabel('Text of the page').fill('Walked to the harbour before anyone was up.');
  await app.pressButton('Save');
  await expect(app.getText('Corrected by you')).toBeVisible();
  await app.pressButton('Back');

  await expect(app.getText(/^Reflected today at 15:/)).toBeVisible();
  await expect(page.getByRole('link', { name: /harbour/ }).first()).toBeVisible();
});

test('uncertain words are corrected or confirmed one after another', async ({ app, page }) => {
  await launchOnPage(app, 'Said yes to [[Marta]] at the [[mill]] again.');
  await page.getByRole('link', { name: 'Marta' }).click();
  await expect(page.getByRole('img', { name: 'Your handwritten page' })).toBeVisible();
  await expectAccessible(page, 'Word correction');

  await page.getByLabel('What you wrote').fill('Maria');
  await app.pressButton('Save');
  await app.pressButton('It’s right');

  await expect(app.getText('Corrected by you')).toBeVisible();
  await expect(app.getText('Said yes to Maria at the mill again.')).toBeVisible();
});

test('deleting the only page of a day removes its mirror and lowers the week counts', async ({
  app,
  page,
}) => {
  await app.launchSignedIn({
    path: '/week',
    async prepareJournal(phone) {
      await phone.addPage('Exhausted by work.', { entryDate: '2027-01-04' });
      await phone.addPage('Proud of my work.', { entryDate: '2027-01-05' });
      await phone.addPage('Laughed at work.');
    },
  });
  await expect(page.getByRole('button', { name: 'Work, 3 days' })).toBeVisible();
  await app.pressButton('Back');
  await app.getText('Read your mirror').click();
  await app.pressButton('Page 1');

  await app.pressButton('Delete');
  await app.pressButton('Delete page');

  await expect(app.getText('No pages yet today')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Week');
  await expect(page.getByRole('button', { name: 'Work, 2 days' })).toBeVisible();
});
