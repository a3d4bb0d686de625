import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

const OPENING_LINES = Array.from({ length: 30 }, (_, index) => `Line ${index + 1}`).join('\n');

test('a search without accents opens the page scrolled to the match', async ({ app, page }) => {
  await app.launchSignedIn({
    path: '/journal?search=1',
    async prepareJournal(phone) {
      await phone.addPage(`${OPENING_LINES}\nMet Ana at the Café.`, { entryDate: '2020-03-29' });
      await phone.addPage('Slept until ten.');
    },
  });
  await expect(page.getByRole('searchbox')).toBeFocused();

  await page.keyboard.type('cafe');
  await expect(app.getText('Found on 1 page')).toBeVisible();
  await app.getText('Café').click();

  await expect(app.getText('29 March 2020 · Page 1')).toBeVisible();
  await expect(app.getText('Café')).toBeInViewport();
});

test('a day of 1998 is reached through the month picker', async ({ app, page }) => {
  await app.launchSignedIn({
    path: '/journal',
    prepareJournal: (phone) => phone.addPage('Snow again.', { entryDate: '1998-01-22' }),
  });

  await app.pressButton(/choose another month/);
  await app.pressButton(/choose another year/);
  await app.pressButton('Earlier years');
  await page.getByRole('radio', { name: '1998' }).click();
  await page.getByRole('radio', { name: 'Jan' }).click();
  await expectAccessible(page, 'Journal');
  await app.pressButton(/^Thursday 22 January 1998, .+ 1 page$/);

  await expect(page).toHaveURL(/\/day\/1998-01-22$/);
});
